import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode accented letters.
const normalise = (password: string) => password.normalize('NFKC');

/** The library's defaults are argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(normalise(password));

export async function passwordMatches(storedHash: string | null | undefined, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, normalise(password));
  // An unknown address takes as long to refuse as a wrong password.
  await hashPassword(password);
  return false;
}

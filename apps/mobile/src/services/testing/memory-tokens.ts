import { toCredentials, type Credentials, type TokenStore } from '../api-client';

/** A token store for Node. Give it a sign-up's reply to start signed in. */
export function memoryTokens(initial?: Credentials): TokenStore {
  let held = initial ? toCredentials(initial) : null;
  return {
    read: () => held,
    write: async (credentials) => void (held = credentials),
  };
}

import type { AuthReply, PlatformSignInRequest, SignInRequest, SignUpRequest } from '@mbt/contracts';
import { api } from './api';
import { toCredentials } from './api-client';
import { profile, refreshProfile } from './profile';
import { showSignedOut, useSession, type SessionUser } from './session';
import { tokens } from './tokens';

function showSignedIn(user: SessionUser): void {
  useSession.setState({ status: 'signedIn', user });
  refreshProfile();
}

/** Opens the app from what the device holds, with no wait for the network. */
export async function restoreSession(): Promise<void> {
  const credentials = tokens.read();
  if (!credentials) return showSignedOut();
  await profile.open(credentials.user.id);
  showSignedIn(credentials.user);
}

async function authenticate(path: string, body: unknown): Promise<void> {
  const reply = await api.anonymous.post<AuthReply>(path, body);
  const credentials = toCredentials(reply);
  await profile.open(reply.user.id, reply.user);
  await tokens.write(credentials);
  showSignedIn(credentials.user);
}

export const signUp = (request: SignUpRequest) => authenticate('/auth/sign-up', request);
export const signIn = (request: SignInRequest) => authenticate('/auth/sign-in', request);
export const signInWithPlatform = (request: PlatformSignInRequest) => authenticate('/auth/platform', request);

/** Works offline, and leaves the user's ledger and settings on the device. */
export async function signOut(): Promise<void> {
  const refreshToken = tokens.read()?.refreshToken;
  await tokens.write(null);
  showSignedOut();
  // If this never arrives, the server is left with a token that no device holds.
  if (refreshToken) api.anonymous.post('/auth/sign-out', { refreshToken }).catch(() => {});
}

/** Deletes the user's cloud data, then their tokens and settings here. The caller deletes the ledger. */
export async function deleteUser(userId: string): Promise<void> {
  await api.forUser(userId).delete('/me');
  await tokens.write(null);
  showSignedOut();
  await profile.erase(userId);
}

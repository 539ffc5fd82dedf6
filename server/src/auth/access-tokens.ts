import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';

export interface Bearer {
  userId: string;
  sessionId: string;
}

export function signAccessToken({ config, now, signingSecret }: Context, bearer: Bearer): Promise<string> {
  return new SignJWT({ sub: bearer.userId, sid: bearer.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(now().getTime() + config.ACCESS_TOKEN_SECONDS * 1000))
    .sign(signingSecret);
}

/** Checks the signature and expiry only. `requireUser` checks that the session still exists. */
export async function readBearer({ now, signingSecret }: Context, authorization = ''): Promise<Bearer | null> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) return null;
  try {
    const options = { algorithms: ['HS256'], currentDate: now() };
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, signingSecret, options);
    return { userId: payload.sub, sessionId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

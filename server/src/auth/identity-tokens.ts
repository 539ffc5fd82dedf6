import { emailSchema, type Provider } from '@mbt/contracts';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { Context } from '../context';
import { ApiError } from '../http/errors';

export interface Identity {
  provider: Provider;
  subject: string;
  verifiedEmail: string | undefined;
}

/** Tells a provider that cannot be reached from a token that names a key which it does not have. */
function publishedKeys(name: string, address: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(address));
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError('unavailable', `${name} cannot be reached to check the sign-in. Try again.`);
    });
}

export function createIdentityVerifier({ config, now }: Context) {
  const providers = {
    apple: {
      name: 'Apple',
      issuer: ['https://appleid.apple.com'],
      audience: config.APPLE_CLIENT_IDS,
      keys: publishedKeys('Apple', config.APPLE_KEYS_URL),
    },
    google: {
      name: 'Google',
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: config.GOOGLE_CLIENT_IDS,
      keys: publishedKeys('Google', config.GOOGLE_KEYS_URL),
    },
  };

  return async (provider: Provider, token: string): Promise<Identity> => {
    const { name, issuer, audience, keys } = providers[provider];
    if (audience.length === 0) throw new ApiError('forbidden', `Sign-in with ${name} is not set up on this server.`);
    try {
      const { payload } = await jwtVerify<{ sub: string }>(token, keys, {
        issuer,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
        currentDate: now(),
      });
      // Apple sends this claim as either a boolean or a string.
      const verified = String(payload.email_verified) === 'true';
      const verifiedEmail = verified ? emailSchema.safeParse(payload.email).data : undefined;
      return { provider, subject: payload.sub, verifiedEmail };
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError('invalid_identity_token', `${name} did not confirm this sign-in. Try again.`);
    }
  };
}

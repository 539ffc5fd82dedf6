import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

/** Stands in for Apple and Google: publishes a key set on loopback and signs identity tokens. */
export async function startIdentityIssuer() {
  const kid = 'test-key';
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const app = Fastify();
  app.get('/keys', async () => ({ keys: [{ ...(await exportJWK(publicKey)), kid, alg: 'RS256', use: 'sig' }] }));
  const keysUrl = `${await app.listen({ host: '127.0.0.1', port: 0 })}/keys`;

  return {
    env: {
      APPLE_CLIENT_IDS: 'app.example',
      APPLE_KEYS_URL: keysUrl,
      GOOGLE_CLIENT_IDS: 'web-client, ios-client',
      GOOGLE_KEYS_URL: keysUrl,
    },
    sign: (claims: JWTPayload) => new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey),
    close: () => app.close(),
  };
}

import { platformSignInSchema, refreshSchema, signInSchema, signUpSchema } from '@mbt/contracts';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/parse-input';
import type { Routes } from '../routes';
import { clearAttempts, countAttempt } from './attempts';
import { createIdentityVerifier } from './identity-tokens';
import { hashPassword, passwordMatches } from './passwords';
import { findOrCreatePlatformUser } from './platform-users';
import { endSession, refreshSession, startSession } from './sessions';
import { createUser, findUserByEmail } from './users';

const smallBody = { bodyLimit: 16 * 1024 };

export const authRoutes: Routes = (app, context) => {
  const { db, now } = context;
  const verifyIdentity = createIdentityVerifier(context);

  app.post('/auth/sign-up', smallBody, async (request) => {
    const { email, password, homeCurrency } = parseInput(signUpSchema, request.body);
    const passwordHash = await hashPassword(password);
    const userId = await createUser(db, { email, passwordHash, homeCurrency, createdAt: now() });
    if (userId) return startSession(context, userId);
    const message = 'This email already has an account. Sign in instead.';
    throw new ApiError('email_taken', message, { fields: { email: message } });
  });

  app.post('/auth/sign-in', smallBody, async (request) => {
    const { email, password } = parseInput(signInSchema, request.body);
    await countAttempt(context, email, request.ip);
    const user = await findUserByEmail(db, email);
    const matches = await passwordMatches(user?.passwordHash, password);
    if (!user || !matches) throw new ApiError('wrong_credentials', 'Wrong email or password.');
    await clearAttempts(context, email, request.ip);
    return startSession(context, user.id);
  });

  app.post('/auth/platform', smallBody, async (request) => {
    const body = parseInput(platformSignInSchema, request.body);
    const identity = await verifyIdentity(body.provider, body.identityToken);
    return startSession(context, await findOrCreatePlatformUser(context, identity, body));
  });

  app.post('/auth/refresh', smallBody, async (request) =>
    refreshSession(context, parseInput(refreshSchema, request.body).refreshToken),
  );

  app.post('/auth/sign-out', smallBody, async (request, reply) => {
    await endSession(context, parseInput(refreshSchema, request.body).refreshToken);
    return reply.code(204).send();
  });
};

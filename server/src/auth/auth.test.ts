import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestClock, databaseKinds, startTestServer, TEST_PASSWORD, type TestServer } from '../testing';

const MINUTE = 60_000;

describe.each(databaseKinds)('email sign-in on %s', (kind) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(kind, { clock: createTestClock('2026-03-01T12:00:00Z') });
  });
  afterAll(() => server.close());

  const signUp = (body: object) =>
    server.request('POST', '/auth/sign-up', { password: TEST_PASSWORD, confirmedAdult: true, ...body });
  const signIn = (email: string, password = TEST_PASSWORD) =>
    server.request('POST', '/auth/sign-in', { email, password });
  const refresh = (refreshToken: string) => server.request('POST', '/auth/refresh', { refreshToken });
  const statusOfMe = async (token?: string) => (await server.request('GET', '/me', undefined, token)).status;

  test('an address is the same whatever its case and spaces, and a password however its accents are encoded', async () => {
    const created = await signUp({ email: ' Sam@Example.com ', password: 'caf\u00e9 au lait', homeCurrency: 'EUR' });
    expect(created.body.user).toMatchObject({ email: 'sam@example.com', homeCurrency: 'EUR' });
    expect((await signIn('SAM@example.com', 'cafe\u0301 au lait')).body.user.id).toBe(created.body.user.id);
    expect((await signUp({ email: 'sam@EXAMPLE.com' })).body.error.code).toBe('email_taken');
  });

  test('parallel sign-ups with one address make one user', async () => {
    const replies = await Promise.all([1, 2, 3].map(() => signUp({ email: 'twin@example.com' })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test.each([
    ['confirmedAdult', false],
    ['confirmedAdult', undefined],
    ['email', 'no-at-sign'],
    ['email', 'a\u0000b@example.com'],
    ['password', 'short'],
    ['password', 'x'.repeat(201)],
    ['homeCurrency', 'pounds'],
  ])('sign-up names a bad %s', async (field, value) => {
    const { status, body } = await signUp({ email: 'new@example.com', [field]: value });
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { user } = await server.signUp();
    const wrong = await signIn(user.email, 'not the password');
    expect(wrong.status).toBe(401);
    expect((await signIn('nobody@example.com')).body).toEqual(wrong.body);
  });

  test('stores only hashes', async () => {
    const { user, refreshToken } = await server.signUp();
    const row = await server.db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirstOrThrow();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute())).not.toContain(refreshToken);
  });

  test('an access token lasts 15 minutes, and another server’s is refused', async () => {
    const { accessToken } = await server.signUp();
    const other = await startTestServer();
    expect(await statusOfMe((await other.signUp()).accessToken)).toBe(401);
    await other.close();
    server.clock.advance(14 * MINUTE);
    expect(await statusOfMe(accessToken)).toBe(200);
    server.clock.advance(MINUTE);
    expect(await statusOfMe(accessToken)).toBe(401);
  });

  test('a refresh token survives a lost reply for years, until its successor is used', async () => {
    const { refreshToken } = await server.signUp();
    const lost = await refresh(refreshToken);
    server.clock.advance(1000 * 24 * 60 * MINUTE);
    const retried = await refresh(refreshToken);
    expect(retried.body.refreshToken).toBe(lost.body.refreshToken);
    expect(retried.body.refreshToken).not.toBe(refreshToken);
    expect(await statusOfMe(retried.body.accessToken)).toBe(200);

    expect((await refresh(retried.body.refreshToken)).status).toBe(200);
    expect((await refresh(refreshToken)).body.error.code).toBe('invalid_refresh_token');
  });

  test('parallel refreshes agree on the successor', async () => {
    const { refreshToken } = await server.signUp();
    const replies = await Promise.all([1, 2, 3, 4].map(() => refresh(refreshToken)));
    expect(new Set(replies.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect((await refresh(replies[0].body.refreshToken)).status).toBe(200);
  });

  test('signing out ends both tokens of that device, and no other session', async () => {
    const [phone, stranger] = [await server.signUp(), await server.signUp()];
    const tablet = (await signIn(phone.user.email)).body;
    expect((await stranger.request('POST', '/auth/sign-out', { refreshToken: phone.user.id })).status).toBe(204);
    expect(await statusOfMe(phone.accessToken)).toBe(200);

    await server.request('POST', '/auth/sign-out', { refreshToken: phone.refreshToken });
    expect(await statusOfMe(phone.accessToken)).toBe(401);
    expect((await refresh(phone.refreshToken)).status).toBe(401);
    expect(await statusOfMe(tablet.accessToken)).toBe(200);
    expect(await statusOfMe(stranger.accessToken)).toBe(200);
  });

  test('allows ten attempts, in parallel and across instances, then waits 15 minutes', async () => {
    const [{ user }, neighbour] = [await server.signUp(), await server.signUp()];
    const second = await startTestServer(server.database, { clock: server.clock });
    const replies = await Promise.all(
      Array.from({ length: 24 }, (_, index) =>
        (index % 2 ? server : second).request('POST', '/auth/sign-in', { email: user.email, password: 'mistyped' }),
      ),
    ).finally(second.close);
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);

    const locked = await signIn(user.email);
    expect(locked.body.error).toEqual({
      code: 'too_many_attempts',
      message: 'Too many attempts. Try again in 15 min.',
    });
    expect(locked.headers.get('retry-after')).toBe('900');
    expect((await signIn(neighbour.user.email)).status).toBe(200);
    server.clock.advance(15 * MINUTE);
    expect((await signIn(user.email)).status).toBe(200);
  });
});

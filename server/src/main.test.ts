import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { describe, expect, onTestFinished, test } from 'vitest';
import { SQLITE_FILE } from './db/open';
import { createTestDatabase, databaseKinds, startTestServer, TEST_PASSWORD, type DatabaseKind } from './testing';

const run = (env: object, ...args: string[]) =>
  execa(process.execPath, ['--import', 'tsx', join(import.meta.dirname, 'main.ts'), ...args], {
    env: { PORT: '0', ...env },
    extendEnv: false,
    reject: false,
  });

async function freshDatabase(kind: DatabaseKind = 'sqlite') {
  const database = await createTestDatabase(kind);
  onTestFinished(database.drop);
  return database;
}

describe.each(databaseKinds)('on %s', (kind) => {
  test('processes that start together on an empty database all succeed', async () => {
    const database = await freshDatabase(kind);
    const results = await Promise.all(['eur', 'usd'].map((from) => run(database.env, 'set-rate', from, 'GBP', '0.8')));
    expect(results.map(({ stdout, stderr }) => stdout + stderr)).toEqual(['1 EUR = 0.8 GBP', '1 USD = 0.8 GBP']);

    const server = await startTestServer(database);
    expect((await (await server.signUp()).request('GET', '/rates')).body.rates).toHaveLength(2);
    await server.close();
  });

  test('tokens outlive a restart, and a newer database is refused', async () => {
    const database = await freshDatabase(kind);
    const first = await startTestServer(database);
    const { accessToken } = await first.signUp();
    await first.close();

    const second = await startTestServer(database);
    expect((await second.request('GET', '/me', undefined, accessToken)).status).toBe(200);
    await second.db.insertInto('migrations').values({ name: 'from-the-future' }).execute();
    await second.close();
    await expect(startTestServer(database)).rejects.toThrow(/newer version/);
  });
});

test('runs on loopback by default, logs no secrets and stops cleanly', async () => {
  const { env } = await freshDatabase();
  const server = run({ ...env, HOST: '0.0.0.0', LOG_LEVEL: 'info' });
  const url = await new Promise((resolve) => {
    server.stdout.on('data', (chunk) => {
      const address = /running at (\S+)/.exec(chunk)?.[1];
      if (address) resolve(address);
    });
  });
  const reply = await fetch(`${url}/auth/sign-up?note=Arsenal`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'sam@example.com', password: TEST_PASSWORD, confirmedAdult: true }),
  }).finally(() => server.kill());
  const { accessToken, refreshToken } = await reply.json();

  const { exitCode, stdout } = await server;
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(exitCode).toBe(0);
  expect(stdout).toContain('/auth/sign-up');
  for (const secret of ['Arsenal', 'sam@', TEST_PASSWORD, accessToken, refreshToken])
    expect(stdout).not.toContain(secret);
  expect((await stat(join(env.DATA_DIR, SQLITE_FILE))).mode & 0o077).toBe(0);
});

test('names a bad setting or argument', async () => {
  const { env } = await freshDatabase();
  expect(await run({ ...env, PORT: 'eighty' }, 'serve')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('PORT'),
  });
  expect((await run(env, 'set-rate', 'EUR', 'GBP', '0')).stderr).toMatch(/^rate: /);
});

test('a backup taken while the server runs can be served, and reset-password works on it', async () => {
  const [live, copy] = [await startTestServer(), await freshDatabase()];
  onTestFinished(live.close);
  const { user, refreshToken } = await live.signUp();
  await run(live.database.env, 'backup', join(copy.env.DATA_DIR, SQLITE_FILE));
  const { stdout } = await run(copy.env, 'reset-password', user.email.toUpperCase());

  const restored = await startTestServer(copy);
  const password = stdout.replace('New password: ', '');
  expect((await restored.request('POST', '/auth/sign-in', { email: user.email, password })).body.user).toEqual(user);
  expect((await restored.request('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
  await restored.close();
});

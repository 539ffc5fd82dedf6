import { Command } from 'commander';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buyPremium, serverWithUser } from '../assistant/testing/asking';
import { createTestClock, databaseKinds, startTestServer, type TestUser } from '../testing';
import { entitlementCommands } from './commands';

const DAY = 86_400_000;
const entitlementOf = async (user: TestUser) => (await user.request('GET', '/me')).body.entitlement;

describe.each(databaseKinds)('premium on %s', (kind) => {
  test('a test purchase gives its buyer 30 days, and the same receipt gives no more', async () => {
    const options = { clock: createTestClock('2026-03-01T00:00:00Z'), env: { ACCESS_TOKEN_SECONDS: '9999999' } };
    const { server, user } = await serverWithUser(kind, options);
    expect((await buyPremium(user)).body).toEqual({
      entitlement: { premium: true, expiresAt: '2026-03-31T00:00:00.000Z', lastVerifiedAt: '2026-03-01T00:00:00.000Z' },
      questionsLeft: null,
    });
    expect((await entitlementOf(await server.signUp())).premium).toBe(false);

    server.clock.advance(30 * DAY);
    expect((await buyPremium(user)).body).toMatchObject({ entitlement: { premium: false }, questionsLeft: 3 });
    expect((await buyPremium(user, 'another')).body.entitlement.premium).toBe(true);
  });

  test('a deployment sells nothing, refuses every receipt and ignores earlier test purchases', async () => {
    const { server, user } = await serverWithUser(kind);
    await buyPremium(user);
    const deployed = await startTestServer(server.database);
    onTestFinished(deployed.close);
    const call = (method: string, path: string, body?: object) =>
      deployed.request(method, path, body, user.accessToken);

    expect((await call('GET', '/entitlement/offer')).body).toEqual({ offer: null });
    for (const store of ['test', 'apple', 'google']) {
      expect((await call('POST', '/entitlement/verify', { store, receipt: 'new' })).status).toBe(403);
    }
    expect((await call('GET', '/me')).body.entitlement.premium).toBe(false);
  });

  test('the operator grants and revokes it', async () => {
    const { server, user } = await serverWithUser(kind, { allowTestPurchases: false });
    for (const [name, value] of Object.entries(server.database.env)) vi.stubEnv(name, value);
    vi.spyOn(console, 'log').mockImplementation(() => {});
    onTestFinished(() => void vi.unstubAllEnvs().restoreAllMocks());
    function run(...args: string[]) {
      const program = new Command().exitOverride().configureOutput({ writeErr() {} });
      entitlementCommands(program);
      return program.parseAsync(args, { from: 'user' });
    }

    await run('grant-premium', user.user.email.toUpperCase());
    expect(await entitlementOf(user)).toMatchObject({ premium: true, expiresAt: null });
    await run('grant-premium', user.user.email, '--days', '10');
    expect(Math.round((Date.parse((await entitlementOf(user)).expiresAt) - Date.now()) / DAY)).toBe(10);
    await run('revoke-premium', user.user.email);
    expect((await entitlementOf(user)).premium).toBe(false);
    await expect(run('grant-premium', 'nobody@example.com')).rejects.toThrow('No user has the address');
    await expect(run('grant-premium', user.user.email, '--days', '-1')).rejects.toThrow('whole number');
  });
});

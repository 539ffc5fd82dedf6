import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { createConsoleWatch, type ConsoleWatch } from './console-watch';
import { startTestServer, type ServerEnv, type TestServer } from './server';

interface WorkerFixtures {
  sharedServer: TestServer;
}

interface TestFixtures {
  /** `test.use({ serverEnv: {...} })` gives each test a server of its own with these settings; `{}` will do. */
  serverEnv: ServerEnv | undefined;
  /** The server behind `page`. Stop or restart it only in a test that sets `serverEnv`. */
  server: TestServer;
  /** Fails the test on a console error or an uncaught exception that it has not allowed. */
  consoleErrors: ConsoleWatch;
  /** Opens a page in a new browser profile: a second phone. */
  newDevice: () => Promise<Page>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],

  serverEnv: [undefined, { option: true }],

  server: async ({ sharedServer, serverEnv }, use) => {
    const ownServer = serverEnv && (await startTestServer(serverEnv));
    await use(ownServer ?? sharedServer);
    await ownServer?.dispose();
  },

  baseURL: ({ server }, use) => use(server.url),

  consoleErrors: [
    async ({ context }, use) => {
      const errors = createConsoleWatch();
      errors.watch(context);
      await use(errors);
      expect(errors.unexpected(), 'errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],

  newDevice: async ({ browser, consoleErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      consoleErrors.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

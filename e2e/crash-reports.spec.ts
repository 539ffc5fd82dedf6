import { build } from 'esbuild';
import { rootDir } from '../scripts/lib/paths';
import { expect, test } from './support';

const TYPED = 'Arsenal';
const BUNDLE = `/entry-${'0'.repeat(32)}.js`;

const CRASHING_APP = `
  import { reportCrash, startCrashReports } from './apps/mobile/src/services/crash-reports';
  startCrashReports();
  reportCrash(new SyntaxError('started'));

  window.crash = async function settleBet(text) {
    console.log(text);
    history.pushState({}, '', '/crash?event=' + text);
    await fetch('/crash?question=' + text, { method: 'POST', body: text });
    reportCrash(new RangeError('Bad note:\\n    at ' + text + ' (' + location.origin + '${BUNDLE}:1:1)', { cause: new Error(text) }));
    reportCrash(Object.assign(new Error('1'), { name: text, bet: text }));
    reportCrash({ [text]: text });
    reportCrash(text);
    setTimeout(() => { throw new TypeError(text); });
    setTimeout(() => Promise.reject(new URIError(text)));
  };`;

/** Runs the app's crash reporting on the real SDK and its own transport, and collects what it sends. */
async function openCrashingApp(page, dsn) {
  const { outputFiles } = await build({
    stdin: { contents: CRASHING_APP, resolveDir: rootDir },
    bundle: true,
    write: false,
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.js', '.ts'],
    define: { __DEV__: 'false', global: 'window', 'process.env.EXPO_PUBLIC_SENTRY_DSN': JSON.stringify(dsn) },
  });
  const code = outputFiles[0].text;
  const envelopes = [];
  await page.route('**/crash*', (route) =>
    route.fulfill({ contentType: 'text/html', body: `<script src="${BUNDLE}"></script>` }),
  );
  await page.route(`**${BUNDLE}`, (route) => route.fulfill({ contentType: 'text/javascript', body: code }));
  await page.route('**/api/1/envelope/**', async (route) => {
    const request = route.request();
    envelopes.push({ url: request.url(), headers: await request.allHeaders(), body: request.postData() });
    await route.fulfill({ json: {} });
  });
  await page.goto('/crash');
  return { envelopes, code };
}

test('a crash report names the error and its place, and holds no bet or chat text', async ({
  page,
  server,
  consoleErrors,
}) => {
  consoleErrors.allow(new RegExp(TYPED));
  const { envelopes } = await openCrashingApp(page, `${server.url.replace('//', '//key@')}/1`);
  const errors = () => envelopes.map(({ body }) => JSON.parse(body.split('\n')[2]).exception.values.at(-1));
  await expect.poll(() => envelopes.length).toBe(1);

  await page.evaluate((text) => window.crash(text), TYPED);

  await expect
    .poll(() => errors().map(({ type }) => type))
    .toEqual(expect.arrayContaining(['RangeError', 'Error', 'TypeError', 'URIError']));
  expect(errors().find(({ type }) => type === 'RangeError').stacktrace.frames).toContainEqual(
    expect.objectContaining({ function: expect.stringContaining('settleBet'), lineno: expect.any(Number) }),
  );
  expect(JSON.stringify(envelopes)).not.toContain(TYPED);
});

test('without a DSN the SDK is left out and nothing is sent', async ({ page, consoleErrors }) => {
  consoleErrors.allow(new RegExp(TYPED));
  const { envelopes, code } = await openCrashingApp(page, '');

  await Promise.all([page.waitForEvent('pageerror'), page.evaluate((text) => window.crash(text), TYPED)]);

  expect(code).not.toContain('@sentry');
  expect(envelopes).toEqual([]);
});

import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const routes = 'apps/mobile/app';
const [features, ui, storage, sync, services] = ['features', 'ui', 'storage', 'sync', 'services'].map(
  (folder) => `apps/mobile/src/${folder}`,
);
const tests = ['**/*.test.ts', '**/testing/**', 'e2e/**'];

// Imports point one way: routes → features → storage, sync, services → contracts → domain.
const forbiddenImports = [
  { target: features, from: [routes] },
  { target: [storage, sync, services], from: [routes, features] },
  {
    target: ui,
    from: [routes, features, storage, sync, services, 'packages'],
    message: 'src/ui knows nothing of bets.',
  },
  { target: 'apps', from: ['server'] },
  { target: 'server', from: ['apps'] },
  { target: 'packages', from: ['apps', 'server'] },
  { target: 'packages/domain', from: ['packages/contracts'] },
];

const pure = 'The domain has no React, I/O, clock or randomness: take the value as an argument.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{ios,android}', 'test-results', 'playwright-report']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'apps/mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    // These parse every imported library to repeat what the type check already proves.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: forbiddenImports }],
    },
  },
  {
    files: ['packages/domain/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: builtinModules.map((name) => ({ name, message: pure })),
          patterns: [{ regex: '^(node:|@?react|@?expo)', message: pure }],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'process', 'window', 'console', 'crypto', 'performance', 'setTimeout', 'setInterval'].map(
          (name) => ({ name, message: pure }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: pure },
        { object: 'Math', property: 'random', message: pure },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: pure },
      ],
    },
  },
  {
    ignores: ['apps/mobile/{app,src}/**', 'packages/**'],
    languageOptions: { globals: globals.node },
    // Node reads its environment at run time, and a Playwright fixture's `use` is no React hook.
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
);

import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';

const TESTS = ['**/*.test.*', '**/testing/**', 'apps/e2e/**'];
const PROJECTS = ['tsconfig.json', 'apps/mobile/tsconfig.json', 'apps/bench/tsconfig.json'];

/** A later rule for a file replaces an earlier one, so each layer lists all that it may not import. */
const layer = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const NO_SQL = {
  group: ['drizzle-orm', 'drizzle-orm/*', 'expo-sqlite', '@/lib/db/tables'],
  message: 'SQL lives in lib/db.',
};
const NO_SIMULATOR = { group: ['@rdt/simulator'], message: 'Simulated dogs stay out of the app.' };
const nothingFrom = (...folders) => ({
  regex: `^(@/|(\\.\\./)+)(${folders.join('|')})(/|$)`,
  message: 'Data goes one way: screen → hook → lib/db.',
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '**/playwright-report/']),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // The type checker resolves imports, and knows the `@/` alias and the `.web` twins.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: PROJECTS, tsconfigRootDir: import.meta.dirname } },
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  layer(['packages/core/**'], {
    group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'node:*', '@/*'],
    message: 'Core holds pure rules: no React, Expo or Node.',
  }),
  {
    files: ['packages/core/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Core has no clock: take a Clock as an argument.',
        },
      ],
    },
  },
  layer(['apps/mobile/{app,components}/**'], NO_SQL, NO_SIMULATOR, nothingFrom('lib/db')),
  layer(['apps/mobile/hooks/**'], NO_SQL, NO_SIMULATOR, nothingFrom('app', 'components')),
  layer(['apps/mobile/stores/**'], NO_SQL, NO_SIMULATOR, nothingFrom('app', 'components', 'hooks')),
  layer(['apps/mobile/lib/**'], NO_SIMULATOR, nothingFrom('app', 'components', 'hooks', 'stores')),
  {
    files: ['apps/mobile/{app,components}/**'],
    ignores: TESTS,
    rules: { 'react/jsx-no-literals': 'error' },
  },
]);

import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '**/playwright-report/']),
  expo,
  {
    // The type checker resolves imports, and knows the `@/` alias and the `.web` twins.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    plugins: { 'simple-import-sort': importSort },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['packages/core/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      ...forbidImports(
        ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'node:*', '@/*'],
        'Core holds pure rules: no React, Expo or Node.',
      ),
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
  {
    files: ['apps/mobile/{app,components,hooks,stores}/**'],
    ignores: ['**/*.test.*'],
    rules: forbidImports(
      ['drizzle-orm', 'drizzle-orm/*', 'expo-sqlite', '@/lib/db/tables', '@rdt/simulator'],
      'SQL lives in lib/db, and simulated dogs stay out of the app.',
    ),
  },
  {
    files: ['apps/mobile/{app,components}/**'],
    ignores: ['**/*.test.*'],
    rules: { 'react/jsx-no-literals': 'error' },
  },
]);

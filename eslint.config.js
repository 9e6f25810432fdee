import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

const APP = './apps/mobile/src';
const TESTS = ['**/*.test.{ts,tsx}', '**/*.samples.ts', '**/testing/**', 'tests/**', 'bench/**'];

/** The app's layers. Imports run down this list only. */
const LAYERS = [
  'app',
  'features',
  'navigation',
  'components',
  'providers',
  'stores',
  'services',
  'storage',
  'theme',
];
const FEATURES = readdirSync(new URL(`${APP}/features`, import.meta.url));

const zones = [
  { target: './packages', from: './apps' },
  { target: './packages/core', from: './packages/till' },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server', from: ['./apps/mobile', './packages/till'] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `${APP}/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `${APP}/${above}`),
  })),
  ...FEATURES.map((feature) => ({
    target: `${APP}/features/${feature}`,
    from: `${APP}/features`,
    except: [feature, ...FEATURES.map((other) => `${other}/index.ts`)],
    message: 'Use another feature through its index.ts.',
  })),
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
];

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'apps/mobile/{android,ios}',
    'test-results',
  ]),
  expo,
  prettier,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      react: { version: '19.2' },
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-console': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index'], 'type'],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@companion/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: ['type'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks imported names; these rules would parse every dependency to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['packages/*/src/**', 'apps/mobile/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['packages/*/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }] },
  },
  {
    // A relaunch loads the app's modules afresh, which an import cannot do.
    files: ['apps/mobile/src/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['scripts/**', 'bench/**', 'tests/**', '**/*.config.{js,ts}'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);

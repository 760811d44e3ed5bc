const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Imports run down this list and never up. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'core'];
const SHIPPED = [...LAYERS, 'i18n', 'theme', 'index.tsx', 'Root.tsx'];
const UNSHIPPED = ['dev', 'test', 'scripts', 'bench'];
const filesIn = (names) => names.map((name) => (name.includes('.') ? name : `${name}/**/*.{ts,tsx}`));

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: ['i18n', 'theme'], from: LAYERS.slice(0, -1) },
  { target: ['core', 'services'], from: ['i18n', 'theme'] },
  { target: 'components/ui', from: ['hooks', 'contexts', 'services'] },
  { target: 'components/ui', from: 'components', except: ['./ui'] },
  { target: SHIPPED, from: UNSHIPPED },
];

const NOT_IN_HERMES = 'Hermes lacks this, or has only part of it.';
const missingGlobals = ['Intl', 'TextDecoder', 'structuredClone', 'Buffer', 'document', 'navigator'].map(
  (name) => ({ name, message: NOT_IN_HERMES }),
);
const missingMethods = [
  ...['toSorted', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString', 'localeCompare'].map(
    (property) => ({ property }),
  ),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
].map((method) => ({ ...method, message: NOT_IN_HERMES }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/expo-env.d.ts', 'bench/build', 'test-results'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // These libraries' docs import them by default and call their members.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: filesIn(SHIPPED),
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...missingGlobals],
      'no-restricted-properties': ['error', ...missingMethods],
    },
  },
  {
    files: filesIn(['core']),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*', 'node:*'] }],
      'no-restricted-globals': ['error', ...missingGlobals, 'Date', 'performance', 'fetch', 'setTimeout'],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // The peers are installed only in bench/, and only to run the benchmarks.
  {
    files: ['bench/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^sweph$', '^astronomy-engine$'] }] },
  },
]);

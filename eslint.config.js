const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/test/**', 'e2e/**'];

const MISSING_IN_HERMES = [
  ...['DisplayNames', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(property => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map(entry => ({ ...entry, message: 'Hermes does not have this.' }));

const forbid = (message, ...group) => ({ group, message });
const imports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const NO_APP = forbid('Only the app imports the app.', '@foyer/app', '@/*', '**/app/src/**');
const NO_SERVER = forbid(
  'Only the server imports the server.',
  '@foyer/server',
  '**/server/src/**',
);
const NO_PAGES = forbid('Only the router imports pages.', '@/pages/*');
const NO_INTERFACE = forbid(
  'Data flows to the interface, not from it.',
  '@/components/*',
  '@/hooks/*',
);
const NO_DEVICE = forbid(
  'Only app/src/services touches the network or a device API.',
  'axios',
  'idb-keyval',
  'react-native-localize',
  '@sentry/*',
  '@react-native-async-storage/*',
  'expo-calendar',
  'expo-clipboard',
  'expo-constants',
  'expo-image-picker',
  'expo-linking',
  'expo-network',
  'expo-secure-store',
  'expo-web-browser',
);

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'app/ios', 'app/android', 'data', '.demo'] },
  expo,
  {
    rules: {
      // TypeScript resolves imports; these rules would repeat that work far more slowly.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    // A zod schema and its type share one name.
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['core/src/**', 'app/src/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['core/src/**'],
    rules: imports(
      NO_APP,
      NO_SERVER,
      forbid('core has no React or I/O.', 'react*', 'expo*', 'node:*'),
    ),
  },
  { files: ['server/src/**'], rules: imports(NO_APP) },
  { files: ['app/src/**'], rules: imports(NO_SERVER, NO_DEVICE, NO_PAGES) },
  {
    files: ['app/src/router/**', 'app/src/App.tsx', 'app/src/gestureCode.ts'],
    rules: imports(NO_SERVER, NO_DEVICE),
  },
  { files: ['app/src/store/**'], rules: imports(NO_SERVER, NO_DEVICE, NO_PAGES, NO_INTERFACE) },
  {
    files: ['app/src/services/**'],
    rules: imports(
      NO_SERVER,
      NO_PAGES,
      NO_INTERFACE,
      forbid('The store calls services.', '@/store/*'),
    ),
  },
]);

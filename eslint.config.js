const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Directories of src/, highest first. A module imports only from its own layer or a lower one. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'pdf',
  'charts',
  'database',
  'services',
  'i18n',
  'domain',
  'data',
  'constants',
  'utils',
];

const NETWORK_MESSAGE = 'Varde makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'navigator'];
const MISSING_HERMES_GLOBALS = ['Temporal', 'Iterator', 'crypto'];

const NETWORK_METHODS = [
  'downloadFileAsync',
  'getDevicePushTokenAsync',
  'getExpoPushTokenAsync',
  'setAutoServerRegistrationEnabledAsync',
  'subscribeToTopicAsync',
];

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

/** Package indexes that add hundreds of kilobytes to the bundle. */
const BARREL_IMPORTS = [
  'date-fns',
  'date-fns/locale',
  '@expo/vector-icons',
  '@expo-google-fonts/nunito',
];

const upwardImportZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} must not import from a higher layer.`,
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Browser code belongs in dev/.' })),
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
        ...BARREL_IMPORTS.map((name) => ({ name, message: 'Import the individual module.' })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImportZones,
            { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'test/**', 'benchmark/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: 'readonly' } },
  },
]);

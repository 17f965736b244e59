import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const FEATURES = [
  'map',
  'overlays',
  'alignment',
  'waypoints',
  'compass',
  'backup',
  'settings',
  'help',
];
const SHARED_LAYERS = ['location', 'storage', 'ui', 'drivers'];
const APP_DIRECTORIES = ['shell', ...FEATURES, ...SHARED_LAYERS, 'formats', 'geodesy'];
const FEATURE_DEPENDENCIES = { alignment: ['map'], backup: ['overlays'] };

const DEVICE_LIBRARIES = [
  'expo-*',
  '!expo-status-bar',
  '!expo-font',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'react-native-webview',
];

function forbidImports(target, sourceDirectories) {
  return { target: `./${target}`, from: sourceDirectories.map((directory) => `./${directory}`) };
}

function listForbiddenFeatures(feature) {
  const allowedFeatures = [feature, ...(FEATURE_DEPENDENCIES[feature] ?? [])];
  return FEATURES.filter((name) => !allowedFeatures.includes(name));
}

const importZones = [
  ...FEATURES.map((name) => forbidImports(name, ['shell', ...listForbiddenFeatures(name)])),
  ...SHARED_LAYERS.map((name) => forbidImports(name, ['shell', ...FEATURES])),
  forbidImports('formats', ['shell', ...FEATURES, ...SHARED_LAYERS]),
  forbidImports('geodesy', ['shell', ...FEATURES, ...SHARED_LAYERS, 'formats']),
  ...[...APP_DIRECTORIES, 'App.js', 'index.js'].map((name) =>
    forbidImports(name, ['dev', 'test', 'scripts']),
  ),
  ...[...APP_DIRECTORIES, 'App.js', 'scripts']
    .filter((name) => name !== 'drivers')
    .map((name) => forbidImports(name, ['drivers/device'])),
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const appFiles = ['App.js', 'index.js', ...APP_DIRECTORIES.map((name) => `${name}/**/*.js`)];

export default [
  { ignores: ['**/generated/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/'] },
  ...expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', 120],
      complexity: ['error', 10],
      'max-depth': ['error', 4],
      'no-empty': 'error',
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'react-hooks/exhaustive-deps': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // These rules parse every imported package, and ESLint's resolver ignores "exports" maps.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: appFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Worker', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Alert', property: 'alert', message: 'Use useDialogs().' },
      ],
    },
  },
  {
    files: appFiles,
    ignores: ['drivers/device/**', 'index.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }] },
  },
  {
    files: ['formats/**/*.js', 'geodesy/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*'] }] },
  },
  {
    files: ['scripts/**', 'plugins/**', 'test/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['scripts/**'], rules: { 'no-console': 'off' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
];

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

// A directory of src/ imports only from itself and the directories after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'actions',
  'stores',
  'database',
  'services',
  'theme',
  'domain',
];

const DEVICE_LIBRARIES = [
  'expo',
  'expo-*',
  '!expo-router',
  '!expo-font',
  '!expo-splash-screen',
  '!expo-status-bar',
  '@react-native-community/datetimepicker',
  '@react-native-ml-kit/*',
  'react-native-google-mobile-ads',
];

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const deviceLibraryPattern = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/services/device imports a hardware, storage, ads or billing library.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'build', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'no-nested-ternary': 'error',
      // The type check covers these, and they parse every imported module again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'app/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes has no Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes has no Map.groupBy.' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './app', './index.tsx'], from: ['./dev', './test'] },
            {
              target: ['./app', './src/*.tsx', './src/services/*.ts', './src/!(services)/**'],
              from: './src/services/device',
              message: 'Only entry points import device adapters.',
            },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./src/${layer}`,
              from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
              message: `Imports run downwards: ${LAYERS.join(', ')}.`,
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'app/**'],
    ignores: ['src/services/device/**', ...TEST_FILES],
    rules: restrictImports(deviceLibraryPattern),
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports({
      group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*/*', 'zustand'],
      message: 'src/domain holds pure functions: no React, Expo or store.',
    }),
  },
]);

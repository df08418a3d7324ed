const NODE_TESTS = ['<rootDir>/src/(domain|database)/**/*.test.ts'];
const PLATFORM_TESTS = [
  '<rootDir>/src/services/device/**/*.test.ts?(x)',
  '<rootDir>/test/acceptance/**/*.test.ts?(x)',
];

// These packages publish ES modules or untranspiled source.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@likashefqet',
  'd3-',
  'internmap',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(build|dist|dev/dist)/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
};

const createPlatformProject = (platform, testOptions) => ({
  ...sharedOptions,
  ...testOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      transform: { '\\.(mjs|js|ts)$': 'babel-jest' },
      testMatch: NODE_TESTS,
    },
    createPlatformProject('android', {
      testMatch: ['<rootDir>/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/(domain|database)/'],
    }),
    createPlatformProject('ios', { testMatch: PLATFORM_TESTS }),
  ],
};

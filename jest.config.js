// Packages that publish ES modules or untranspiled source.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'mediabunny',
  '@mediabunny',
  '@audio',
  'react-redux',
  '@reduxjs',
  'immer',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

// Tests that load React Native. They run once for each platform.
const PLATFORM_DIRECTORIES = ['<rootDir>/tests/acceptance/', '<rootDir>/src/services/native/'];

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: PLATFORM_DIRECTORIES.map((directory) => `${directory}**/*.test.{ts,tsx}`),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPlatform.ts'],
});

module.exports = {
  // With an empty cache, the first test of a file also compiles the app.
  testTimeout: 180_000,
  maxWorkers: '100%',
  // A worker with a large heap needs longer to exit than Jest waits for it.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,tests}/**/*.test.ts'],
      testPathIgnorePatterns: PLATFORM_DIRECTORIES,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

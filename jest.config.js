/** Prefixes of packages that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@bam.tech',
  '@dr.pogodin',
  '@expo',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'lucide-react-native',
  'p-queue',
  'p-timeout',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];
const setupFilesAfterEnv = ['<rootDir>/test/support/setUpConsole.js'];

/** Rules, storage and the store import no React Native module, so they run on plain Node. */
const nodeProject = {
  displayName: 'node',
  setupFilesAfterEnv,
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/services/'],
  transformIgnorePatterns,
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: [...setupFilesAfterEnv, '<rootDir>/test/support/setUpPlatformTests.js'],
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  // A worker otherwise grows past 1.5 GB, and cannot free that in the 500 ms that it has to exit.
  workerIdleMemoryLimit: '200MB',
};

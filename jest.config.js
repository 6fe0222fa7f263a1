const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  'nativewind',
  'sonner-native',
  'standard-navigation',
];

/** Tests in these directories import nothing from React Native, so they run once. */
const NODE_TEST_DIRECTORIES = '/test/(db|domain|i18n|lib|theme)/';

const sharedConfig = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/emptyModule.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

/** These launch the app hundreds of times and exercise no platform code, so they run for iOS only. */
const EXHAUSTIVE_TESTS = '(faultInjection|lockModel)\\.test';

function createPlatformProject(platform, ignoredPatterns = []) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: [NODE_TEST_DIRECTORIES, '<rootDir>/test/native/', ...ignoredPatterns],
    setupFiles: ['<rootDir>/test/support/setupHermes.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupReactNative.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testRegex: `${NODE_TEST_DIRECTORIES}.*\\.test\\.ts$`,
      setupFiles: ['<rootDir>/test/support/setupHermes.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android', [EXHAUSTIVE_TESTS]),
  ],
};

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

const sharedConfig = {
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/(exhaustive|native)/'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/emptyModule.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  setupFiles: ['<rootDir>/test/support/setupHermes.ts'],
  // Reading a global inside Jest's sandbox is a native call, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object', 'Uint8Array'],
};

/** Compiles for Hermes, as Metro does. Without `engine`, Babel compiles to ES5, which is slower. */
function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return { '\\.[jt]sx?$': ['babel-jest', { caller, babelrc: false, inputSourceMap: false }] };
}

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: createTransform(platform),
    setupFilesAfterEnv: ['<rootDir>/test/support/setupReactNative.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/jest.sequencer.js',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/test/platform/*'],
      moduleNameMapper: {
        // A font package requires its file as an asset.
        '^\\./.+\\.ttf$': '<rootDir>/test/support/emptyModule.ts',
        ...sharedConfig.moduleNameMapper,
      },
      transform: createTransform('ios'),
    },
    createPlatformProject('ios', [
      '**/*.test.tsx',
      '**/test/platform/*.test.ts',
      '!**/test/android/*',
    ]),
    createPlatformProject('android', [
      '**/test/{acceptance,android,integration,platform}/*.test.*',
    ]),
  ],
};

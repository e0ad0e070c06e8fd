const UNIT_TEST_DIRECTORIES = ['<rootDir>/test/lib/', '<rootDir>/test/storage/'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: UNIT_TEST_DIRECTORIES,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
    moduleNameMapper: {
      // The prebuilt files lack the worklet transform that Swipeable needs.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first render in a worker includes transforming React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: UNIT_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

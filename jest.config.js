const UNIT_TEST_DIRECTORIES = ['<rootDir>/test/lib/', '<rootDir>/test/storage/'];

function createPlatformProject(platform, ignoredPatterns = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [...UNIT_TEST_DIRECTORIES, ...ignoredPatterns],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
    ],
    moduleNameMapper: {
      // Metro bundles these libraries from source. Their prebuilt files lack the worklet transform.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first render in a worker includes transforming React Native.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: UNIT_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    },
    createPlatformProject('ios', ['android.test']),
    createPlatformProject('android'),
  ],
};

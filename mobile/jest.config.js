const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.js'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/{api,lib,sync,theme}/**/*.test.ts'],
    },
    createPlatformProject('ios', [
      '<rootDir>/src/{components,hooks,navigation,screens,services,store}/**/*.test.{ts,tsx}',
    ]),
    createPlatformProject('android', ['<rootDir>/src/**/*.platforms.test.{ts,tsx}']),
  ],
};

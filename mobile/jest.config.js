const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Each test file starts at this time, a full minute before ClockProvider's first tick. Timers are real.
const FAKE_DATE = {
  enableGlobally: true,
  now: Date.parse('2027-01-13T09:41:00+01:00'),
  advanceTimers: true,
  doNotFake: [
    'hrtime',
    'nextTick',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'cancelAnimationFrame',
    'requestIdleCallback',
    'cancelIdleCallback',
    'setImmediate',
    'clearImmediate',
    'setInterval',
    'clearInterval',
    'setTimeout',
    'clearTimeout',
  ],
};

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.js'],
    // uuid's browser build is an ES module.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|uuid|'),
    ),
    fakeTimers: FAKE_DATE,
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

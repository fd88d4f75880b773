// The phone's time zone in tests.
process.env.TZ = 'Asia/Jakarta';

const UI_DIRECTORIES = 'components|hooks|native|navigation|screens';
const UNTRANSPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list';

const sharedOptions = { modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/dist'] };

function buildPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Navigation and dialog animations would otherwise update state after a test has ended.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/testing/setupPhoneTests.js'],
    testMatch: [`<rootDir>/src/@(${UI_DIRECTORIES})/**/*.test.js`, '<rootDir>/src/*.test.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [`<rootDir>/src/!(${UI_DIRECTORIES})/**/*.test.js`],
    },
    buildPhoneProject('android'),
    buildPhoneProject('ios'),
    { ...sharedOptions, displayName: 'sync', testMatch: ['<rootDir>/e2e/sync/**/*.test.js'] },
  ],
};

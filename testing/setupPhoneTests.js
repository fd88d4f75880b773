// Replaces native modules with their own Jest mocks, and fails a test that logs a console error.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// An icon whose font is not loaded updates its state after the test has ended.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// @react-navigation/stack causes this warning when it is imported.
const IGNORED_WARNING_PATTERN = /^InteractionManager has been deprecated/;
const logWarning = console.warn;
console.warn = (...args) => {
  if (!IGNORED_WARNING_PATTERN.test(args[0])) logWarning(...args);
};

let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  const errorCount = consoleError.mock.calls.length;
  consoleError.mockRestore();
  expect(errorCount).toBe(0);
});

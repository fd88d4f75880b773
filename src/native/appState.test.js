import { AppState } from 'react-native';

import { appState } from './appState';

test.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
])('the states %j give the isForeground values %j', (states, expectedValues) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  states.forEach((state) => handleChange(state));

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});

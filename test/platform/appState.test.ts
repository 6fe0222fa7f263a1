import { AppState } from 'react-native';

import { appState } from '@/platform/appState';

const STATUS_CASES = [
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
];

test.each(STATUS_CASES)('reads the native status %s as %s', (nativeStatus, expectedStatus) => {
  AppState.currentState = nativeStatus;

  expect(appState.getStatus()).toBe(expectedStatus);
});

test.each(STATUS_CASES)('reports a change to %s as %s', (nativeStatus, expectedStatus) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(nativeStatus);

  expect(listener.mock.calls).toEqual([[expectedStatus]]);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  appState.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});

import { AppState } from 'react-native';

import { expoAppLifecycle } from '../../src/platform/expo/expoAppLifecycle';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
])('the status %s is reported as %s', (status, expectedState) => {
  const remove = jest.fn();
  const listener = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, emitStatus) => {
    emitStatus(status);
    return { remove };
  });
  AppState.currentState = status;

  const unsubscribe = expoAppLifecycle.subscribeToState(listener);
  unsubscribe();

  expect(expoAppLifecycle.getState()).toBe(expectedState);
  expect(listener.mock.calls).toEqual([[expectedState]]);
  expect(remove).toHaveBeenCalledTimes(1);
});

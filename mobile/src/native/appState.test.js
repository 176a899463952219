import { AppState } from 'react-native';
import { appState } from './appState.js';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
  [null, 'inactive'],
])('getState maps %s to %s', (currentState, expectedState) => {
  AppState.currentState = currentState;

  expect(appState.getState()).toBe(expectedState);
});

test('subscribe forwards change events', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [eventName, emitState] = AppState.addEventListener.mock.lastCall;

  emitState('background');

  expect(eventName).toBe('change');
  expect(listener).toHaveBeenCalledWith('background');
});

test('unsubscribing removes the subscription', () => {
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

import notifee, { EventType } from '@notifee/react-native';
import { notifications } from './notifications.js';

jest.mock('@notifee/react-native', () =>
  require('./testing/notifeeWithSpies.js').createNotifeeWithSpies(),
);

const OPEN_EVENT = { action: 'open', notificationId: 'reminder-1', data: { leadId: 'lead-1' } };

function buildDetail(pressActionId) {
  return {
    notification: { id: 'reminder-1', data: { leadId: 'lead-1' } },
    pressAction: { id: pressActionId },
  };
}

function emitEvent(registerListener, type, pressActionId = 'default') {
  const [listener] = registerListener.mock.lastCall;
  return listener({ type, detail: buildDetail(pressActionId) });
}

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('subscribe, through %s', methodName => {
  test('reports a press as open', async () => {
    const handler = jest.fn();
    notifications.subscribe(handler);

    await emitEvent(notifee[methodName], EventType.PRESS);

    expect(handler).toHaveBeenCalledWith(OPEN_EVENT);
  });

  test.each(['done', 'snooze'])('reports the %s action', async action => {
    const handler = jest.fn();
    notifications.subscribe(handler);

    await emitEvent(notifee[methodName], EventType.ACTION_PRESS, action);

    expect(handler).toHaveBeenCalledWith({ ...OPEN_EVENT, action });
  });

  test.each(['DELIVERED', 'DISMISSED'])('ignores %s', async typeName => {
    const handler = jest.fn();
    notifications.subscribe(handler);

    await emitEvent(notifee[methodName], EventType[typeName]);

    expect(handler).not.toHaveBeenCalled();
  });
});

test('the background task waits for the handler', async () => {
  let hasCompleted = false;
  notifications.subscribe(async () => {
    await new Promise(setImmediate);
    hasCompleted = true;
  });

  await emitEvent(notifee.onBackgroundEvent, EventType.ACTION_PRESS, 'done');

  expect(hasCompleted).toBe(true);
});

test('the background task resolves when the handler rejects', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  notifications.subscribe(() => Promise.reject(new Error('disk is full')));

  await expect(emitEvent(notifee.onBackgroundEvent, EventType.PRESS)).resolves.toBeUndefined();
  consoleError.mockRestore();
});

test('unsubscribing removes the foreground listener', () => {
  const removeListener = jest.fn();
  notifee.onForegroundEvent.mockReturnValueOnce(removeListener);
  const unsubscribe = notifications.subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('unsubscribing stops background events', async () => {
  const handler = jest.fn();
  const unsubscribe = notifications.subscribe(handler);
  unsubscribe();

  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect(handler).not.toHaveBeenCalled();
});

test('getInitialEvent returns the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(buildDetail('default'));

  await expect(notifications.getInitialEvent()).resolves.toEqual(OPEN_EVENT);
});

test.each([null, undefined])('getInitialEvent maps %s to null', async initialNotification => {
  notifee.getInitialNotification.mockResolvedValueOnce(initialNotification);

  await expect(notifications.getInitialEvent()).resolves.toBeNull();
});

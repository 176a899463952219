import BackgroundFetch from 'react-native-background-fetch';
import { backgroundFetch } from './backgroundFetch.js';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_NONE: 0,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function registerTask(task) {
  await backgroundFetch.registerTask(task);
  const [, emitFetchEvent, emitTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [emitHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { emitFetchEvent, emitTimeout, emitHeadlessEvent };
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test('configures a task that continues after termination and reboot', async () => {
  await registerTask(jest.fn());

  const [configuration] = BackgroundFetch.configure.mock.lastCall;
  expect(configuration).toEqual({
    minimumFetchInterval: 15,
    requiredNetworkType: 0,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('finishes a fetch event only after the task has completed', async () => {
  const steps = [];
  BackgroundFetch.finish.mockImplementation(taskId => steps.push(`finish ${taskId}`));
  const { emitFetchEvent } = await registerTask(async () => {
    await Promise.resolve();
    steps.push('task');
  });

  await emitFetchEvent('task-1');

  expect(steps).toEqual(['task', 'finish task-1']);
});

test('finishes a fetch event whose task rejects', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { emitFetchEvent } = await registerTask(() => Promise.reject(new Error('Network Error')));

  await emitFetchEvent('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a fetch event on timeout', async () => {
  const { emitTimeout } = await registerTask(jest.fn());

  emitTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('runs the task for a headless event and finishes it', async () => {
  const task = jest.fn();
  const { emitHeadlessEvent } = await registerTask(task);

  await emitHeadlessEvent({ taskId: 'task-1', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a headless timeout without running the task', async () => {
  const task = jest.fn();
  const { emitHeadlessEvent } = await registerTask(task);

  await emitHeadlessEvent({ taskId: 'task-1', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('resolves when Background App Refresh is off', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  BackgroundFetch.configure.mockRejectedValue(new Error('1'));

  await expect(backgroundFetch.registerTask(jest.fn())).resolves.toBeUndefined();
});

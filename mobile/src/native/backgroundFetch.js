import BackgroundFetch from 'react-native-background-fetch';

const CONFIGURATION = {
  // In minutes; the smallest interval that either platform allows.
  minimumFetchInterval: 15,
  // The task also refills the reminder schedule, which needs no connection.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
  // Android needs these three to run the task after termination and after a reboot.
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

/** The system throttles or terminates an app that leaves a task unfinished. */
async function runTask(task, taskId) {
  try {
    await task();
  } catch (error) {
    console.error(`Background task ${taskId} failed`, error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundFetch = {
  async registerTask(task) {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) => {
      if (hasTimedOut) {
        BackgroundFetch.finish(taskId);
        return;
      }
      await runTask(task, taskId);
    });

    try {
      await BackgroundFetch.configure(
        CONFIGURATION,
        taskId => runTask(task, taskId),
        timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
      );
    } catch (error) {
      // iOS rejects when Background App Refresh is off. The app still syncs in the foreground.
      console.warn('BackgroundFetch.configure failed', error);
    }
  },
};

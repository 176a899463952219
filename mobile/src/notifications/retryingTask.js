import { isRefusal } from '../api/ApiError.js';
import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { calculateBackoffDelay } from '../sync/backoff.js';
import { createTaskQueue } from './taskQueue.js';

/** Runs task on request, one run at a time, and again with backoff after a temporary failure. */
export function createRetryingTask(task) {
  const enqueueTask = createTaskQueue();
  let failureCount = 0;
  let retryTimer = null;
  let isStopped = false;

  async function attemptTask() {
    clearTimeout(retryTimer);
    if (isStopped) {
      return;
    }
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      logUnexpectedError(error);
      if (!isStopped && !isRefusal(error)) {
        failureCount += 1;
        retryTimer = setTimeout(requestRun, calculateBackoffDelay(failureCount));
      }
    }
  }

  /** Resolves after one attempt, also if it failed. */
  function requestRun() {
    return enqueueTask(attemptTask);
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, stop };
}

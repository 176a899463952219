import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { ACCOUNT_CRON_ITEMS, createAccountTasks } from './accountTasks.js';
import { createImportTasks, IMPORT_CRON_ITEMS } from './importTasks.js';
import { createPushTasks, PUSH_CRON_ITEMS } from './pushTasks.js';
import { createRecoveryTasks, RECOVERY_CRON_ITEMS } from './recoveryTasks.js';
import { createSyncTasks, SYNC_CRON_ITEMS } from './syncTasks.js';

const RESTART_DELAY_MS = 2000;

// graphile-worker evaluates the patterns in UTC.
const CRON_ITEMS = [
  ...ACCOUNT_CRON_ITEMS,
  ...IMPORT_CRON_ITEMS,
  ...PUSH_CRON_ITEMS,
  ...RECOVERY_CRON_ITEMS,
  ...SYNC_CRON_ITEMS,
];

function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      logger.warn(message);
    }
  });
}

function createRunner(dependencies) {
  return run({
    pgPool: dependencies.pool,
    logger: createWorkerLogger(dependencies.logger),
    concurrency: 4,
    noHandleSignals: true,
    // When the database fails while a job's outcome is saved, graphile-worker 0.17 stops the runner if
    // batching is on. Otherwise it ends the process with an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(CRON_ITEMS),
    taskList: {
      ...createAccountTasks(dependencies),
      ...createImportTasks(dependencies),
      ...createPushTasks(dependencies),
      ...createRecoveryTasks(dependencies),
      ...createSyncTasks(dependencies),
    },
  });
}

/** Runs jobs, and replaces a runner that stops by itself. stop() waits for the running jobs. */
export async function startJobRunner(dependencies) {
  const { logger } = dependencies;
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  async function runUntilStopped(runner) {
    await Promise.race([runner.promise, stopRequest]);
    // stop() rejects when the runner has already stopped by itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }

  async function superviseRunners(firstRunner) {
    await runUntilStopped(firstRunner);
    while (!signal.aborted) {
      logger.warn('Restarting the job runner');
      try {
        await runUntilStopped(await createRunner(dependencies));
      } catch (error) {
        logger.warn(`The job runner failed to start: ${error.message}`);
        await setTimeout(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseRunners(await createRunner(dependencies));
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}

import { Logger, run } from 'graphile-worker';
import { createAccountTasks } from './accountTasks.js';

function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      logger.warn(message);
    }
  });
}

/** Returns graphile-worker's runner. Its stop() waits for the running jobs. */
export function startJobRunner(dependencies) {
  return run({
    pgPool: dependencies.pool,
    logger: createWorkerLogger(dependencies.logger),
    concurrency: 2,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: { ...createAccountTasks(dependencies) },
  });
}

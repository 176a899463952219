import { Logger, parseCronItems, run } from 'graphile-worker';
import { createAccountTasks, DELETE_EXPIRED_TOKENS_TASK } from './accountTasks.js';
import { createImportTasks, IMPORT_CRON_ITEMS } from './importTasks.js';
import { createPushTasks, PUSH_CRON_ITEMS } from './pushTasks.js';
import { createSyncTasks, SYNC_CRON_ITEMS } from './syncTasks.js';

// graphile-worker evaluates the patterns in UTC.
const CRON_ITEMS = [
  { task: DELETE_EXPIRED_TOKENS_TASK, match: '40 21 * * *' },
  ...IMPORT_CRON_ITEMS,
  ...PUSH_CRON_ITEMS,
  ...SYNC_CRON_ITEMS,
];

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
    concurrency: 4,
    noHandleSignals: true,
    parsedCronItems: parseCronItems(CRON_ITEMS),
    taskList: {
      ...createAccountTasks(dependencies),
      ...createImportTasks(dependencies),
      ...createPushTasks(dependencies),
      ...createSyncTasks(dependencies),
    },
  });
}

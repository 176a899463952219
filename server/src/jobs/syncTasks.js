import { pruneExpiredRows } from '../services/pruningService.js';
import { eraseExpiredLeads } from '../services/trashService.js';

const ERASE_EXPIRED_LEADS_TASK = 'erase_expired_leads';
const PRUNE_EXPIRED_ROWS_TASK = 'prune_expired_rows';

export const SYNC_CRON_ITEMS = [
  { task: ERASE_EXPIRED_LEADS_TASK, match: '10 * * * *' },
  { task: PRUNE_EXPIRED_ROWS_TASK, match: '20 21 * * *' },
];

export function createSyncTasks(dependencies) {
  return {
    [ERASE_EXPIRED_LEADS_TASK]: () => eraseExpiredLeads(dependencies, new Date().toISOString()),
    [PRUNE_EXPIRED_ROWS_TASK]: () => pruneExpiredRows(dependencies, new Date().toISOString()),
  };
}

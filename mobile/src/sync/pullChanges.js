import { confirmRecoveredRecords, saveRecoveryCandidates } from './restoreRecovery.js';

/** A full page can take this long on a weak mobile connection. */
const PULL_TIMEOUT_MS = 90_000;

function countRows({ changes, removedLeadIds }) {
  return Object.values(changes).reduce((count, rows) => count + rows.length, removedLeadIds.length);
}

async function fetchPage(apiClient, replica, acknowledgedAt) {
  const { cursor, snapshotAt } = replica.cache.getCheckpoint();
  const { data } = await apiClient.get('/sync', {
    params: cursor === null ? { acknowledgedAt } : { since: cursor, snapshotAt, acknowledgedAt },
    // Repeats the name for each element of an array, without brackets.
    paramsSerializer: { indexes: null },
    headers: { 'X-Org-Id': replica.orgId },
    signal: replica.signal,
    timeout: PULL_TIMEOUT_MS,
  });
  return data;
}

/**
 * Pulls and persists every page, and calls onPage({ rowCount, isFullPullStart }) after each.
 * acknowledgementTimes, from the batches just sent, let the server report a restore that has undone
 * them. Resolves to `{ wasDatabaseRestored }`.
 */
export async function pullChanges(apiClient, replica, onPage, acknowledgementTimes = []) {
  let wasDatabaseRestored = false;
  let page = null;
  do {
    page = await fetchPage(apiClient, replica, page === null ? acknowledgementTimes : []);
    if (page.resetReason === 'database_restored') {
      wasDatabaseRestored = true;
      await saveRecoveryCandidates(replica);
    }
    // Without a cursor, the cache can still hold part of an interrupted first page.
    const isFullPullStart = Boolean(page.resetReason) || !replica.cache.getCheckpoint().cursor;
    if (isFullPullStart) {
      await replica.cache.clear();
    }
    await replica.cache.applyPage(page);
    onPage({ rowCount: countRows(page), isFullPullStart });
  } while (page.hasMore);
  await confirmRecoveredRecords(replica);
  return { wasDatabaseRestored };
}

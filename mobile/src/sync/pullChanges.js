import { confirmRecoveredRecords, saveRecoveryCandidates } from './restoreRecovery.js';

/** A full page can take this long on a weak mobile connection. */
const PULL_TIMEOUT_MS = 90_000;

function countRows({ changes, removedLeadIds }) {
  return Object.values(changes).reduce((count, rows) => count + rows.length, removedLeadIds.length);
}

async function fetchPage(apiClient, replica) {
  const { cursor, snapshotAt } = replica.cache.getCheckpoint();
  const { data } = await apiClient.get('/sync', {
    params: cursor === null ? {} : { since: cursor, snapshotAt },
    headers: { 'X-Org-Id': replica.orgId },
    signal: replica.signal,
    timeout: PULL_TIMEOUT_MS,
  });
  return data;
}

/** Pulls and persists every page, and calls onPage({ rowCount, isFullPullStart }) after each. */
export async function pullChanges(apiClient, replica, onPage) {
  let page;
  do {
    page = await fetchPage(apiClient, replica);
    if (page.resetReason === 'database_restored') {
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
}

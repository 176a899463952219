import { pullChanges } from './pullChanges.js';
import { getNextBatch, pushBatch } from './pushOutbox.js';
import { publishReplica, syncStatusChanged } from './replicasSlice.js';

/** Bounds the work that is repeated when a connection fails before the pull. */
const MAX_BATCHES_PER_ROUND = 10;

async function pushBatches(apiClient, replica) {
  const acknowledgements = { ids: new Set(), times: [] };
  try {
    for (let batchCount = 0; batchCount < MAX_BATCHES_PER_ROUND; batchCount += 1) {
      const batch = getNextBatch(replica, acknowledgements.ids);
      if (batch.length === 0) {
        return { acknowledgements, hasMore: false };
      }
      const { acceptedIds, acknowledgedAt } = await pushBatch(
        apiClient,
        replica,
        batch,
        acknowledgements.times,
      );
      acceptedIds.forEach(id => acknowledgements.ids.add(id));
      if (acknowledgedAt) {
        acknowledgements.times.push(acknowledgedAt);
      }
    }
    return { acknowledgements, hasMore: true };
  } catch (error) {
    // The pull reports the same restore, and resets the cache.
    if (error.code === 'database_restored') {
      return { acknowledgements, hasMore: false };
    }
    // A server that fails on the outbox may still answer a pull.
    if (error.status >= 500) {
      return { acknowledgements, hasMore: false, serverError: error };
    }
    throw error;
  }
}

/**
 * An acknowledged entry is removed only after a pull has persisted its effect. Acknowledgements are
 * not stored: after an interruption the entry is sent again, which the server treats as a repeat,
 * and which also brings it back if the database was restored in between.
 */
async function pullAndRemoveEntries({ apiClient, dispatch }, replica, acknowledgements) {
  let pulledRowCount = 0;

  function handlePage({ rowCount, isFullPullStart }) {
    pulledRowCount += rowCount;
    dispatch(syncStatusChanged({ orgId: replica.orgId, pulledRowCount }));
    // Publishing copies the cache, so doing it for every page would make a full pull quadratic.
    if (isFullPullStart) {
      dispatch(publishReplica(replica, { hasHistoryChanged: true }));
    }
  }

  try {
    const pull = await pullChanges(apiClient, replica, handlePage, acknowledgements.times);
    // The acknowledgements may have come from the database that the restore has replaced.
    if (!pull.wasDatabaseRestored) {
      await replica.outbox.commit({ removedIds: Array.from(acknowledgements.ids) });
    }
    return pull;
  } finally {
    dispatch(publishReplica(replica, { hasHistoryChanged: pulledRowCount > 0 }));
  }
}

/** Pushes the outbox of replica in order and pulls the server's changes. Throws on failure. */
export async function syncReplica({ apiClient, dispatch }, replica) {
  let restoreCount = 0;
  let hasUnsentEntries;
  do {
    const push = await pushBatches(apiClient, replica);
    const pull = await pullAndRemoveEntries(
      { apiClient, dispatch },
      replica,
      push.acknowledgements,
    );
    if (push.serverError) {
      throw push.serverError;
    }
    restoreCount += Number(pull.wasDatabaseRestored);
    // After a second restore in one sync, the entries wait for the next sync, which bounds this loop.
    hasUnsentEntries = pull.wasDatabaseRestored
      ? restoreCount === 1 && replica.outbox.getSnapshot().size > 0
      : push.hasMore;
  } while (hasUnsentEntries);
}

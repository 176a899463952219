import { pullChanges } from './pullChanges.js';
import { getNextBatch, pushBatch } from './pushOutbox.js';
import { publishReplica, syncStatusChanged } from './replicasSlice.js';

/** Bounds the work that is repeated when a connection fails before the pull. */
const MAX_BATCHES_PER_ROUND = 10;

async function pushBatches(apiClient, replica) {
  const acknowledgedIds = new Set();
  try {
    for (let batchCount = 0; batchCount < MAX_BATCHES_PER_ROUND; batchCount += 1) {
      const batch = getNextBatch(replica, acknowledgedIds);
      if (batch.length === 0) {
        return { acknowledgedIds, hasMore: false };
      }
      (await pushBatch(apiClient, replica, batch)).forEach(id => acknowledgedIds.add(id));
    }
    return { acknowledgedIds, hasMore: true };
  } catch (error) {
    // A server that fails on the outbox may still answer a pull.
    if (error.status >= 500) {
      return { acknowledgedIds, hasMore: false, serverError: error };
    }
    throw error;
  }
}

/**
 * An acknowledged entry is removed only after a pull has persisted its effect. Acknowledgements are
 * not stored: after an interruption the entry is sent again, which the server treats as a repeat,
 * and which also brings it back if the database was restored in between.
 */
async function pullAndRemoveEntries({ apiClient, dispatch }, replica, acknowledgedIds) {
  let pulledRowCount = 0;
  try {
    await pullChanges(apiClient, replica, ({ rowCount, isFullPullStart }) => {
      pulledRowCount += rowCount;
      dispatch(syncStatusChanged({ orgId: replica.orgId, pulledRowCount }));
      // Publishing copies the cache, so doing it for every page would make a full pull quadratic.
      if (isFullPullStart) {
        dispatch(publishReplica(replica, { hasHistoryChanged: true }));
      }
    });
    await replica.outbox.commit({ removedIds: Array.from(acknowledgedIds) });
  } finally {
    dispatch(publishReplica(replica, { hasHistoryChanged: pulledRowCount > 0 }));
  }
}

/** Pushes the outbox of replica in order and pulls the server's changes. Throws on failure. */
export async function syncReplica({ apiClient, dispatch }, replica) {
  let push;
  do {
    push = await pushBatches(apiClient, replica);
    await pullAndRemoveEntries({ apiClient, dispatch }, replica, push.acknowledgedIds);
    if (push.serverError) {
      throw push.serverError;
    }
  } while (push.hasMore);
}

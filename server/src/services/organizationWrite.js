import { ApiError } from '../apiError.js';
import { withCommitListeners } from '../database/withCommitListeners.js';
import {
  advanceClock,
  insertClock,
  lockClock,
  setWriteTimeouts,
} from '../repositories/syncClockRepository.js';
import { enqueueOrganizationTask } from './organizationQueue.js';
import { formatSyncTimestamp } from './syncTimestamps.js';

/** Allocates consecutive microseconds after startTime, which is in epoch microseconds. */
function createTimestampAllocator(startTime) {
  let lastTime = startTime;

  function getRangeAfter(time) {
    return { first: formatSyncTimestamp(time + 1), last: formatSyncTimestamp(lastTime) };
  }

  function allocateSyncedAtRange(rowCount) {
    lastTime += rowCount;
    return getRangeAfter(lastTime - rowCount);
  }

  return {
    allocateSyncedAtRange,
    allocateSyncedAt: () => allocateSyncedAtRange(1).first,
    peekSyncedAt: () => formatSyncTimestamp(lastTime + 1),
    getAllocatedRange: () => (lastTime === startTime ? null : getRangeAfter(startTime)),
  };
}

async function beginWrite(transaction, orgId, { isNewOrganization = false }) {
  const { client } = transaction;
  await setWriteTimeouts(client);
  if (isNewOrganization) {
    await insertClock(client, orgId);
  }
  const startTime = await lockClock(client, orgId);
  if (startTime === null) {
    throw new ApiError(403, 'membership_not_found', `Organization ${orgId} does not exist`);
  }
  return {
    ...transaction,
    ...createTimestampAllocator(startTime),
    orgId,
    now: new Date().toISOString(),
  };
}

/**
 * The only way to write synced rows. Calls callback(write) in a transaction that holds the
 * organization's clock lock, and returns its result. The lock makes synced_at order equal to commit
 * order, so a pull cannot pass a row that commits later.
 *
 * Every changed row needs its own timestamp from write.allocateSyncedAt(), unless it is saved
 * through workingSetService. callback must not do network I/O or start another write;
 * write.afterCommit(listener) defers such effects.
 */
export function runOrganizationWrite({ pool, realtime }, orgId, callback, options = {}) {
  return enqueueOrganizationTask(pool, orgId, () =>
    withCommitListeners(pool, async transaction => {
      const write = await beginWrite(transaction, orgId, options);
      const result = await callback(write);
      const range = write.getAllocatedRange();
      if (range) {
        await advanceClock(write.client, orgId, range);
        write.afterCommit(() => realtime.emitToOrganization(orgId, 'lead:changed'));
      }
      return result;
    }),
  );
}

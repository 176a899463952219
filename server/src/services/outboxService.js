import { randomUUID } from 'node:crypto';
import { processOutboxItem } from '@leadlark/domain/sync/processOutboxItem';
import { ApiError } from '../apiError.js';
import { findItemStatuses, insertItemResults } from '../repositories/outboxResultRepository.js';
import { getSyncState } from '../repositories/pullRepository.js';
import { findClock } from '../repositories/syncClockRepository.js';
import { runMemberWrite } from './membershipWrites.js';
import { filterUuids, loadWorkingSet, persistWorkingSet } from './workingSetService.js';

/** PostgreSQL returns a UUID in lower case, however the client spelled it. */
function normalizeItemId(item) {
  return typeof item?.id === 'string' ? item.id.toLowerCase() : null;
}

/** Applies unvalidated items in order, in one transaction, and returns one result for each. */
export function applyOutboxBatch(dependencies, membership, { items, sentAt }) {
  // Read before the write is queued, because waiting time is not clock skew.
  const now = new Date().toISOString();

  return runMemberWrite(dependencies, membership, async (write, actor) => {
    const { client, orgId } = write;
    const { userId } = actor;
    const itemIds = filterUuids(items.map(normalizeItemId));
    const statusByItemId = await findItemStatuses(client, { orgId, userId, itemIds });
    const workingSet = await loadWorkingSet(write, { userId, items });
    const context = { orgId, actor, now, sentAt, createId: randomUUID };

    const appliedResults = [];
    const results = items.map(item => {
      const itemId = normalizeItemId(item);
      if (statusByItemId.has(itemId)) {
        return { id: item.id, status: statusByItemId.get(itemId) };
      }
      const result = processOutboxItem(workingSet, item, context);
      // A rejection is not stored, so that a retry can succeed.
      if (result.status !== 'rejected') {
        statusByItemId.set(itemId, result.status);
        appliedResults.push(result);
      }
      return result;
    });

    await persistWorkingSet(dependencies, write, workingSet);
    await insertItemResults(client, { orgId, userId, results: appliedResults });
    return results;
  });
}

/** Returns a time that stays in the range log only while every batch applied so far stays stored. */
export function getAcknowledgementTime({ pool }, { orgId }) {
  return findClock(pool, orgId);
}

/** Stops a batch from overtaking earlier ones that a database restore has undone. */
export async function assertBatchesStored({ pool }, { orgId, userId }, acknowledgedAt) {
  if (acknowledgedAt.length === 0) {
    return;
  }
  const query = { orgId, userId, snapshotAt: null, observedTimes: acknowledgedAt };
  const syncState = await getSyncState(pool, query);
  if (syncState?.hasUnloggedTime) {
    throw new ApiError(409, 'database_restored', 'acknowledgedAt is in no logged transaction');
  }
}

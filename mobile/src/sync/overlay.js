import { applyOutboxItem } from '@leadlark/domain/sync/applyOutboxItem';
import { OutboxItemError } from '@leadlark/domain/sync/OutboxItemError';
import { createWorkingSet } from '@leadlark/domain/sync/workingSet';

/** Applies item with the server's rules, except that a pending edit always wins. */
export function applyPendingItem(workingSet, item, { orgId, actor }) {
  let activityCount = 0;
  applyOutboxItem(workingSet, item, {
    orgId,
    actor,
    now: item.payload.updatedAt,
    detectsConflicts: false,
    createId: () => {
      activityCount += 1;
      return `${item.id}/${activityCount}`;
    },
  });
}

/** Returns the records that the outbox entries create or change: a Map by id for each entity. */
export function computePendingChanges(serverRecords, entries, { orgId, actor }) {
  const workingSet = createWorkingSet(serverRecords);
  for (const { item } of entries) {
    try {
      applyPendingItem(workingSet, item, { orgId, actor });
    } catch (error) {
      // An item that no longer applies, as when its lead has left the scope, is left to the server.
      if (!(error instanceof OutboxItemError)) {
        throw error;
      }
    }
  }
  return workingSet.changes;
}

/** Returns serverRecords with pendingChanges applied. An unchanged entity keeps its Map. */
export function applyPendingChanges(serverRecords, pendingChanges) {
  const records = { ...serverRecords };
  for (const entity of Object.keys(serverRecords)) {
    if (pendingChanges[entity].size > 0) {
      records[entity] = new Map(serverRecords[entity]);
      pendingChanges[entity].forEach((record, id) => records[entity].set(id, record));
    }
  }
  return records;
}

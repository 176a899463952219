import { randomUUID } from 'node:crypto';
import { applyOutboxItem } from '@leadlark/domain/sync/applyOutboxItem';

/**
 * Returns `applyEdit({ entity, op?, payload, bulk? })`, which passes an edit that originates on the
 * server through the domain engine, so that it has the same effects as one from a device. payload
 * must be valid; its id and updatedAt default to a new id and write.now. applyEdit returns the record.
 */
export function createEditor(write, workingSet, actor) {
  const context = { orgId: write.orgId, actor, now: write.now, createId: randomUUID };

  return function applyEdit({ entity, op = 'upsert', payload, bulk }) {
    const completePayload = { id: randomUUID(), updatedAt: write.now, ...payload };
    applyOutboxItem(workingSet, { id: null, entity, op, payload: completePayload, bulk }, context);
    return workingSet.getRecord(entity, completePayload.id);
  };
}

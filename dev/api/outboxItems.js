import { randomUUID } from 'node:crypto';

/** Builds an outbox item. Without payload.id it creates a record; payload.updatedAt backdates it. */
export function buildOutboxItem(entity, payload, itemFields = {}) {
  return {
    id: randomUUID(),
    entity,
    op: 'upsert',
    payload: { id: randomUUID(), updatedAt: new Date().toISOString(), ...payload },
    ...itemFields,
  };
}

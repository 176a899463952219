import { openReplica } from '@leadlark/mobile/src/storage/replica.js';

const ALL_TIME = { start: '0000-01-01T00:00:00.000Z', end: '9999-01-01T00:00:00.000Z' };

/** Reads what a restart would find: `{ rows, outboxEntries }`, with an array of rows per entity. */
export async function readDeviceStorage({ services, member }) {
  const replica = await openReplica(services.storage, member);
  const { messages, activities } = await replica.history.readByPeriod(ALL_TIME);
  const rows = { message: messages, activity: activities };
  for (const [entity, recordsById] of Object.entries(replica.cache.getRecords())) {
    rows[entity] = [...recordsById.values()];
  }
  return { rows, outboxEntries: [...replica.outbox.getSnapshot().values()] };
}

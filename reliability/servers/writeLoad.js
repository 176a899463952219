import { buildOutboxItem } from '@leadlark/dev/api/outboxItems.js';
import { waitUntil } from '../../server/tests/support/waitUntil.js';

const WRITER_COUNT = 4;
const BATCH_COUNT = 120;

/** Applied twice, these items would add activities and a second alert. */
function buildBatch({ agent }) {
  const creation = buildOutboxItem('lead', { name: 'Priya', phone: '+919800000001' });
  const { id } = creation.payload;
  const assignments = [null, agent.userId].map(assigneeId => ({ id, assigneeId }));
  return [creation, ...assignments.map(payload => buildOutboxItem('lead', payload))];
}

/** Like an app behind a load balancer: after a lost connection or a 503, tries the next server. */
function pushUntilAcknowledged({ servers, owner }, items, firstServerIndex) {
  let serverIndex = firstServerIndex;
  return waitUntil(async () => {
    const { api } = servers[serverIndex % servers.length];
    serverIndex += 1;
    try {
      return await api.applyItems(owner, items);
    } catch (error) {
      if (error.isAxiosError || error.status === 503) {
        return null;
      }
      throw error;
    }
  });
}

/**
 * Sends 120 batches that each create one lead and assign it to the agent. faults maps the index of a
 * batch to a function that runs before it, while the other writers have requests in flight.
 */
export async function runWriteLoad(cluster, faults) {
  let nextBatchIndex = 0;

  async function runWriter() {
    while (nextBatchIndex < BATCH_COUNT) {
      const batchIndex = nextBatchIndex;
      nextBatchIndex += 1;
      await faults[batchIndex]?.();
      await pushUntilAcknowledged(cluster, buildBatch(cluster), batchIndex);
    }
  }

  await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
}

export async function countWrittenRows({ database }) {
  const [counts] = await database.runQuery(
    `SELECT (SELECT count(*) FROM leads)::int AS leads,
       (SELECT count(*) FROM activities)::int AS activities,
       (SELECT count(*) FROM inbox_messages)::int AS alerts`,
  );
  return counts;
}

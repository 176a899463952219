import { isRefusal } from '../api/ApiError.js';
import { listSendableEntries, sortEntries } from './outboxEntries.js';

const MAX_BATCH_ITEM_COUNT = 100;
/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a batch stays below 1 MB. */
const MAX_BATCH_JSON_LENGTH = 330_000;

/** These refuse the request, not the items, so the items are not marked as rejected. */
const REQUEST_ERROR_CODES = [
  'session_expired',
  'membership_deactivated',
  'membership_not_found',
  'database_restored',
];

/** Returns the next entries to send, skipping those whose id is in acknowledgedIds. */
export function getNextBatch(replica, acknowledgedIds) {
  const batch = [];
  let jsonLength = 0;
  for (const entry of listSendableEntries(sortEntries(replica.outbox.getSnapshot()))) {
    if (acknowledgedIds.has(entry.id)) {
      continue;
    }
    jsonLength += JSON.stringify(entry.item).length;
    if (batch.length === MAX_BATCH_ITEM_COUNT || jsonLength > MAX_BATCH_JSON_LENGTH) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}

/** Updates entries from their current state, because the user may discard one during a request. */
function updateEntries(replica, entries, updateEntry) {
  return replica.outbox.update(entriesById => ({
    rows: entries
      .filter(entry => entriesById.has(entry.id))
      .map(entry => updateEntry(entriesById.get(entry.id))),
  }));
}

async function requestResults(apiClient, replica, batch, acknowledgedAt) {
  try {
    const { data } = await apiClient.post(
      '/sync/outbox',
      { items: batch.map(entry => entry.item), sentAt: new Date().toISOString(), acknowledgedAt },
      { headers: { 'X-Org-Id': replica.orgId }, signal: replica.signal },
    );
    return data;
  } catch (error) {
    if (REQUEST_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    if (isRefusal(error)) {
      const { code, message } = error;
      return {
        results: batch.map(({ id }) => ({ id, status: 'rejected', error: { code, message } })),
      };
    }
    await updateEntries(replica, batch, entry => ({ ...entry, attempts: entry.attempts + 1 }));
    throw error;
  }
}

/**
 * Sends batch and records its rejections. Returns `{ acceptedIds, acknowledgedAt }`.
 * acknowledgementTimes are those of the batches sent since the last pull.
 */
export async function pushBatch(apiClient, replica, batch, acknowledgementTimes = []) {
  const { results, acknowledgedAt } = await requestResults(
    apiClient,
    replica,
    batch,
    acknowledgementTimes,
  );
  const rejections = results.filter(result => result.status === 'rejected');
  const errorsById = new Map(rejections.map(({ id, error }) => [id, error]));
  await updateEntries(replica, rejections, entry => ({
    ...entry,
    lastError: errorsById.get(entry.id),
  }));
  const acceptedIds = results.filter(({ status }) => status !== 'rejected').map(({ id }) => id);
  return { acceptedIds, acknowledgedAt };
}

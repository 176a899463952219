// An outbox entry is `{ id, sequence, item, attempts, lastError }`. item is what the server receives.
// lastError, `{ code, message, details }`, is set only when the server has rejected the item.

const MAX_SILENT_ATTEMPTS = 5;

export function sortEntries(entriesById) {
  return Array.from(entriesById.values()).sort((first, second) => first.sequence - second.sequence);
}

export function createEntries(items, firstSequence) {
  return items.map((item, index) => ({
    id: item.id,
    sequence: firstSequence + index,
    item,
    attempts: 0,
    lastError: null,
  }));
}

export function resetEntry(entry) {
  return { ...entry, attempts: 0, lastError: null };
}

/** Whether the entry is shown as "not synced", with Retry. */
export function hasEntryFailed(entry) {
  return entry.lastError !== null || entry.attempts >= MAX_SILENT_ATTEMPTS;
}

export function isCreateItem(item) {
  return item.op === 'upsert' && item.previousValues === undefined;
}

function listReferencedIds({ payload }) {
  const { id, leadId, mergedIntoId, categoryId, tagIds = [] } = payload;
  return [id, leadId, mergedIntoId, categoryId, ...tagIds];
}

/** Returns the entries that match isRoot, and those that need a record which such an entry creates. */
export function listWithDependents(entries, isRoot) {
  const createdIds = new Set();
  const matchingEntries = [];
  for (const entry of entries) {
    if (isRoot(entry) || listReferencedIds(entry.item).some(id => createdIds.has(id))) {
      matchingEntries.push(entry);
      if (isCreateItem(entry.item)) {
        createdIds.add(entry.item.payload.id);
      }
    }
  }
  return matchingEntries;
}

/** A rejected entry waits for the user, and blocks only the entries that depend on it. */
export function listSendableEntries(entries) {
  const blockedEntries = new Set(listWithDependents(entries, entry => entry.lastError !== null));
  return entries.filter(entry => !blockedEntries.has(entry));
}

import { createCollection } from './collection.js';
import { openDatabase } from './database.js';
import { createHistoryStore } from './historyStore.js';
import { createRecordCache } from './recordCache.js';

function openReplicaDatabases(storage, { userId, orgId }) {
  return {
    history: openDatabase(storage, `history-${userId}-${orgId}`),
    records: openDatabase(storage, `records-${userId}-${orgId}`),
    unsynced: openDatabase(storage, `unsynced-${userId}-${orgId}`),
  };
}

/**
 * Loads a replica: everything that this device stores for one user in one organization. The server
 * can send the cache and the history again. The other three collections exist only here.
 */
export async function openReplica(storage, { userId, orgId }) {
  const databases = openReplicaDatabases(storage, { userId, orgId });
  const history = createHistoryStore(databases.history);
  const cache = createRecordCache(databases.records, history);
  const outbox = createCollection(databases.unsynced, 'outbox');
  const localValues = createCollection(databases.unsynced, 'localValue');
  const recoveredRecords = createCollection(databases.unsynced, 'recoveredRecord');
  const abortController = new AbortController();

  const unsyncedKeys = await databases.unsynced.listKeys();
  await Promise.all([
    cache.load(),
    ...[outbox, localValues, recoveredRecords].map(collection => collection.load(unsyncedKeys)),
  ]);

  /** Cancels this replica's requests and waits for its queued writes. */
  async function close() {
    abortController.abort();
    await Promise.all(Object.values(databases).map(database => database.close()));
  }

  const { signal } = abortController;
  return { userId, orgId, cache, history, outbox, localValues, recoveredRecords, signal, close };
}

/** Deletes a closed replica's server data. The records go first, because they hold the cursor. */
export async function deleteReplicaCache(storage, { userId, orgId }) {
  const databases = openReplicaDatabases(storage, { userId, orgId });
  await databases.records.clear();
  await databases.history.clear();
}

/** Deletes a closed replica, including its unsynced changes. */
export async function deleteReplica(storage, { userId, orgId }) {
  await deleteReplicaCache(storage, { userId, orgId });
  await openReplicaDatabases(storage, { userId, orgId }).unsynced.clear();
}

import { packBatches, serializeRows, splitIntoBatches } from './database.js';

/** Large enough that start-up reads few keys, small enough that one edit rewrites little. */
const MAX_ROWS_PER_SHARD = 100;

/** Parsing the shards of one read blocks the JavaScript thread. */
const MAX_SHARDS_PER_READ = 20;

/**
 * A persistent set of rows with unique ids, stored as shards under the keys `<name>/<index>`. A row
 * stays in the shard that first received it. Memory changes only after storage has.
 */
export function createCollection(database, name) {
  const keyPrefix = `${name}/`;
  const rowsByShardIndex = new Map();
  const shardIndexById = new Map();
  let lastShardIndex = 0;
  let snapshot = null;

  function setShard(shardIndex, rows) {
    rowsByShardIndex.get(shardIndex)?.forEach(row => shardIndexById.delete(row.id));
    rows.forEach(row => shardIndexById.set(row.id, shardIndex));
    rowsByShardIndex.set(shardIndex, rows);
    lastShardIndex = Math.max(lastShardIndex, shardIndex);
    snapshot = null;
  }

  /** databaseKeys lists every key of the database. */
  async function load(databaseKeys) {
    const keys = databaseKeys.filter(key => key.startsWith(keyPrefix));
    for (const batch of splitIntoBatches(keys, MAX_SHARDS_PER_READ)) {
      const shards = await database.readValues(batch);
      batch.forEach((key, index) => setShard(Number(key.slice(keyPrefix.length)), shards[index]));
    }
    // Built here, the snapshot does not lengthen the task that first shows the rows.
    getSnapshot();
  }

  /** Returns the new content of each affected shard, as a Map of rows by id. */
  function buildChangedShards(rows, removedIds) {
    const changedShards = new Map();
    function getChangedShard(shardIndex) {
      if (!changedShards.has(shardIndex)) {
        const storedRows = rowsByShardIndex.get(shardIndex) ?? [];
        changedShards.set(shardIndex, new Map(storedRows.map(row => [row.id, row])));
      }
      return changedShards.get(shardIndex);
    }
    for (const id of removedIds.filter(removedId => shardIndexById.has(removedId))) {
      getChangedShard(shardIndexById.get(id)).delete(id);
    }
    for (const row of rows) {
      const shardIndex = shardIndexById.get(row.id);
      if (shardIndex === undefined && getChangedShard(lastShardIndex).size >= MAX_ROWS_PER_SHARD) {
        lastShardIndex += 1;
      }
      getChangedShard(shardIndex ?? lastShardIndex).set(row.id, row);
    }
    return changedShards;
  }

  /** An oversized shard keeps its first part; the other parts become new shards. */
  function serializeShard(shardIndex, rows) {
    return serializeRows(rows).map((part, partIndex) => {
      if (partIndex > 0) {
        lastShardIndex += 1;
      }
      const index = partIndex === 0 ? shardIndex : lastShardIndex;
      return { ...part, shardIndex: index, key: `${keyPrefix}${index}` };
    });
  }

  async function writeChanges({ rows = [], removedIds = [] }) {
    const entryGroups = Array.from(buildChangedShards(rows, removedIds), ([shardIndex, shard]) =>
      serializeShard(shardIndex, Array.from(shard.values())),
    );
    for (const batch of packBatches(entryGroups)) {
      await database.writeBatch(batch);
      batch.forEach(entry => setShard(entry.shardIndex, entry.rows));
    }
  }

  /** Removes `removedIds`, then inserts or replaces `rows`. Atomic for up to 500 shards. */
  function commit(changes) {
    return database.runExclusive(() => writeChanges(changes));
  }

  /** Commits computeChanges(snapshot), with no other write between the snapshot and the commit. */
  function update(computeChanges) {
    return database.runExclusive(() => writeChanges(computeChanges(getSnapshot())));
  }

  /** Returns a Map of rows by id, the same instance until the next change. */
  function getSnapshot() {
    if (!snapshot) {
      snapshot = new Map();
      rowsByShardIndex.forEach(rows => rows.forEach(row => snapshot.set(row.id, row)));
    }
    return snapshot;
  }

  return { load, commit, update, getSnapshot };
}

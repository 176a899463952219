import { RECORD_ENTITIES } from '@leadlark/domain/constants';
import { createCollection } from './collection.js';

const CHECKPOINT_KEY = 'checkpoint';
const INITIAL_CHECKPOINT = { cursor: null, snapshotAt: null, hasCompletedFullPull: false };

function createCollections(database) {
  return Object.fromEntries(
    RECORD_ENTITIES.map(entity => [entity, createCollection(database, entity)]),
  );
}

/** Holds the rows that the server has sent, and the checkpoint from which the next pull continues. */
export function createRecordCache(database, history) {
  let collections = createCollections(database);
  let checkpoint = INITIAL_CHECKPOINT;
  let records = {};

  async function load() {
    const keys = await database.listKeys();
    await Promise.all(RECORD_ENTITIES.map(entity => collections[entity].load(keys)));
    checkpoint = (await database.readValue(CHECKPOINT_KEY)) ?? INITIAL_CHECKPOINT;
  }

  async function updateCheckpoint(values) {
    if (Object.keys(values).some(key => values[key] !== checkpoint[key])) {
      const updatedCheckpoint = { ...checkpoint, ...values };
      await database.runExclusive(() => database.writeValue(CHECKPOINT_KEY, updatedCheckpoint));
      checkpoint = updatedCheckpoint;
    }
  }

  function listFollowUpIds(leadIds) {
    if (leadIds.length === 0) {
      return [];
    }
    const leadIdSet = new Set(leadIds);
    return Array.from(collections.followUp.getSnapshot().values())
      .filter(followUp => leadIdSet.has(followUp.leadId))
      .map(followUp => followUp.id);
  }

  /** Applies one response of GET /sync. Applying it again after an interruption is harmless. */
  async function applyPage({ changes, removedLeadIds, cursor, snapshotAt, hasMore }) {
    // snapshotAt goes first: the server must learn of every snapshot that any stored row came from,
    // or a database restore could go unnoticed. The cursor goes last.
    await updateCheckpoint({ snapshotAt });
    const childlessLeadIds = changes.lead
      .filter(lead => lead.mergedIntoId || lead.erased)
      .map(lead => lead.id)
      .concat(removedLeadIds);
    const removedIdsByEntity = {
      lead: removedLeadIds,
      followUp: listFollowUpIds(childlessLeadIds),
    };

    await history.removeLeads(childlessLeadIds);
    await history.saveRows(changes.message.concat(changes.activity));
    for (const entity of RECORD_ENTITIES) {
      await collections[entity].commit({
        rows: changes[entity],
        removedIds: removedIdsByEntity[entity],
      });
    }
    if (!hasMore) {
      // Built here, the snapshots do not lengthen the task that shows the pulled rows.
      getRecords();
    }
    await updateCheckpoint({
      cursor,
      hasCompletedFullPull: checkpoint.hasCompletedFullPull || !hasMore,
    });
  }

  /**
   * The checkpoint is reset first, so that no cursor outlives the rows before it, and so that storage
   * that accepts no writes keeps its rows.
   */
  async function clear() {
    await updateCheckpoint(INITIAL_CHECKPOINT);
    await history.clear();
    await database.runExclusive(() => database.clear());
    collections = createCollections(database);
  }

  /** Returns a Map of rows by id for each entity, in the same object until the next change. */
  function getRecords() {
    if (RECORD_ENTITIES.some(entity => records[entity] !== collections[entity].getSnapshot())) {
      records = Object.fromEntries(
        RECORD_ENTITIES.map(entity => [entity, collections[entity].getSnapshot()]),
      );
    }
    return records;
  }

  return { load, applyPage, clear, getRecords, getCheckpoint: () => checkpoint };
}

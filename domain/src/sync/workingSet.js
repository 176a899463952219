import { SYNCED_ENTITIES } from '../constants.js';

const ENTITIES = [...SYNCED_ENTITIES, 'leadRemoval'];

function addToIndex(childIdsByLeadId, child) {
  const childIds = childIdsByLeadId.get(child.leadId);
  if (childIds) {
    childIds.push(child.id);
  } else {
    childIdsByLeadId.set(child.leadId, [child.id]);
  }
}

/**
 * Collects the effects of outbox items without modifying storedRecords, which holds a Map of records
 * by id for each entity. Reads see earlier writes.
 */
export function createWorkingSet(storedRecords) {
  const changes = Object.fromEntries(ENTITIES.map(entity => [entity, new Map()]));
  const childIndexByEntity = {};

  function getRecord(entity, id) {
    return changes[entity].get(id) ?? storedRecords[entity]?.get(id);
  }

  function listRecords(entity) {
    const unchangedRecords = Array.from(storedRecords[entity]?.values() ?? []).filter(
      record => !changes[entity].has(record.id),
    );
    return unchangedRecords.concat(Array.from(changes[entity].values()));
  }

  function listLeadChildren(entity, leadId) {
    if (!childIndexByEntity[entity]) {
      childIndexByEntity[entity] = new Map();
      listRecords(entity).forEach(child => addToIndex(childIndexByEntity[entity], child));
    }
    // The index is append-only, so it still lists a child that a merge has moved.
    return (childIndexByEntity[entity].get(leadId) ?? [])
      .map(id => getRecord(entity, id))
      .filter(child => child.leadId === leadId);
  }

  function saveRecord(entity, record) {
    if (childIndexByEntity[entity] && getRecord(entity, record.id)?.leadId !== record.leadId) {
      addToIndex(childIndexByEntity[entity], record);
    }
    changes[entity].set(record.id, record);
  }

  return {
    changes,
    reassignedLeadIds: new Set(),
    alerts: [],
    getRecord,
    listRecords,
    listLeadChildren,
    saveRecord,
  };
}

import { LEAD_CHILD_ENTITIES, SYNCED_ENTITIES } from '@leadlark/domain/constants';
import { canManageOrganization, canViewLead } from '@leadlark/domain/permissions';
import { processOutboxItem } from '@leadlark/domain/sync/processOutboxItem';
import { createWorkingSet } from '@leadlark/domain/sync/workingSet';
import { v4 as createUuid } from 'uuid';

const STORED_ENTITIES = [...SYNCED_ENTITIES, 'leadRemoval'];

/** The records of one organization, with the two sync operations. */
export function createInMemoryOrganization(orgId) {
  const recordsByEntity = Object.fromEntries(STORED_ENTITIES.map(entity => [entity, new Map()]));
  /** The latest write of each record, in ascending order of syncedAt. */
  const changeLog = new Map();
  const storedResults = new Map();
  const roleChangedAtByUserId = new Map();
  let clockTime = 0;

  function saveRecord(entity, record) {
    clockTime = Math.max(clockTime + 1, Date.now());
    const syncedAt = new Date(clockTime).toISOString();
    const previousRecord = recordsByEntity[entity].get(record.id);
    if (entity === 'membership' && previousRecord && previousRecord.role !== record.role) {
      roleChangedAtByUserId.set(record.userId, syncedAt);
    }
    recordsByEntity[entity].set(record.id, record);
    const key = `${entity}:${record.id}`;
    changeLog.delete(key);
    changeLog.set(key, { entity, record, syncedAt });
  }

  function isVisible({ entity, record }, actor) {
    if (entity === 'lead') {
      return canViewLead(actor, record);
    }
    if (entity === 'savedView') {
      return record.userId === actor.userId;
    }
    const lead = recordsByEntity.lead.get(record.leadId);
    if (entity === 'leadRemoval') {
      return record.userId === actor.userId && !canViewLead(actor, lead);
    }
    if (LEAD_CHILD_ENTITIES.includes(entity)) {
      return lead ? canViewLead(actor, lead) : canManageOrganization(actor);
    }
    return true;
  }

  function serializeRecord({ entity, record }, actor) {
    if (entity === 'lead' || entity === 'followUp') {
      return { fieldUpdatedAt: {}, ...record };
    }
    const { fieldUpdatedAt, ...fields } = record;
    if (entity === 'organization' && !canManageOrganization(actor)) {
      return { ...fields, inviteCode: null, inviteExpiresAt: null };
    }
    return fields;
  }

  function pullChanges(actor, { since, snapshotAt, pageSize }) {
    const roleChangedAt = roleChangedAtByUserId.get(actor.userId);
    const isReset = Boolean(snapshotAt && roleChangedAt && snapshotAt < roleChangedAt);
    const isFullPull = isReset || !since;
    const entries = [...changeLog.values()].filter(
      entry => (isFullPull || entry.syncedAt > since) && isVisible(entry, actor),
    );
    const pageEntries = entries.slice(0, pageSize);
    const hasMore = entries.length > pageSize;

    const changes = Object.fromEntries(SYNCED_ENTITIES.map(entity => [entity, []]));
    const removedLeadIds = [];
    for (const entry of pageEntries) {
      if (entry.entity === 'leadRemoval') {
        removedLeadIds.push(entry.record.leadId);
      } else {
        changes[entry.entity].push(serializeRecord(entry, actor));
      }
    }

    const clockTimestamp = new Date(clockTime).toISOString();
    return {
      changes,
      removedLeadIds,
      cursor: hasMore ? pageEntries.at(-1).syncedAt : clockTimestamp,
      snapshotAt: clockTimestamp,
      hasMore,
      resetReason: isReset ? 'role_changed' : null,
    };
  }

  function persistWorkingSet(workingSet) {
    for (const [entity, records] of Object.entries(workingSet.changes)) {
      records.forEach(record => saveRecord(entity, record));
    }
    // A new assignee's cursor is already past the lead's history, so it is written again.
    for (const leadId of workingSet.reassignedLeadIds) {
      for (const entity of LEAD_CHILD_ENTITIES) {
        workingSet.listLeadChildren(entity, leadId).forEach(record => saveRecord(entity, record));
      }
    }
  }

  function processItem(actor, item, sentAt) {
    const resultKey = `${actor.userId}:${item?.id}`;
    if (storedResults.has(resultKey)) {
      return storedResults.get(resultKey);
    }
    const workingSet = createWorkingSet(recordsByEntity);
    const context = { orgId, actor, now: new Date().toISOString(), sentAt, createId: createUuid };
    const result = processOutboxItem(workingSet, item, context);
    if (result.status !== 'rejected') {
      persistWorkingSet(workingSet);
      storedResults.set(resultKey, result);
    }
    return result;
  }

  return {
    saveRecord,
    listRecords: entity => [...recordsByEntity[entity].values()],
    pullChanges,
    processItem,
  };
}

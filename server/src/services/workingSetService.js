import { HISTORY_ENTITIES, LEAD_CHILD_ENTITIES } from '@leadlark/domain/constants';
import { UUID_PATTERN } from '@leadlark/domain/schemas/fields';
import { createWorkingSet } from '@leadlark/domain/sync/workingSet';
import {
  listLeadChildren,
  listLeadRemovals,
  listRecordsByIds,
  listReferenceRecords,
} from '../repositories/recordReadRepository.js';
import { restampLeadChildren, upsertRecords } from '../repositories/recordWriteRepository.js';
import { sendAlerts } from './alertService.js';

const ENTITIES_LOADED_BY_ID = [...LEAD_CHILD_ENTITIES, 'template', 'savedView'];

/** Returns the distinct UUIDs among untrusted values. */
export function filterUuids(values) {
  return [...new Set(values)].filter(
    value => typeof value === 'string' && UUID_PATTERN.test(value),
  );
}

/** Returns the leads with leadIds and every lead that they were merged into. */
async function loadLeadsWithMergeTargets({ client, orgId }, leadIds) {
  const leads = [];
  let ids = filterUuids(leadIds);
  while (ids.length > 0) {
    const loadedLeads = await listRecordsByIds(client, { orgId, entity: 'lead', ids });
    leads.push(...loadedLeads);
    ids = filterUuids(loadedLeads.map(lead => lead.mergedIntoId));
  }
  return leads;
}

function listRecordIds(items, entity) {
  return filterUuids(items.filter(item => item.entity === entity).map(item => item.payload.id));
}

function indexRecordsById(recordsByEntity) {
  return Object.fromEntries(
    Object.entries(recordsByEntity).map(([entity, records]) => [
      entity,
      new Map(records.map(record => [record.id, record])),
    ]),
  );
}

/** Returns a working set with every stored record that the user's unvalidated items can affect. */
export async function loadWorkingSet(write, { userId, items: untrustedItems }) {
  const { client, orgId } = write;
  const items = untrustedItems.filter(item => item?.payload);
  const records = await listReferenceRecords(client, orgId);

  for (const entity of ENTITIES_LOADED_BY_ID) {
    const ids = listRecordIds(items, entity);
    records[entity] = await listRecordsByIds(client, { orgId, entity, ids });
  }

  records.lead = await loadLeadsWithMergeTargets(write, [
    ...listRecordIds(items, 'lead'),
    ...items.flatMap(({ payload }) => [payload.leadId, payload.mergedIntoId]),
    ...records.followUp.map(followUp => followUp.leadId),
  ]);
  const leadIds = records.lead.map(lead => lead.id);
  records.leadRemoval = await listLeadRemovals(client, { orgId, userId, leadIds });
  records.followUp = records.followUp.concat(
    await listLeadChildren(client, { orgId, entity: 'followUp', leadIds }),
  );

  const mergeItems = items.filter(item => item.op === 'merge');
  const sourceLeads = await loadLeadsWithMergeTargets(write, listRecordIds(mergeItems, 'lead'));
  const sourceLeadIds = sourceLeads.map(lead => lead.id);
  for (const entity of HISTORY_ENTITIES) {
    records[entity] = records[entity].concat(
      await listLeadChildren(client, { orgId, entity, leadIds: sourceLeadIds }),
    );
  }

  return createWorkingSet(indexRecordsById(records));
}

/** Inserts or replaces complete domain records. recordsByEntity maps an entity name to an array. */
export async function saveRecords(write, recordsByEntity) {
  for (const [entity, records] of Object.entries(recordsByEntity)) {
    if (records.length > 0) {
      const range = write.allocateSyncedAtRange(records.length);
      await upsertRecords(write.client, { orgId: write.orgId, entity, records, range });
    }
  }
}

/** A new assignee's cursor has passed the leads' existing rows, so these need new timestamps. */
async function restampReassignedLeads(write, leadIds) {
  for (const entity of LEAD_CHILD_ENTITIES) {
    const rowCount = await restampLeadChildren(write.client, {
      orgId: write.orgId,
      entity,
      leadIds,
      firstSyncedAt: write.peekSyncedAt(),
    });
    write.allocateSyncedAtRange(rowCount);
  }
}

/** Writes the changes of a domain working set and sends its alerts. */
export async function persistWorkingSet(dependencies, write, workingSet) {
  const { changes, reassignedLeadIds, alerts } = workingSet;
  if (reassignedLeadIds.size > 0) {
    await restampReassignedLeads(write, [...reassignedLeadIds]);
  }
  for (const [entity, recordById] of Object.entries(changes)) {
    await saveRecords(write, { [entity]: [...recordById.values()] });
  }
  if (reassignedLeadIds.size > 0 || alerts.some(alert => alert.kind === 'lead_assigned')) {
    write.afterCommit(() => dependencies.realtime.emitToOrganization(write.orgId, 'lead:assigned'));
  }
  await sendAlerts(dependencies, write, alerts);
}

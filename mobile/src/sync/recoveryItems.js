// A record is uploaded as the edits that the server has lost, each with its original time. The server
// then resolves every field by itself, and derives createdAt, convertedAt and completedAt again.
import { HISTORY_ENTITIES } from '@leadlark/domain/constants';
import { canChangeLeadStatus } from '@leadlark/domain/leadStatus';
import { canDeleteLead, canManageOrganization } from '@leadlark/domain/permissions';
import { getFieldUpdatedAt } from '@leadlark/domain/sync/fieldConflicts';
import { listWritableFields } from '@leadlark/domain/sync/validateOutboxItem';
import { v4 as createUuid } from 'uuid';
import { isFieldLost, listLostFields } from './lostFields.js';

/** Recovered records carry the server's times, which must not be corrected for this device's clock. */
function createItem(entity, op, payload) {
  return { id: createUuid(), entity, op, payload, usesServerTime: true };
}

function buildCreationItem(entity, record) {
  const values = Object.fromEntries(
    listWritableFields(entity).map(field => [field, record[field]]),
  );
  const updatedAt = record.createdAt ?? record.at;
  return createItem(entity, 'upsert', { id: record.id, ...values, updatedAt });
}

/** Returns one payload for each time at which record had an edit that baseRecord lacks. */
function buildEditPayloads(entity, record, baseRecord) {
  const payloadsByTime = new Map();
  const lostFields = listLostFields(entity, record, baseRecord);
  for (const field of lostFields.filter(name => record[name] !== undefined)) {
    const updatedAt = getFieldUpdatedAt(record, field);
    const payload = payloadsByTime.get(updatedAt) ?? { id: record.id, updatedAt };
    payloadsByTime.set(updatedAt, { ...payload, [field]: record[field] });
  }
  return Array.from(payloadsByTime.values());
}

/** Leaves out the references that the restored database lacks or that actor may not set. */
function removeInvalidReferences(lead, { records, actor }) {
  const isAssignable =
    lead.assigneeId === null ||
    Array.from(records.membership.values()).some(
      member => member.userId === lead.assigneeId && member.active && !member.departed,
    );
  return {
    ...lead,
    assigneeId: canManageOrganization(actor) && isAssignable ? lead.assigneeId : undefined,
    categoryId: records.category.has(lead.categoryId) ? lead.categoryId : null,
    tagIds: lead.tagIds.filter(tagId => records.tag.has(tagId)),
  };
}

function getInitialLead(lead) {
  return { ...lead, status: 'new', lostReason: null, fieldUpdatedAt: {} };
}

function buildLeadEditItems(lead, serverLead = getInitialLead(lead)) {
  const payloads = buildEditPayloads('lead', lead, serverLead);
  const statusEdit = payloads.find(payload => payload.status);
  if (statusEdit && !canChangeLeadStatus(serverLead.status, lead.status)) {
    payloads.unshift({ id: lead.id, status: 'contacted', updatedAt: statusEdit.updatedAt });
  }
  return payloads.map(payload => createItem('lead', 'upsert', payload));
}

function buildFollowUpItems(followUp, serverFollowUp) {
  const baseFollowUp = serverFollowUp ?? { ...followUp, state: 'scheduled', fieldUpdatedAt: {} };
  const editItems = buildEditPayloads('followUp', followUp, baseFollowUp).map(payload =>
    createItem('followUp', 'upsert', { ...payload, leadId: baseFollowUp.leadId }),
  );
  return serverFollowUp ? editItems : [buildCreationItem('followUp', baseFollowUp), ...editItems];
}

/** Whether the server lacks the latest deletion, merge or restoration of lead, and actor may repeat it. */
function canRecoverTrashState(lead, { records, actor }) {
  const serverLead = records.lead.get(lead.id);
  if (lead.mergedIntoId) {
    return canManageOrganization(actor) && !serverLead?.mergedIntoId;
  }
  if (!serverLead) {
    return lead.fieldUpdatedAt?.deleted !== undefined;
  }
  return (
    !serverLead.mergedIntoId &&
    canDeleteLead(actor, serverLead) &&
    isFieldLost(lead, serverLead, 'deleted')
  );
}

function buildTrashItem(op, lead) {
  const { id, mergedIntoId } = lead;
  return createItem('lead', op, {
    id,
    mergedIntoId,
    updatedAt: getFieldUpdatedAt(lead, 'deleted'),
  });
}

/**
 * Returns the outbox items that bring recoveredRecords back, in dependency order: a lead is out of the
 * trash while its edits arrive. context is `{ records, actor }`, where records are the server's.
 */
export function buildRecoveryItems(recoveredRecords, context) {
  const { records } = context;
  const listRecovered = entity =>
    recoveredRecords.filter(entry => entry.entity === entity).map(entry => entry.record);
  const leads = listRecovered('lead').map(lead => removeInvalidReferences(lead, context));
  const newLeads = leads.filter(lead => !records.lead.has(lead.id));
  const trashLeads = leads.filter(lead => canRecoverTrashState(lead, context));
  const restoredLeads = trashLeads.filter(
    lead => !lead.deleted || records.lead.get(lead.id)?.deleted,
  );
  const mergedLeads = trashLeads.filter(lead => lead.mergedIntoId);
  const deletedLeads = trashLeads.filter(lead => lead.deleted && !lead.mergedIntoId);
  return [
    ...newLeads.map(lead => buildCreationItem('lead', getInitialLead(lead))),
    ...restoredLeads.map(lead => buildTrashItem('restore', lead)),
    ...leads.flatMap(lead => buildLeadEditItems(lead, records.lead.get(lead.id))),
    ...mergedLeads.map(lead => buildTrashItem('merge', lead)),
    ...listRecovered('followUp').flatMap(followUp =>
      buildFollowUpItems(followUp, records.followUp.get(followUp.id)),
    ),
    ...HISTORY_ENTITIES.flatMap(entity =>
      listRecovered(entity).map(row => buildCreationItem(entity, row)),
    ),
    ...deletedLeads.map(lead => buildTrashItem('delete', lead)),
  ];
}

import { canChangeLeadStatus } from '@leadlark/domain/leadStatus';
import { canManageOrganization } from '@leadlark/domain/permissions';
import { listWritableFields } from '@leadlark/domain/sync/validateOutboxItem';
import { v4 as createUuid } from 'uuid';

/** Recovered records carry the server's times, which must not be corrected for this device's clock. */
function createItem(entity, op, payload) {
  return { id: createUuid(), entity, op, payload, usesServerTime: true };
}

function getWritableValues(entity, record) {
  return Object.fromEntries(listWritableFields(entity).map(field => [field, record[field]]));
}

/** Leaves out the references that the restored database lacks or that actor may not set. */
function getLeadValues(lead, { records, actor }) {
  const { assigneeId, ...values } = getWritableValues('lead', lead);
  const isAssignable =
    assigneeId === null ||
    Array.from(records.membership.values()).some(
      member => member.userId === assigneeId && member.active && !member.departed,
    );
  return {
    ...values,
    ...(canManageOrganization(actor) && isAssignable && { assigneeId }),
    categoryId: records.category.has(lead.categoryId) ? lead.categoryId : null,
    tagIds: lead.tagIds.filter(tagId => records.tag.has(tagId)),
  };
}

/** The server derives createdAt, convertedAt and lostAt from an item's time, so each gets an item. */
function buildLeadItems(lead, context) {
  const serverLead = context.records.lead.get(lead.id);
  const { id, name, phone, source, status, createdAt, updatedAt } = lead;
  const values = getLeadValues(lead, context);
  const closedAt = lead.convertedAt ?? lead.lostAt;
  const payloads = [];
  if (!serverLead) {
    payloads.push({ id, name, phone, source, assigneeId: values.assigneeId, updatedAt: createdAt });
  } else if (!canChangeLeadStatus(serverLead.status, status)) {
    payloads.push({ id, status: 'contacted', updatedAt: closedAt ?? updatedAt });
  }
  if (closedAt && serverLead?.status !== status) {
    payloads.push({ id, status, updatedAt: closedAt });
  }
  payloads.push({ id, ...values, updatedAt });

  const items = payloads.map(payload => createItem('lead', 'upsert', payload));
  return serverLead?.deleted ? [createItem('lead', 'restore', { id, updatedAt }), ...items] : items;
}

function buildChildItem({ entity, record }) {
  const values = getWritableValues(entity, record);
  const updatedAt = record.updatedAt ?? record.at;
  return createItem(entity, 'upsert', { id: record.id, ...values, updatedAt });
}

/**
 * Returns the outbox items that bring recoveredRecords back, in dependency order.
 * context is `{ records, actor }`, where records are the server's.
 */
export function buildRecoveryItems(recoveredRecords, context) {
  const leads = recoveredRecords
    .filter(({ entity }) => entity === 'lead')
    .map(({ record }) => record);
  const mergedLeads = leads.filter(lead => lead.mergedIntoId);
  const deletedLeads = leads.filter(lead => lead.deleted && !lead.mergedIntoId);
  return [
    ...leads.flatMap(lead => buildLeadItems(lead, context)),
    ...mergedLeads.map(({ id, mergedIntoId, updatedAt }) =>
      createItem('lead', 'merge', { id, mergedIntoId, updatedAt }),
    ),
    ...recoveredRecords.filter(({ entity }) => entity !== 'lead').map(buildChildItem),
    ...deletedLeads.map(({ id, updatedAt }) => createItem('lead', 'delete', { id, updatedAt })),
  ];
}

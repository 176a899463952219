import { canChangeLeadStatus, changeLeadStatus } from '../../leadStatus.js';
import { canManageOrganization } from '../../permissions.js';
import { reportConflicts, saveActivity } from '../activities.js';
import { applyFieldValues, getFieldUpdatedAt, resolveFieldConflicts } from '../fieldConflicts.js';
import { OutboxItemError } from '../OutboxItemError.js';
import { assertCreatable } from '../validateOutboxItem.js';
import { assertManager, authorizeLeadAccess } from './leadAccess.js';
import { announceAssignment, reassignLead } from './leadAssignment.js';
import { assertLeadReferences, isActiveMember, resolveTagIds } from './leadReferences.js';

/** A role or a membership can change while a device is offline; that never rejects a new lead. */
function chooseInitialAssignee(workingSet, assigneeId, actor) {
  if (!canManageOrganization(actor)) {
    return actor.userId;
  }
  return assigneeId && isActiveMember(workingSet, assigneeId) ? assigneeId : null;
}

function createLead(workingSet, item, context) {
  const { values, updatedAt } = item;
  assertCreatable(item);
  assertLeadReferences(workingSet, values);
  const fields = {
    id: item.recordId,
    orgId: context.orgId,
    name: values.name,
    phone: values.phone,
    email: values.email ?? null,
    source: values.source ?? 'other',
    categoryId: values.categoryId ?? null,
    tagIds: resolveTagIds(workingSet, values.tagIds ?? []),
    priority: values.priority ?? 'medium',
    lostReason: values.lostReason ?? null,
    assigneeId: chooseInitialAssignee(workingSet, values.assigneeId, context.actor),
    createdBy: context.actor.userId,
    value: values.value ?? null,
    notes: values.notes ?? '',
    distinctLeadIds: values.distinctLeadIds ?? [],
    firstContactAt: null,
    lastContactAt: null,
    createdAt: updatedAt,
    updatedAt,
    deleted: false,
    deletedAt: null,
    mergedIntoId: null,
    erased: false,
    fieldUpdatedAt: {},
  };
  const lead = changeLeadStatus(fields, values.status ?? 'new', updatedAt);
  workingSet.saveRecord('lead', lead);
  saveActivity(workingSet, item, context, {
    leadId: lead.id,
    kind: 'lead_created',
    detail: { source: lead.source },
  });
  if (lead.assigneeId && lead.assigneeId !== context.actor.userId) {
    announceAssignment(workingSet, item, context, { lead, previousAssigneeId: null });
  }
  return 'ok';
}

function assertAssignable(workingSet, { lead, assigneeId }, actor) {
  if (assigneeId === undefined || assigneeId === lead.assigneeId) {
    return;
  }
  assertManager(actor, 'change assigneeId');
  if (assigneeId !== null && !isActiveMember(workingSet, assigneeId)) {
    throw new OutboxItemError('assignee_inactive', `assigneeId ${assigneeId} is not active`);
  }
}

/** An invalid status change is a conflict, not an error, if its author saw another status. */
function assertStatusChangeIsConcurrent(lead, item) {
  const isConcurrent =
    'status' in item.previousValues
      ? item.previousValues.status !== lead.status
      : item.updatedAt < getFieldUpdatedAt(lead, 'status');
  if (!isConcurrent) {
    throw new OutboxItemError(
      'invalid_status_change',
      `status cannot change from ${lead.status} to ${item.values.status}`,
    );
  }
}

function resolveTagsInValues(workingSet, values) {
  return Array.isArray(values.tagIds)
    ? { ...values, tagIds: resolveTagIds(workingSet, values.tagIds) }
    : values;
}

function resolveLeadConflicts(workingSet, { lead, item }, context) {
  const resolvedItem = {
    ...item,
    values: resolveTagsInValues(workingSet, item.values),
    previousValues: resolveTagsInValues(workingSet, item.previousValues),
  };
  const { appliedValues, overwrittenValues } = resolveFieldConflicts(lead, resolvedItem, context);
  const { status } = item.values;
  if (status !== undefined && !canChangeLeadStatus(lead.status, status)) {
    assertStatusChangeIsConcurrent(lead, item);
    delete appliedValues.status;
    overwrittenValues.status = status;
  }
  if (appliedValues.lostReason && (appliedValues.status ?? lead.status) !== 'lost') {
    overwrittenValues.lostReason = appliedValues.lostReason;
    delete appliedValues.lostReason;
  }
  return { appliedValues, overwrittenValues };
}

function updateLead(workingSet, item, context) {
  const { lead, readOnlyReason } = authorizeLeadAccess(workingSet, item.recordId, context);
  assertLeadReferences(workingSet, item.values);
  const isMerged = lead.id !== item.recordId;
  if (readOnlyReason || isMerged) {
    return reportConflicts(workingSet, item, context, {
      leadId: lead.id,
      overwrittenValues: item.values,
      reason: readOnlyReason ?? 'record_deleted',
    });
  }
  assertAssignable(workingSet, { lead, assigneeId: item.values.assigneeId }, context.actor);
  const { appliedValues, overwrittenValues } = resolveLeadConflicts(
    workingSet,
    { lead, item },
    context,
  );

  let updatedLead = applyFieldValues(lead, appliedValues, item.updatedAt);
  if (updatedLead.status !== lead.status) {
    updatedLead = changeLeadStatus(updatedLead, updatedLead.status, item.updatedAt);
    saveActivity(workingSet, item, context, {
      leadId: lead.id,
      kind: 'status_changed',
      detail: { from: lead.status, to: updatedLead.status, lostReason: updatedLead.lostReason },
    });
  }
  if (updatedLead.assigneeId !== lead.assigneeId) {
    reassignLead(workingSet, item, context, {
      lead: updatedLead,
      previousAssigneeId: lead.assigneeId,
    });
  }
  workingSet.saveRecord('lead', updatedLead);
  return reportConflicts(workingSet, item, context, {
    leadId: lead.id,
    overwrittenValues,
    keptRecord: updatedLead,
  });
}

export function upsertLead(workingSet, item, context) {
  return workingSet.getRecord('lead', item.recordId)
    ? updateLead(workingSet, item, context)
    : createLead(workingSet, item, context);
}

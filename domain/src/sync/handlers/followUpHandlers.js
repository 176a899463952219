import { reportConflicts, saveActivity } from '../activities.js';
import { applyFieldValues, resolveFieldConflicts } from '../fieldConflicts.js';
import { OutboxItemError } from '../OutboxItemError.js';
import { assertCreatable } from '../validateOutboxItem.js';
import { recordContact } from './contactHandlers.js';
import { authorizeLeadAccess, requireRecord, resolveMergeTarget } from './leadAccess.js';
import { chooseFollowUpOwner } from './leadAssignment.js';

/** Returns followUp with the fields that depend on its new state, and records a completion. */
function applyStateChange(workingSet, item, context, { followUp, lead }) {
  if (followUp.state !== 'done') {
    // The lead may have been reassigned while this follow-up was closed.
    const scheduledBy = followUp.scheduledBy ?? followUp.ownerId;
    const ownerId = chooseFollowUpOwner(workingSet, { lead, scheduledBy }, context);
    return { ...followUp, ownerId, completedAt: null, completedBy: null };
  }
  saveActivity(workingSet, item, context, {
    leadId: lead.id,
    kind: 'followup_done',
    detail: { followUpId: followUp.id, type: followUp.type },
  });
  if (followUp.type === 'meeting') {
    recordContact(workingSet, lead, { at: item.updatedAt });
  }
  return { ...followUp, completedAt: item.updatedAt, completedBy: context.actor.userId };
}

function createFollowUp(workingSet, item, context, lead) {
  assertCreatable(item);
  const { values, updatedAt, bulk } = item;
  const { userId } = context.actor;
  let followUp = {
    id: item.recordId,
    orgId: context.orgId,
    leadId: lead.id,
    ownerId: lead.assigneeId ?? userId,
    scheduledBy: bulk ? null : userId,
    dueAt: values.dueAt,
    type: values.type ?? 'call',
    note: values.note ?? '',
    state: values.state ?? 'scheduled',
    suggested: values.suggested ?? false,
    completedAt: null,
    completedBy: null,
    createdAt: updatedAt,
    updatedAt,
    fieldUpdatedAt: {},
  };
  if (followUp.state === 'done') {
    followUp = applyStateChange(workingSet, item, context, { followUp, lead });
  }
  workingSet.saveRecord('followUp', followUp);
  if (followUp.state === 'scheduled' && followUp.ownerId !== userId) {
    workingSet.alerts.push({
      kind: 'follow_up_assigned',
      userId: followUp.ownerId,
      leadId: lead.id,
      bulk,
    });
  }
  return 'ok';
}

function assertSameLead(workingSet, leadId, lead) {
  if (leadId === undefined) {
    return;
  }
  if (resolveMergeTarget(workingSet, requireRecord(workingSet, 'lead', leadId)).id !== lead.id) {
    throw new OutboxItemError('invalid_reference', `a follow-up cannot move to leadId ${leadId}`);
  }
}

function updateFollowUp(workingSet, item, context, { followUp, lead }) {
  const { leadId, ...values } = item.values;
  assertSameLead(workingSet, leadId, lead);
  const { appliedValues, overwrittenValues } = resolveFieldConflicts(
    followUp,
    { ...item, values },
    context,
  );
  let updatedFollowUp = applyFieldValues(followUp, appliedValues, item.updatedAt);
  if (updatedFollowUp.state !== followUp.state) {
    updatedFollowUp = applyStateChange(workingSet, item, context, {
      followUp: updatedFollowUp,
      lead,
    });
  }
  workingSet.saveRecord('followUp', updatedFollowUp);
  return reportConflicts(workingSet, item, context, {
    leadId: lead.id,
    overwrittenValues,
    keptRecord: updatedFollowUp,
  });
}

export function upsertFollowUp(workingSet, item, context) {
  const followUp = workingSet.getRecord('followUp', item.recordId);
  const leadId = followUp?.leadId ?? item.values.leadId;
  if (!leadId) {
    assertCreatable(item);
  }
  const { lead, readOnlyReason } = authorizeLeadAccess(workingSet, leadId, context);
  if (readOnlyReason) {
    return reportConflicts(workingSet, item, context, {
      leadId: lead.id,
      overwrittenValues: item.values,
      reason: readOnlyReason,
    });
  }
  return followUp
    ? updateFollowUp(workingSet, item, context, { followUp, lead })
    : createFollowUp(workingSet, item, context, lead);
}

/** A follow-up is never removed, so the operation `delete` cancels it. */
export function cancelFollowUp(workingSet, item, context) {
  requireRecord(workingSet, 'followUp', item.recordId);
  return upsertFollowUp(workingSet, { ...item, values: { state: 'cancelled' } }, context);
}

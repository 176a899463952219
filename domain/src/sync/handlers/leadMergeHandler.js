import { HISTORY_ENTITIES } from '../../constants.js';
import { getEarlierTimestamp, getLaterTimestamp } from '../../timestamps.js';
import { saveActivity } from '../activities.js';
import { applyFieldValues } from '../fieldConflicts.js';
import { OutboxItemError } from '../OutboxItemError.js';
import { assertManager, requireRecord, resolveMergeTarget, saveLeadRemoval } from './leadAccess.js';
import { moveFollowUp } from './leadAssignment.js';

function moveChildren(workingSet, { source, target }, context) {
  for (const followUp of workingSet.listLeadChildren('followUp', source.id)) {
    workingSet.saveRecord(
      'followUp',
      moveFollowUp(workingSet, { followUp, lead: target }, context),
    );
  }
  for (const entity of HISTORY_ENTITIES) {
    for (const record of workingSet.listLeadChildren(entity, source.id)) {
      workingSet.saveRecord(entity, { ...record, leadId: target.id });
    }
  }
}

/** Users who saw only source become former assignees of target, so their late items are kept. */
function saveRemovals(workingSet, { source, target }, context) {
  for (const userId of [source.assigneeId, source.createdBy]) {
    if (userId && userId !== target.assigneeId && userId !== target.createdBy) {
      saveLeadRemoval(workingSet, context, { leadId: target.id, userId });
    }
  }
}

/**
 * Moves the follow-ups and history of lead item.recordId to lead mergedIntoId, and leaves a tombstone
 * that redirects late items. The field values that the user chose arrive in an ordinary upsert.
 */
export function mergeLead(workingSet, item, context) {
  assertManager(context.actor, 'merge leads');
  const [source, target] = [item.recordId, item.values.mergedIntoId].map(leadId =>
    resolveMergeTarget(workingSet, requireRecord(workingSet, 'lead', leadId)),
  );
  if (source.id === target.id) {
    return 'ok';
  }
  if (source.deleted || target.deleted) {
    throw new OutboxItemError('lead_deleted', `lead ${source.id} or ${target.id} is deleted`);
  }
  moveChildren(workingSet, { source, target }, context);
  saveRemovals(workingSet, { source, target }, context);
  const tombstone = { deleted: true, deletedAt: context.now, mergedIntoId: target.id };
  workingSet.saveRecord('lead', applyFieldValues(source, tombstone, item.updatedAt));
  workingSet.saveRecord('lead', {
    ...target,
    createdAt: getEarlierTimestamp(source.createdAt, target.createdAt),
    firstContactAt: getEarlierTimestamp(source.firstContactAt, target.firstContactAt),
    lastContactAt: getLaterTimestamp(source.lastContactAt, target.lastContactAt),
  });
  saveActivity(workingSet, item, context, {
    leadId: target.id,
    kind: 'merged',
    detail: { name: source.name, phone: source.phone },
  });
  return 'ok';
}

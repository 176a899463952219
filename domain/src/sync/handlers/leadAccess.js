import { LATE_ITEM_WINDOW_DAYS } from '../../limits.js';
import { canManageOrganization, canViewLead } from '../../permissions.js';
import { getElapsedDays } from '../../timestamps.js';
import { OutboxItemError } from '../OutboxItemError.js';

export function assertManager(actor, operation) {
  if (!canManageOrganization(actor)) {
    throw new OutboxItemError('forbidden', `role ${actor.role} may not ${operation}`);
  }
}

export function requireRecord(workingSet, entity, id) {
  const record = workingSet.getRecord(entity, id);
  if (!record) {
    throw new OutboxItemError('record_not_found', `${entity} ${id} does not exist`);
  }
  return record;
}

/** Returns the lead that holds the history of lead after any number of merges. */
export function resolveMergeTarget(workingSet, lead) {
  let target = lead;
  while (target.mergedIntoId) {
    target = requireRecord(workingSet, 'lead', target.mergedIntoId);
  }
  return target;
}

/** Records that leadId has left the scope of userId. */
export function saveLeadRemoval(workingSet, context, { leadId, userId }) {
  workingSet.saveRecord('leadRemoval', {
    id: `${leadId}:${userId}`,
    orgId: context.orgId,
    leadId,
    userId,
    removedAt: context.now,
  });
}

function isRecentAssignee(workingSet, leadId, { actor, now }) {
  const removal = workingSet.getRecord('leadRemoval', `${leadId}:${actor.userId}`);
  return removal !== undefined && getElapsedDays(removal.removedAt, now) <= LATE_ITEM_WINDOW_DAYS;
}

/** A merged lead gives access to its target only for as long as a device may have been offline. */
function isAccessExpired(addressedLead, now) {
  return (
    addressedLead.mergedIntoId !== null &&
    getElapsedDays(addressedLead.deletedAt, now) > LATE_ITEM_WINDOW_DAYS
  );
}

/**
 * Authorizes an item that concerns leadId. Returns the lead that receives its history, and the
 * reason why field edits are not applied, which is null when they are.
 */
export function authorizeLeadAccess(workingSet, leadId, context) {
  const addressedLead = requireRecord(workingSet, 'lead', leadId);
  const lead = resolveMergeTarget(workingSet, addressedLead);
  const isInScope =
    canViewLead(context.actor, lead) ||
    (canViewLead(context.actor, addressedLead) && !isAccessExpired(addressedLead, context.now));
  if (!isInScope && !isRecentAssignee(workingSet, leadId, context)) {
    throw new OutboxItemError('forbidden', `lead ${leadId} is outside the scope of the user`);
  }
  if (lead.erased) {
    throw new OutboxItemError('record_not_found', `lead ${leadId} has been erased`);
  }
  if (lead.deleted) {
    return { lead, readOnlyReason: 'record_deleted' };
  }
  return { lead, readOnlyReason: isInScope ? null : 'lead_reassigned' };
}

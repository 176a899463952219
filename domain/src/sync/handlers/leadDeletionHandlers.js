import { canDeleteLead } from '../../permissions.js';
import { isLeadRestorable } from '../../trash.js';
import { saveActivity } from '../activities.js';
import { applyFieldValues, getFieldUpdatedAt } from '../fieldConflicts.js';
import { OutboxItemError } from '../OutboxItemError.js';
import { requireRecord } from './leadAccess.js';

function requireDeletableLead(workingSet, leadId, actor) {
  const lead = requireRecord(workingSet, 'lead', leadId);
  if (!canDeleteLead(actor, lead)) {
    throw new OutboxItemError('forbidden', `the user may not delete or restore lead ${leadId}`);
  }
  return lead;
}

/** An upload after a database restore must not undo a later deletion or restoration. */
function isOutdatedUpload(lead, item) {
  return item.usesServerTime && item.updatedAt < getFieldUpdatedAt(lead, 'deleted');
}

/** Keeps the time of an item that changes nothing else, for isOutdatedUpload. */
function confirmTrashState(workingSet, lead, item) {
  workingSet.saveRecord('lead', applyFieldValues(lead, { deleted: lead.deleted }, item.updatedAt));
  return 'ok';
}

export function deleteLead(workingSet, item, context) {
  const lead = requireDeletableLead(workingSet, item.recordId, context.actor);
  if (lead.deleted || isOutdatedUpload(lead, item)) {
    return confirmTrashState(workingSet, lead, item);
  }
  // The retention period starts on arrival, so that colleagues have all of it to restore the lead.
  const deletion = { deleted: true, deletedAt: context.now };
  workingSet.saveRecord('lead', applyFieldValues(lead, deletion, item.updatedAt));
  for (const followUp of workingSet.listLeadChildren('followUp', lead.id)) {
    if (followUp.state === 'scheduled') {
      const cancelledFollowUp = applyFieldValues(followUp, { state: 'cancelled' }, item.updatedAt);
      workingSet.saveRecord('followUp', cancelledFollowUp);
    }
  }
  saveActivity(workingSet, item, context, { leadId: lead.id, kind: 'deleted' });
  return 'ok';
}

export function restoreLead(workingSet, item, context) {
  const lead = requireDeletableLead(workingSet, item.recordId, context.actor);
  if (!lead.deleted || isOutdatedUpload(lead, item)) {
    return confirmTrashState(workingSet, lead, item);
  }
  if (!isLeadRestorable(lead, context.now)) {
    throw new OutboxItemError('lead_not_restorable', `lead ${lead.id} is merged or has expired`);
  }
  const restoration = { deleted: false, deletedAt: null };
  workingSet.saveRecord('lead', applyFieldValues(lead, restoration, item.updatedAt));
  saveActivity(workingSet, item, context, { leadId: lead.id, kind: 'restored' });
  return 'ok';
}

import { canViewLead } from '../../permissions.js';
import { saveActivity } from '../activities.js';
import { saveLeadRemoval } from './leadAccess.js';
import { findMembership, isActiveMember } from './leadReferences.js';

/** On an unassigned lead, a follow-up stays with whoever scheduled it, if they still see the lead. */
export function chooseFollowUpOwner(workingSet, { lead, scheduledBy }, context) {
  if (lead.assigneeId) {
    return lead.assigneeId;
  }
  const canSchedulerViewLead =
    isActiveMember(workingSet, scheduledBy) &&
    canViewLead(findMembership(workingSet, scheduledBy), lead);
  return canSchedulerViewLead ? scheduledBy : context.actor.userId;
}

/** Returns followUp as a child of lead. An open follow-up passes to the person responsible. */
export function moveFollowUp(workingSet, { followUp, lead }, context) {
  if (followUp.state !== 'scheduled') {
    return { ...followUp, leadId: lead.id };
  }
  const ownerId = chooseFollowUpOwner(
    workingSet,
    { lead, scheduledBy: followUp.scheduledBy ?? followUp.ownerId },
    context,
  );
  return { ...followUp, leadId: lead.id, ownerId, scheduledBy: null };
}

/** Saves the Activity and queues the alert for the assignment of lead to lead.assigneeId. */
export function announceAssignment(workingSet, item, context, { lead, previousAssigneeId }) {
  saveActivity(workingSet, item, context, {
    leadId: lead.id,
    kind: 'assigned',
    detail: { from: previousAssigneeId, to: lead.assigneeId },
  });
  if (lead.assigneeId && lead.assigneeId !== context.actor.userId) {
    workingSet.alerts.push({
      kind: 'lead_assigned',
      userId: lead.assigneeId,
      leadId: lead.id,
      bulk: item.bulk,
    });
  }
}

/** Applies the consequences of a changed assigneeId on an existing lead. */
export function reassignLead(workingSet, item, context, { lead, previousAssigneeId }) {
  announceAssignment(workingSet, item, context, { lead, previousAssigneeId });
  workingSet.reassignedLeadIds.add(lead.id);
  if (previousAssigneeId && previousAssigneeId !== lead.createdBy) {
    saveLeadRemoval(workingSet, context, { leadId: lead.id, userId: previousAssigneeId });
  }
  for (const followUp of workingSet.listLeadChildren('followUp', lead.id)) {
    if (followUp.state === 'scheduled') {
      workingSet.saveRecord('followUp', moveFollowUp(workingSet, { followUp, lead }, context));
    }
  }
}

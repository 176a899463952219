// An actor is `{ userId, role }`, so a membership record is also an actor.

/** Owners and managers see every lead, assign, merge, and edit the organization's settings. */
export function canManageOrganization(actor) {
  return actor.role === 'owner' || actor.role === 'manager';
}

export function canViewLead(actor, lead) {
  return (
    canManageOrganization(actor) ||
    lead.assigneeId === actor.userId ||
    lead.createdBy === actor.userId
  );
}

/** Whoever may delete a lead may also restore it. */
export function canDeleteLead(actor, lead) {
  return canManageOrganization(actor) || lead.createdBy === actor.userId;
}

/** Whether actor may change the role of membership, deactivate it or reactivate it. */
export function canChangeMember(actor, membership) {
  if (actor.userId === membership.userId) {
    return false;
  }
  return actor.role === 'owner' || (actor.role === 'manager' && membership.role === 'agent');
}

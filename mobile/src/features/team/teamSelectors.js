import { createSelector } from '@reduxjs/toolkit';
import { sortByText } from '../../formatting/text.js';
import { selectLeads } from '../leads/leadSelectors.js';
import { selectMembersByUserId } from '../organizations/organizationSelectors.js';

export const selectLeadCountsByAssigneeId = createSelector([state => selectLeads(state)], leads => {
  const leadCounts = new Map();
  for (const { assigneeId } of leads) {
    leadCounts.set(assigneeId, (leadCounts.get(assigneeId) ?? 0) + 1);
  }
  return leadCounts;
});

const selectMembersWithoutAccess = createSelector([selectMembersByUserId], membersByUserId =>
  sortByText(
    Array.from(membersByUserId.values()).filter(member => !member.active || member.departed),
    'displayName',
  ),
);

/** Deactivated and departed members who still have leads. */
export const selectMembersToReassign = createSelector(
  [selectMembersWithoutAccess, state => selectLeads(state)],
  (members, leads) =>
    members.filter(member => leads.some(lead => lead.assigneeId === member.userId)),
);

/** Deactivated members, and departed ones for as long as they have leads. */
export const selectInactiveMembers = createSelector(
  [selectMembersWithoutAccess, selectMembersToReassign],
  (members, membersToReassign) =>
    members.filter(member => !member.departed || membersToReassign.includes(member)),
);

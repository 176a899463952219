import { ROLES } from '@leadlark/domain/constants';
import { createSelector } from '@reduxjs/toolkit';
import { sortByText } from '../../formatting/text.js';
import { selectLeads } from '../leads/leadSelectors.js';
import {
  selectActiveMembers,
  selectMembersByUserId,
} from '../organizations/organizationSelectors.js';

/** The owner, then managers, then agents, each by name. */
export const selectActiveMembersByRole = createSelector([selectActiveMembers], members =>
  ROLES.flatMap(role => members.filter(member => member.role === role)),
);

export const selectAssignedLeads = createSelector(
  [state => selectLeads(state), (state, userId) => userId],
  (leads, userId) => leads.filter(lead => lead.assigneeId === userId),
);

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

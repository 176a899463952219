// A device holds only the leads that its user can see, so an agent's figures need no further filter.
import { isFollowUpOverdue } from '@leadlark/domain/followUps';
import { rankMembers } from '@leadlark/domain/reports/memberMetrics';
import { buildReport } from '@leadlark/domain/reports/report';
import { createSelector, createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { sortByText } from '../../formatting/text.js';
import { selectCurrentMember } from '../../sync/recordSelectors.js';
import { selectFollowUpsById } from '../follow-ups/followUpSelectors.js';
import { selectLeads, selectLeadsById } from '../leads/leadSelectors.js';
import { getMemberName } from '../organizations/memberNames.js';
import {
  selectCanManage,
  selectMembersByUserId,
  selectOrganization,
} from '../organizations/organizationSelectors.js';

/** Keeps only the latest result. createSelector would keep one for each value of now. */
const createTimedSelector = createSelectorCreator(lruMemoize);

/** Omits the follow-ups of deleted leads. */
const selectFollowUps = createSelector(
  [state => selectFollowUpsById(state), state => selectLeadsById(state)],
  (followUpsById, leadsById) =>
    Array.from(followUpsById.values()).filter(
      followUp => leadsById.get(followUp.leadId)?.deleted === false,
    ),
);

/** Takes (state, now). Unlike the Calendar's list, it covers every owner. */
export const selectAllOverdueFollowUps = createTimedSelector(
  [state => selectFollowUps(state), (state, now) => now],
  (followUps, now) => followUps.filter(followUp => isFollowUpOverdue(followUp, now)),
);

/** Takes (state, { period, now }). */
export const selectReport = createTimedSelector(
  [
    state => selectLeads(state),
    state => selectFollowUps(state),
    (state, { period }) => period,
    (state, { now }) => now,
  ],
  (leads, followUps, period, now) => buildReport({ leads, followUps }, period, now),
);

/**
 * Takes (state, { summary, activities, now }), where activities are those of the summary's period.
 * Returns the rows of rankMembers, each with a name.
 */
export const selectMemberRanking = createTimedSelector(
  [
    state => selectMembersByUserId(state),
    state => selectLeadsById(state),
    state => selectFollowUps(state),
    (state, { now }) => selectAllOverdueFollowUps(state, now),
    (state, { summary }) => summary,
    (state, { activities }) => activities,
  ],
  (membersByUserId, leadsById, followUps, overdueFollowUps, summary, activities) => {
    const members = sortByText(Array.from(membersByUserId.values()), 'displayName');
    const records = { members, leadsById, followUps, overdueFollowUps, activities };
    return rankMembers(records, summary).map(row => ({
      ...row,
      name: getMemberName(membersByUserId, row.member.userId),
    }));
  },
);

/** The title says whose leads an agent's report covers, since its readers cannot tell otherwise. */
export const selectReportContext = createSelector(
  [selectOrganization, selectCurrentMember, selectCanManage],
  ({ name, currency }, { displayName }, canManage) => ({
    title: canManage ? name : `${name}, ${displayName}'s leads`,
    currency,
  }),
);

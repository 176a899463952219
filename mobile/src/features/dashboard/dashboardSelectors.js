import { buildBoardColumns } from '@leadlark/domain/boardColumns';
import { LEAD_STATUSES } from '@leadlark/domain/constants';
import { isLeadOpen } from '@leadlark/domain/leadStatus';
import { groupByOwner } from '@leadlark/domain/reports/followUpMetrics';
import { summarizeConversion } from '@leadlark/domain/reports/leadMetrics';
import { getPreviousPeriod } from '@leadlark/domain/reports/periods';
import { createSelector } from '@reduxjs/toolkit';
import { selectLeads } from '../leads/leadSelectors.js';
import { selectAllOverdueFollowUps } from '../reports/reportSelectors.js';

/** The part of a report that the dashboard shows, which takes a fraction of buildReport's time. */
const selectConversionReport = createSelector(
  [state => selectLeads(state), (state, period) => period],
  (leads, period) => ({
    summary: summarizeConversion(leads, period),
    previousSummary: summarizeConversion(leads, getPreviousPeriod(period)),
    isInProgress: true,
  }),
);

const selectPipeline = createSelector([state => selectLeads(state)], leads => ({
  leadCount: leads.length,
  stages: buildBoardColumns(leads, LEAD_STATUSES),
  uncontactedLeads: leads.filter(lead => lead.status === 'new' && lead.firstContactAt === null),
  unassignedLeads: leads.filter(lead => lead.assigneeId === null && isLeadOpen(lead)),
}));

/** Takes (state, { period, now }), where period contains now. */
export const selectDashboard = createSelector(
  [
    (state, { period }) => selectConversionReport(state, period),
    state => selectPipeline(state),
    (state, { now }) => selectAllOverdueFollowUps(state, now),
  ],
  (report, pipeline, overdueFollowUps) => ({
    report,
    pipeline,
    overdueFollowUps,
    overdueGroups: groupByOwner(overdueFollowUps),
  }),
);

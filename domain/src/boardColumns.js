import { LEAD_STATUSES } from './constants.js';
import { groupRecords } from './grouping.js';
import { sumLeadValues } from './reports/leadMetrics.js';

/**
 * Returns `{ status, leads, totalValue }` for each of statuses, in pipeline order. As in a filter, an
 * empty statuses means all of them. Each column keeps the order of leads.
 */
export function buildBoardColumns(leads, statuses) {
  const leadsByStatus = groupRecords(leads, lead => lead.status);
  return LEAD_STATUSES.filter(status => statuses.length === 0 || statuses.includes(status)).map(
    status => {
      const columnLeads = leadsByStatus.get(status) ?? [];
      return { status, leads: columnLeads, totalValue: sumLeadValues(columnLeads) };
    },
  );
}

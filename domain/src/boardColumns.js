import { LEAD_STATUSES } from './constants.js';

/**
 * Returns `{ status, leads, totalValue }` for each of statuses, in pipeline order. As in a filter, an
 * empty statuses means all of them. Each column keeps the order of leads.
 */
export function buildBoardColumns(leads, statuses) {
  const columnsByStatus = Object.fromEntries(
    LEAD_STATUSES.map(status => [status, { status, leads: [], totalValue: 0 }]),
  );
  leads.forEach(lead => {
    const column = columnsByStatus[lead.status];
    column.leads.push(lead);
    column.totalValue += Number(lead.value ?? 0);
  });
  return Object.values(columnsByStatus).filter(
    ({ status }) => statuses.length === 0 || statuses.includes(status),
  );
}

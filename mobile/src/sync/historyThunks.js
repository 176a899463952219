import { selectOrgId, selectPendingChanges } from './recordSelectors.js';

function sortNewestFirst(rows) {
  return rows.sort((first, second) => Number(second.at > first.at) - Number(second.at < first.at));
}

/** Adds the pending rows that match isIncluded, unless a pull has already brought their effect. */
function addPendingRows(stored, pendingChanges, isIncluded) {
  const messageIds = new Set(stored.messages.map(message => message.id));
  const itemIds = new Set(stored.activities.map(activity => activity.outboxItemId));
  const pendingMessages = Array.from(pendingChanges.message.values()).filter(
    message => isIncluded(message) && !messageIds.has(message.id),
  );
  const pendingActivities = Array.from(pendingChanges.activity.values()).filter(
    activity => isIncluded(activity) && !itemIds.has(activity.outboxItemId),
  );
  return {
    messages: sortNewestFirst(stored.messages.concat(pendingMessages).reverse()),
    activities: sortNewestFirst(stored.activities.concat(pendingActivities).reverse()),
  };
}

/** Until the server has applied a merge, the history is still stored under the merged lead. */
function listLeadIdsWithPendingMerges(leadId, pendingChanges) {
  const mergedLeadIds = Array.from(pendingChanges.lead.values())
    .filter(lead => lead.mergedIntoId === leadId)
    .flatMap(lead => listLeadIdsWithPendingMerges(lead.id, pendingChanges));
  return [leadId, ...mergedLeadIds];
}

/** Resolves to the lead's `{ messages, activities }`, newest first, including pending ones. */
export function loadLeadHistory(leadId, orgId) {
  return async (dispatch, getState, { replicas }) => {
    const pendingChanges = selectPendingChanges(getState(), orgId);
    const { history } = replicas.get(selectOrgId(getState(), orgId));
    const stored = await history.readByLeadIds(
      listLeadIdsWithPendingMerges(leadId, pendingChanges),
    );
    return addPendingRows(stored, pendingChanges, row => row.leadId === leadId);
  };
}

/** Like loadLeadHistory, for every lead from the timestamp start up to, but not including, end. */
export function loadPeriodHistory({ start, end }, orgId) {
  return async (dispatch, getState, { replicas }) => {
    const pendingChanges = selectPendingChanges(getState(), orgId);
    const { history } = replicas.get(selectOrgId(getState(), orgId));
    const stored = await history.readByPeriod({ start, end });
    return addPendingRows(stored, pendingChanges, row => row.at >= start && row.at < end);
  };
}

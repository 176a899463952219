import { createSelector } from '@reduxjs/toolkit';
import { selectLeads } from './leadSelectors.js';

/** Returns a selector of a Map from each id that listIds(lead) gives to its number of leads. */
function createLeadCountSelector(listIds) {
  return createSelector([state => selectLeads(state)], leads => {
    const leadCounts = new Map();
    for (const id of leads.flatMap(listIds)) {
      leadCounts.set(id, (leadCounts.get(id) ?? 0) + 1);
    }
    return leadCounts;
  });
}

export const selectLeadCountsByAssigneeId = createLeadCountSelector(lead => [lead.assigneeId]);
export const selectLeadCountsByCategoryId = createLeadCountSelector(lead => [lead.categoryId]);
export const selectLeadCountsByTagId = createLeadCountSelector(lead => lead.tagIds);

import { createLeadSorter } from '@leadlark/domain/leadSort';
import { createSelector } from '@reduxjs/toolkit';
import {
  selectFilteredLeads,
  selectHasActiveFilter,
  selectLeadSubset,
} from '../lead-list/leadListSelectors.js';
import { selectLeads } from '../leads/leadSelectors.js';

const sortLeads = createLeadSorter();

const selectNewestLeads = createSelector([state => selectLeads(state)], leads =>
  sortLeads(leads, 'created'),
);

/**
 * Takes (state, { leadIds?, now }) and returns the available `{ value, label, leads }`. The first one is
 * the default.
 */
export const selectExportScopes = createSelector(
  [
    (state, { leadIds }) => (leadIds ? selectLeadSubset(state, leadIds) : null),
    state => selectNewestLeads(state),
    (state, { now }) => (selectHasActiveFilter(state) ? selectFilteredLeads(state, now) : null),
  ],
  (selectedLeads, allLeads, filteredLeads) =>
    [
      { value: 'selected', label: 'Selected leads', leads: selectedLeads },
      { value: 'all', label: 'All leads', leads: allLeads },
      { value: 'filtered', label: 'Filtered leads', leads: filteredLeads },
    ].filter(scope => scope.leads !== null),
);

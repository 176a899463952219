// The list is sorted, then filtered, then searched, so a keystroke repeats only the last step.
import { filterLeads, isLeadFilterEmpty, resolveLeadFilter } from '@leadlark/domain/leadFilter';
import { buildSearchEntry, searchLeads } from '@leadlark/domain/leadSearch';
import { createLeadSorter } from '@leadlark/domain/leadSort';
import { createSelector, createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { selectRecords } from '../../sync/recordSelectors.js';
import { selectNextFollowUpsByLeadId } from '../follow-ups/followUpSelectors.js';
import { selectLeads, selectLeadsById } from '../leads/leadSelectors.js';
import {
  selectMembersByUserId,
  selectOrganization,
  selectTags,
} from '../organizations/organizationSelectors.js';

/** Keeps only the latest result. createSelector would keep an array for each query ever typed. */
const createListSelector = createSelectorCreator(lruMemoize);

/** Records are immutable, so a changed lead is a new key. */
const searchEntriesByLead = new WeakMap();

function getSearchEntry(lead) {
  let entry = searchEntriesByLead.get(lead);
  if (!entry) {
    entry = buildSearchEntry(lead);
    searchEntriesByLead.set(lead, entry);
  }
  return entry;
}

export function selectQuery(state) {
  return state.leadList.query;
}

export function selectSort(state) {
  return state.leadList.sort;
}

export function selectIsBoardLayout(state) {
  return state.leadList.layout === 'board';
}

/** The records that resolveLeadFilter needs. */
export const selectFilterReferences = createSelector(
  [
    state => selectRecords(state).tag,
    state => selectRecords(state).category,
    selectMembersByUserId,
  ],
  (tagsById, categoriesById, membersByUserId) => ({ tagsById, categoriesById, membersByUserId }),
);

export const selectFilter = createSelector(
  [state => state.leadList.filter, selectFilterReferences],
  resolveLeadFilter,
);

/** Whether the search or a filter chip narrows the list. */
export function selectHasActiveFilter(state) {
  return selectQuery(state).trim() !== '' || !isLeadFilterEmpty(selectFilter(state));
}

const selectSortedLeads = createListSelector(
  [state => selectLeads(state), selectSort, state => selectNextFollowUpsByLeadId(state)],
  createLeadSorter(),
);

/** Only the condition `overdue` depends on the time, so other filters ignore a clock tick. */
function selectFilterTime(state, now) {
  return selectFilter(state).conditions.includes('overdue') ? now : null;
}

const selectSearchEntries = createListSelector(
  [selectSortedLeads, selectFilter, state => selectNextFollowUpsByLeadId(state), selectFilterTime],
  (leads, filter, nextFollowUpsByLeadId, now) =>
    filterLeads(leads, filter, { nextFollowUpsByLeadId, now }).map(getSearchEntry),
);

/** Takes (state, now) and returns the leads that the Leads tab shows, in its order. */
export const selectFilteredLeads = createListSelector(
  [selectSearchEntries, selectQuery, selectTags, state => selectOrganization(state).defaultCountry],
  (entries, query, tags, defaultCountry) => searchLeads(entries, query, { tags, defaultCountry }),
);

/** Takes (state, leadIds) and omits the leads that have been deleted or have left the scope. */
export const selectLeadSubset = createSelector(
  [state => selectLeadsById(state), (state, leadIds) => leadIds],
  (leadsById, leadIds) =>
    leadIds.map(id => leadsById.get(id)).filter(lead => lead && !lead.deleted),
);

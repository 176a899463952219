import { areLeadFiltersEqual, filterLeads, resolveLeadFilter } from '@leadlark/domain/leadFilter';
import { createSelector } from '@reduxjs/toolkit';
import { selectNextFollowUpsByLeadId } from '../follow-ups/followUpSelectors.js';
import {
  selectFilter,
  selectFilterReferences,
  selectSort,
} from '../lead-list/leadListSelectors.js';
import { selectLeads } from '../leads/leadSelectors.js';
import { selectCanManageTeam, selectSavedViews } from '../organizations/organizationSelectors.js';
import { BUILT_IN_VIEWS } from './builtInViews.js';

export const selectBuiltInViews = createSelector([selectCanManageTeam], canManageTeam =>
  BUILT_IN_VIEWS.filter(view => canManageTeam || !view.isTeamView),
);

function findAppliedView(views, state) {
  return views.find(view => view.id === state.leadList.viewId);
}

function selectIsViewCurrent(state, view) {
  const viewFilter = resolveLeadFilter(view.filter, selectFilterReferences(state));
  return view.sort === selectSort(state) && areLeadFiltersEqual(viewFilter, selectFilter(state));
}

/** Returns the view that was applied last, or null if the filter or sort has changed since. */
export function selectActiveView(state) {
  const view = findAppliedView([...selectSavedViews(state), ...BUILT_IN_VIEWS], state);
  return view && selectIsViewCurrent(state, view) ? view : null;
}

/** Returns the user's own view that was applied last, only if the filter or sort has changed since. */
export function selectModifiedView(state) {
  const view = findAppliedView(selectSavedViews(state), state);
  return view && !selectIsViewCurrent(state, view) ? view : null;
}

/** Takes (state, view, now). */
export const selectViewLeadCount = createSelector(
  [
    state => selectLeads(state),
    state => selectNextFollowUpsByLeadId(state),
    state => selectFilterReferences(state),
    (state, view) => view.filter,
    (state, view, now) => now,
  ],
  (leads, nextFollowUpsByLeadId, references, filter, now) =>
    filterLeads(leads, resolveLeadFilter(filter, references), { nextFollowUpsByLeadId, now })
      .length,
);

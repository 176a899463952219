import { sortByDueAt } from '@leadlark/domain/calendar';
import { isFollowUpOverdue } from '@leadlark/domain/followUps';
import { buildSearchEntry, searchLeads } from '@leadlark/domain/leadSearch';
import { listSuggestions } from '@leadlark/domain/suggestions';
import { compareTimestamps } from '@leadlark/domain/timestamps';
import { createSelector, createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { selectLocalValue } from '../../sync/localValues.js';
import { selectCurrentMember } from '../../sync/recordSelectors.js';
import { selectFollowUpsById } from '../follow-ups/followUpSelectors.js';
import { selectLeads, selectLeadsById } from '../leads/leadSelectors.js';
import {
  selectCanManageTeam,
  selectOrganization,
  selectTags,
} from '../organizations/organizationSelectors.js';

export const SCOPE_KEY = 'calendar/scope';
export const VIEW_KEY = 'calendar/view';
export const DISMISSALS_KEY = 'calendar/dismissals';

const NO_DISMISSALS = [];

/** The default cache would keep one result for each minute that `now` has been. */
const createLastResultSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

/** `mine` or `team`. A stored `team` stops applying when the user loses the role for it. */
export function selectCalendarScope(state) {
  return (selectCanManageTeam(state) && selectLocalValue(state, SCOPE_KEY)) || 'mine';
}

/** `month` or `week`. */
export function selectCalendarView(state) {
  return selectLocalValue(state, VIEW_KEY) ?? 'month';
}

export function selectDismissals(state) {
  return selectLocalValue(state, DISMISSALS_KEY) ?? NO_DISMISSALS;
}

function selectUserId(state) {
  return selectCurrentMember(state).userId;
}

const selectFollowUps = createSelector([state => selectFollowUpsById(state)], followUpsById =>
  Array.from(followUpsById.values()),
);

/** The open and done follow-ups of the current scope. */
export const selectCalendarFollowUps = createSelector(
  [selectFollowUps, state => selectLeadsById(state), selectCalendarScope, selectUserId],
  (followUps, leadsById, scope, userId) =>
    followUps.filter(
      followUp =>
        followUp.state !== 'cancelled' &&
        (scope === 'team' || followUp.ownerId === userId) &&
        // During a pull, a follow-up can arrive one page before its lead.
        leadsById.get(followUp.leadId)?.deleted === false,
    ),
);

/** The most recently due comes first. */
export const selectOverdueFollowUps = createLastResultSelector(
  [state => selectCalendarFollowUps(state), (state, now) => now],
  (followUps, now) =>
    sortByDueAt(followUps.filter(followUp => isFollowUpOverdue(followUp, now))).reverse(),
);

export const selectSuggestions = createLastResultSelector(
  [
    state => selectLeads(state),
    state => selectFollowUps(state),
    selectDismissals,
    selectUserId,
    (state, now) => now,
  ],
  (leads, followUps, dismissals, userId, now) =>
    listSuggestions({ leads, followUps, dismissals, userId, now }),
);

const selectRecentSearchEntries = createLastResultSelector([state => selectLeads(state)], leads =>
  [...leads]
    .sort((first, second) => compareTimestamps(second.updatedAt, first.updatedAt))
    .map(buildSearchEntry),
);

/** Takes (state, query). The most recently changed lead comes first. */
export const selectMatchingLeads = createLastResultSelector(
  [
    selectRecentSearchEntries,
    (state, query) => query,
    state => selectTags(state),
    state => selectOrganization(state).defaultCountry,
  ],
  (entries, query, tags, defaultCountry) => searchLeads(entries, query, { tags, defaultCountry }),
);

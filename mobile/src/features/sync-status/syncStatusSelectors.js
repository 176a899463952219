import { createSelector } from '@reduxjs/toolkit';
import { hasEntryFailed } from '../../sync/outboxEntries.js';
import { selectOutboxEntries, selectRecords } from '../../sync/recordSelectors.js';
import { getItemLeadId, selectRecoveredRecords } from '../../sync/syncSelectors.js';
import { buildSyncStatusRows } from './syncStatusRows.js';

/** The active organization's "not synced" entries; with leadId, only those that concern that lead. */
export const selectFailedEntries = createSelector(
  [
    state => selectOutboxEntries(state),
    state => selectRecords(state).followUp,
    (state, leadId) => leadId,
  ],
  (entries, followUpsById, leadId) =>
    entries
      .filter(hasEntryFailed)
      .filter(({ item }) => !leadId || getItemLeadId(item, followUpsById) === leadId),
);

/** Whether any of the user's organizations has changes that wait for a decision. */
export function selectNeedsSyncReview(state) {
  return state.session.organizations.some(
    ({ id }) =>
      selectOutboxEntries(state, id).some(hasEntryFailed) ||
      selectRecoveredRecords(state, id).length > 0,
  );
}

export const selectSyncStatusRows = createSelector(
  [(state, orgId) => orgId, selectOutboxEntries, selectRecoveredRecords],
  buildSyncStatusRows,
);

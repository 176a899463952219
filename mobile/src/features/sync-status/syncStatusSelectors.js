import { createSelector } from '@reduxjs/toolkit';
import { hasEntryFailed } from '../../sync/outboxEntries.js';
import { selectOutboxEntries, selectRecords } from '../../sync/recordSelectors.js';
import { getItemLeadId } from '../../sync/syncSelectors.js';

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

import { createSelector } from '@reduxjs/toolkit';
import { hasEntryFailed } from './outboxEntries.js';
import {
  selectOrgId,
  selectOutboxEntries,
  selectRecords,
  selectReplicaContents,
} from './recordSelectors.js';
import { INITIAL_SYNC_STATUS } from './replicasSlice.js';

export function selectSyncStatus(state, orgId) {
  return state.replicas[selectOrgId(state, orgId)]?.syncStatus ?? INITIAL_SYNC_STATUS;
}

export function selectHasCompletedFirstSync(state, orgId) {
  return selectReplicaContents(state, orgId).hasCompletedFullPull;
}

export function selectIsOffline(state) {
  return !state.device.isOnline || selectSyncStatus(state).errorCode === 'network_error';
}

export function selectIsSyncFailing(state) {
  return selectIsOffline(state) || selectSyncStatus(state).errorCode !== null;
}

/** Changes whenever the stored messages or activities may have changed. */
export function selectHistoryVersion(state) {
  return state.replicas[selectOrgId(state)]?.historyVersion;
}

/** The records that a database restore has lost, as `{ id, entity, record }`. */
export const selectRecoveredRecords = createSelector(
  [(state, orgId) => selectReplicaContents(state, orgId).recoveredRecords],
  recoveredRecords => Array.from(recoveredRecords.values()).filter(entry => entry.isConfirmed),
);

/** Counts the changes of one organization that exist only on this device. */
export function selectUnsyncedCount(state, orgId) {
  return selectOutboxEntries(state, orgId).length + selectRecoveredRecords(state, orgId).length;
}

export function selectTotalUnsyncedCount(state) {
  return Object.keys(state.replicas).reduce(
    (count, orgId) => count + selectUnsyncedCount(state, orgId),
    0,
  );
}

/** Returns the id of the lead that item concerns, or undefined. */
export function getItemLeadId({ entity, payload }, followUpsById) {
  return entity === 'lead' ? payload.id : (payload.leadId ?? followUpsById.get(payload.id)?.leadId);
}

/** Maps the id of each record with unsynced changes, and of its lead, to `pending` or `failed`. */
export const selectSyncMarks = createSelector(
  [state => selectOutboxEntries(state), state => selectRecords(state).followUp],
  (entries, followUpsById) => {
    const marksById = new Map();
    for (const entry of entries) {
      const { payload } = entry.item;
      for (const id of [payload.id, getItemLeadId(entry.item, followUpsById) ?? payload.id]) {
        if (marksById.get(id) !== 'failed') {
          marksById.set(id, hasEntryFailed(entry) ? 'failed' : 'pending');
        }
      }
    }
    return marksById;
  },
);

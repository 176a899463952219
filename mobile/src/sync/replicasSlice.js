import { createSlice } from '@reduxjs/toolkit';

export const INITIAL_SYNC_STATUS = {
  isSyncing: false,
  pulledRowCount: 0,
  lastSyncedAt: null,
  errorCode: null,
};

/** State by organization id: `{ contents, historyVersion, syncStatus }`. */
const replicasSlice = createSlice({
  name: 'replicas',
  initialState: {},
  reducers: {
    replicaChanged(state, { payload: { orgId, contents, hasHistoryChanged } }) {
      state[orgId] ??= { historyVersion: 0, syncStatus: INITIAL_SYNC_STATUS };
      state[orgId].contents = contents;
      if (hasHistoryChanged) {
        state[orgId].historyVersion += 1;
      }
    },
    syncStatusChanged(state, { payload: { orgId, ...syncStatus } }) {
      if (state[orgId]) {
        Object.assign(state[orgId].syncStatus, syncStatus);
      }
    },
    replicaClosed(state, { payload: orgId }) {
      delete state[orgId];
    },
  },
});

export const { syncStatusChanged, replicaClosed } = replicasSlice.actions;
export const replicasReducer = replicasSlice.reducer;

/** Copies what replica has persisted into the store. Storage always changes before the store. */
export function publishReplica(replica, { hasHistoryChanged = false } = {}) {
  return dispatch => {
    if (replica.signal.aborted) {
      return;
    }
    // Immer does not descend into a frozen object, so a dispatch does not visit every record.
    const contents = Object.freeze({
      records: replica.cache.getRecords(),
      hasCompletedFullPull: replica.cache.getCheckpoint().hasCompletedFullPull,
      outbox: replica.outbox.getSnapshot(),
      localValues: replica.localValues.getSnapshot(),
      recoveredRecords: replica.recoveredRecords.getSnapshot(),
    });
    dispatch(
      replicasSlice.actions.replicaChanged({ orgId: replica.orgId, contents, hasHistoryChanged }),
    );
  };
}

import { calculateBackoffDelay } from './backoff.js';
import { publishReplica, syncStatusChanged } from './replicasSlice.js';
import { syncReplica } from './syncReplica.js';

/** Covers a blocked socket, and the organizations that are not open on screen. */
const POLL_INTERVAL_MS = 120_000;

/**
 * Decides when replica syncs: on request, after a failure with backoff, and periodically. At most one
 * sync runs at a time. onError(error) is called after each failure.
 */
export function createSyncScheduler({ apiClient, dispatch, getState, onError }, replica) {
  const { orgId, signal } = replica;
  let currentRun = null;
  let isRequested = false;
  let failureCount = 0;
  let timer = null;
  signal.addEventListener('abort', () => clearTimeout(timer));

  function canSync() {
    return !signal.aborted && getState().device.isOnline;
  }

  function finishSync(syncStatus, nextSyncDelay) {
    dispatch(publishReplica(replica));
    dispatch(syncStatusChanged({ orgId, isSyncing: false, ...syncStatus }));
    if (!signal.aborted) {
      timer = setTimeout(requestSync, nextSyncDelay);
    }
  }

  async function syncOnce() {
    clearTimeout(timer);
    dispatch(syncStatusChanged({ orgId, isSyncing: true, pulledRowCount: 0 }));
    try {
      await syncReplica({ apiClient, dispatch }, replica);
      failureCount = 0;
      finishSync({ errorCode: null, lastSyncedAt: new Date().toISOString() }, POLL_INTERVAL_MS);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      failureCount += 1;
      finishSync(
        { errorCode: error.code ?? 'unexpected_error' },
        calculateBackoffDelay(failureCount),
      );
      await onError(error);
    }
  }

  async function syncWhileRequested() {
    try {
      while (isRequested && canSync()) {
        isRequested = false;
        await syncOnce();
      }
    } finally {
      currentRun = null;
    }
  }

  /** Resolves after a sync that started after this call. The outcome is in the store's syncStatus. */
  async function requestSync() {
    if (canSync()) {
      isRequested = true;
      currentRun ??= syncWhileRequested();
      await currentRun;
    }
  }

  return { requestSync };
}

import { getErrorMessage } from '../../api/errorMessages.js';
import { formatRelativeDateTime } from '../../formatting/dates.js';
import { formatCount } from '../../formatting/text.js';

/** The server does not report a total, so the progress is a count. */
export function describeFirstSyncProgress(pulledRowCount) {
  return pulledRowCount > 0
    ? `${formatCount(pulledRowCount, 'record')} so far. You can start working.`
    : 'You can start working.';
}

export function describeEntryFailure({ lastError }) {
  if (!lastError) {
    return "Couldn't reach the server after several tries.";
  }
  const fieldMessages =
    lastError.code === 'validation_failed' ? Object.values(lastError.details ?? {}) : [];
  return [getErrorMessage(lastError), ...fieldMessages].join(' ');
}

/** Returns `{ tone, label, message }` for the sync state of one organization. */
export function describeSyncState({
  syncStatus,
  isOnline,
  hasCompletedFirstSync,
  unsyncedCount,
  now,
}) {
  const { errorCode, lastSyncedAt, pulledRowCount } = syncStatus;
  if (!isOnline) {
    return {
      tone: 'slate',
      label: 'Offline',
      message: 'Your changes are saved on this phone and sync when you are back online.',
    };
  }
  if (errorCode) {
    return { tone: 'red', label: "Can't sync", message: getErrorMessage({ code: errorCode }) };
  }
  if (!hasCompletedFirstSync) {
    return {
      tone: 'violet',
      label: 'Downloading',
      message: describeFirstSyncProgress(pulledRowCount),
    };
  }
  if (unsyncedCount > 0) {
    return {
      tone: 'amber',
      label: 'Not backed up',
      message: `${formatCount(unsyncedCount, 'change is', 'changes are')} only on this phone.`,
    };
  }
  return {
    tone: 'green',
    label: 'Backed up',
    message: lastSyncedAt
      ? `Last synced: ${formatRelativeDateTime(lastSyncedAt, now)}`
      : 'Checking for updates.',
  };
}

import { formatCount } from '../../formatting/text.js';

/** The server does not report a total, so the progress is a count. */
export function describeFirstSyncProgress(pulledRowCount) {
  return pulledRowCount > 0
    ? `${formatCount(pulledRowCount, 'record')} so far. You can start working.`
    : 'You can start working.';
}

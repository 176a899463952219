import { hasEntryFailed } from '../../sync/outboxEntries.js';

/** A section is a header row that holds all its changes, followed by one row per change. */
function buildSectionRows(orgId, changes, { headerType, changeType }) {
  if (changes.length === 0) {
    return [];
  }
  const changeRows = changes.map(change => ({
    key: `${orgId}/${change.id}`,
    type: changeType,
    orgId,
    change,
  }));
  return [{ key: `${orgId}/${headerType}`, type: headerType, orgId, changes }, ...changeRows];
}

/** Returns one organization's rows of the Sync status list, with what needs a decision first. */
export function buildSyncStatusRows(orgId, entries, recoveredRecords) {
  const failedEntries = entries.filter(hasEntryFailed);
  const pendingEntries = entries.filter(entry => !hasEntryFailed(entry));
  return [
    { key: orgId, type: 'organization', orgId },
    ...buildSectionRows(orgId, recoveredRecords, {
      headerType: 'recoveredHeader',
      changeType: 'recoveredRecord',
    }),
    ...buildSectionRows(orgId, failedEntries, {
      headerType: 'failedHeader',
      changeType: 'failedEntry',
    }),
    ...buildSectionRows(orgId, pendingEntries, {
      headerType: 'pendingHeader',
      changeType: 'pendingEntry',
    }),
  ];
}

import { isDeepStrictEqual } from 'node:util';
import { describeWrite } from '../simulation/writeLog.js';
import { findRow } from './serverRows.js';

function resolveMergedLeadId(rows, leadId) {
  const targetId = findRow(rows.lead, leadId)?.mergedIntoId;
  return targetId ? resolveMergedLeadId(rows, targetId) : leadId;
}

/** Whether rows, an array per entity, show the value of write. */
export function isWriteStored({ entity, recordId, field, value }, rows) {
  const row = findRow(rows[entity], recordId);
  if (!row) {
    return false;
  }
  if (field === 'leadId' || field === 'mergedIntoId') {
    return resolveMergedLeadId(rows, row.leadId ?? row.id) === resolveMergedLeadId(rows, value);
  }
  if (field === 'deleted' && row.mergedIntoId) {
    return true;
  }
  return isDeepStrictEqual(row[field], value);
}

export function isInConflictActivity({ entity, recordId, field, value }, rows) {
  const normalizeValue = fieldValue =>
    field === 'leadId' ? resolveMergedLeadId(rows, fieldValue) : fieldValue;
  return rows.activity.some(
    ({ kind, leadId, detail }) =>
      kind === 'conflict' &&
      detail.entity === entity &&
      (entity !== 'lead' || leadId === resolveMergedLeadId(rows, recordId)) &&
      isDeepStrictEqual(normalizeValue(detail.overwrittenValues[field]), normalizeValue(value)),
  );
}

/** Whether otherWrite may replace write without a conflict Activity. */
function canReplace(otherWrite, write, { retriedItemIds, restoredAt }) {
  if (otherWrite.recordId !== write.recordId || otherWrite.field !== write.field) {
    return false;
  }
  const isLater = otherWrite.savedAt > write.savedAt;
  const canArriveLater =
    isLater || otherWrite.author !== write.author || retriedItemIds.has(otherWrite.itemId);
  const hasSeenValue = isDeepStrictEqual(otherWrite.previousValue, write.value);
  // Upload brings back the later of two values, but not the conflict between them.
  const canBeUploaded = restoredAt !== null && otherWrite.savedAt < restoredAt;
  return (hasSeenValue && canArriveLater) || (canBeUploaded && isLater);
}

/** Across a restore, a deletion or a merge can supersede a write without a conflict Activity. */
function isSupersededAcrossRestore(write, { writes, restoredAt }, serverRows) {
  if (restoredAt === null) {
    return false;
  }
  const listEarlierWrites = field =>
    writes.filter(otherWrite => otherWrite.field === field && otherWrite.savedAt < restoredAt);
  switch (write.field) {
    case 'state':
      // A later deletion of the lead has cancelled the follow-up.
      return listEarlierWrites('deleted').some(({ savedAt }) => savedAt > write.savedAt);
    case 'leadId':
      // The record is uploaded to the target of a merge that cannot be repeated.
      return listEarlierWrites('mergedIntoId').some(merge => !isWriteStored(merge, serverRows));
    case 'mergedIntoId':
      // A colleague has merged the lead into another one before the upload.
      return Boolean(findRow(serverRows.lead, write.recordId)?.mergedIntoId);
    default:
      return false;
  }
}

function isDiscarded(write, { discardedEntries }) {
  return discardedEntries.some(
    ({ item }) =>
      item.id === write.itemId || (item.usesServerTime && item.payload.id === write.recordId),
  );
}

/** Every saved value is stored, in a conflict Activity, replaced by a user, or visibly rejected. */
export function checkLostWrites(simulation, serverRows) {
  const { writes, unrecoverableWrites } = simulation;
  const isAccountedFor = write =>
    isWriteStored(write, serverRows) ||
    isInConflictActivity(write, serverRows) ||
    writes.some(otherWrite => canReplace(otherWrite, write, simulation)) ||
    isSupersededAcrossRestore(write, simulation, serverRows) ||
    isDiscarded(write, simulation) ||
    unrecoverableWrites.includes(write);
  return writes
    .filter(write => !isAccountedFor(write))
    .map(write => ({ kind: 'lost_write', message: describeWrite(write) }));
}

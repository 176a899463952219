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
  return rows.activity.some(
    ({ kind, leadId, detail }) =>
      kind === 'conflict' &&
      detail.entity === entity &&
      (entity !== 'lead' || leadId === resolveMergedLeadId(rows, recordId)) &&
      isDeepStrictEqual(detail.overwrittenValues[field], value),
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

/** After a restore, a lead's deletion or merge can decide a field of its follow-ups and history. */
function isChangedWithLead(write, { writes, restoredAt }, serverRows) {
  const earlierWrites = writes.filter(({ savedAt }) => restoredAt !== null && savedAt < restoredAt);
  if (write.field === 'state') {
    return earlierWrites.some(
      ({ field, savedAt }) => field === 'deleted' && savedAt > write.savedAt,
    );
  }
  const isUndoneMerge = merge =>
    merge.field === 'mergedIntoId' && !isWriteStored(merge, serverRows);
  return write.field === 'leadId' && earlierWrites.some(isUndoneMerge);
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
    isChangedWithLead(write, simulation, serverRows) ||
    isDiscarded(write, simulation) ||
    unrecoverableWrites.includes(write);
  return writes
    .filter(write => !isAccountedFor(write))
    .map(write => ({ kind: 'lost_write', message: describeWrite(write) }));
}

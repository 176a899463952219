import { areFieldValuesEqual, getFieldUpdatedAt } from '@leadlark/domain/sync/fieldConflicts';
import { listWritableFields } from '@leadlark/domain/sync/validateOutboxItem';

/** Whether record, from before a database restore, may have an edit of field that serverRecord lacks. */
export function isFieldLost(record, serverRecord, field) {
  const updatedAt = getFieldUpdatedAt(record, field);
  const serverUpdatedAt = getFieldUpdatedAt(serverRecord, field);
  const wasEdited = updatedAt > record.createdAt;
  if (areFieldValuesEqual(record[field], serverRecord[field])) {
    // Without the time of an edit back to this value, a colleague's older upload would win.
    return wasEdited && updatedAt > serverUpdatedAt;
  }
  // The server keeps an edit that loses to a later one in a conflict Activity.
  return wasEdited || updatedAt >= serverUpdatedAt;
}

/** Leaves out a follow-up's leadId, which only a merge changes. */
export function listLostFields(entity, record, serverRecord) {
  return listWritableFields(entity).filter(
    field => field !== 'leadId' && isFieldLost(record, serverRecord, field),
  );
}

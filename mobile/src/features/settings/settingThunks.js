import { v4 as createUuid } from 'uuid';
import { saveChanges } from '../../sync/outboxThunks.js';

/** Creates a record of entity, or updates original, which is the record as its form first showed it. */
export function saveSetting(entity, values, original) {
  return saveChanges([{ entity, id: original?.id ?? createUuid(), values, original }]);
}

export function deleteSetting(entity, id) {
  return saveChanges([{ entity, id, op: 'delete' }]);
}

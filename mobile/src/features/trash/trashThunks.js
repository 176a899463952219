import { saveChanges } from '../../sync/outboxThunks.js';

export function restoreLead(id) {
  return saveChanges([{ entity: 'lead', op: 'restore', id }]);
}

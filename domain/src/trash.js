import { TRASH_RETENTION_DAYS } from './limits.js';
import { getElapsedDays } from './timestamps.js';

export function isLeadRestorable(lead, now) {
  return (
    lead.deleted &&
    !lead.erased &&
    lead.mergedIntoId === null &&
    getElapsedDays(lead.deletedAt, now) <= TRASH_RETENTION_DAYS
  );
}

import { subDays } from 'date-fns/subDays';
import { deleteBulkAlertsBefore } from '../repositories/alertRepository.js';
import { deleteExpiredMessages } from '../repositories/inboxRepository.js';
import { deleteItemResultsBefore } from '../repositories/outboxResultRepository.js';
import { mergeRangesBefore } from '../repositories/syncClockRepository.js';

// Three times the lifetime of a refresh token, since an outbox survives an expired login.
const SYNC_LOG_RETENTION_DAYS = 180;

export async function pruneExpiredRows({ pool }, now) {
  const cutoff = subDays(now, SYNC_LOG_RETENTION_DAYS);
  await deleteExpiredMessages(pool, now);
  await deleteBulkAlertsBefore(pool, cutoff);
  await deleteItemResultsBefore(pool, cutoff);
  await mergeRangesBefore(pool, cutoff);
}

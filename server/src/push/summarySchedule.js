import { TZDate } from '@date-fns/tz';
import { applySummaryTime } from '@leadlark/domain/dailySummary';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

function convertToUtc(localDate) {
  return new Date(localDate.getTime()).toISOString();
}

/**
 * Describes the user's local day that contains now: its date, whether its summary time has been
 * reached, its end, and the first summary time after now.
 */
export function getSummarySchedule({ timeZone, summaryTime }, now) {
  const today = startOfDay(new TZDate(now, timeZone));
  const tomorrow = startOfDay(addDays(today, 1));
  const getSummaryAt = day => convertToUtc(applySummaryTime(day, summaryTime));
  const isDue = getSummaryAt(today) <= now;
  return {
    date: format(today, 'yyyy-MM-dd'),
    isDue,
    dayEndsAt: convertToUtc(tomorrow),
    nextSummaryAt: getSummaryAt(isDue ? tomorrow : today),
  };
}

// Each function takes Dates or timestamps and formats them in the device's local time.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** `10:00` */
export function formatTime(date) {
  return format(date, 'HH:mm');
}

/** `Mon 4 Jan`, or `4 Jan 2026` in another year than now. */
export function formatDate(date, now) {
  return format(date, isSameYear(date, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** `Yesterday`, `Today`, `Tomorrow`, or the date. */
export function formatRelativeDay(date, now) {
  return DAY_NAMES_BY_OFFSET.get(differenceInCalendarDays(date, now)) ?? formatDate(date, now);
}

/** `Tomorrow, 10:00` */
export function formatRelativeDateTime(date, now) {
  return `${formatRelativeDay(date, now)}, ${formatTime(date)}`;
}

/** `2027-01-04`: the key of a local day in routes and in the calendar. */
export function formatDayKey(date) {
  return format(date, 'yyyy-MM-dd');
}

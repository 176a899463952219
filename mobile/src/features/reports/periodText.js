import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { subMilliseconds } from 'date-fns/subMilliseconds';

export const DEFAULT_PERIOD_TYPE = 'week';

export const PERIOD_TYPE_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export const CURRENT_PERIOD_NAMES = { day: 'Today', week: 'This week', month: 'This month' };
export const PREVIOUS_PERIOD_NAMES = { day: 'Yesterday', week: 'Last week', month: 'Last month' };

function getLastDay({ end }) {
  return subMilliseconds(end, 1);
}

/** `Wed 8 Apr 2026`, `6–12 Apr 2026`, `30 Mar – 5 Apr 2026` or `April 2026` */
export function formatPeriod(period) {
  if (period.type === 'day') {
    return format(period.start, 'EEE d MMM yyyy');
  }
  if (period.type === 'month') {
    return format(period.start, 'MMMM yyyy');
  }
  const lastDay = getLastDay(period);
  const startPattern = isSameMonth(period.start, lastDay) ? 'd–' : 'd MMM – ';
  return format(period.start, startPattern) + format(lastDay, 'd MMM yyyy');
}

/** Returns `{ axisLabel, label }` for one result of splitPeriod. */
export function describeInterval(interval, periodType) {
  const { start, end } = interval;
  if (periodType === 'day') {
    return {
      axisLabel: `${format(start, 'H')}–${format(end, 'k')}`,
      label: `${format(start, 'HH:mm')}–${format(end, 'kk:mm')}`,
    };
  }
  if (periodType === 'week') {
    return { axisLabel: format(start, 'EEE'), label: format(start, 'EEEE d MMMM') };
  }
  const lastDay = getLastDay(interval);
  const days = isSameDay(start, lastDay) ? [start] : [start, lastDay];
  const axisLabel = days.map(day => format(day, 'd')).join('–');
  return { axisLabel, label: `${axisLabel} ${format(start, 'MMMM')}` };
}

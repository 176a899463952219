// A date range is `{ preset, from, to }`. Only the preset `custom` reads the timestamps from and to.
import { getPeriod, getPreviousPeriod } from '@leadlark/domain/reports/periods';

export const DATE_RANGE_OPTIONS = [
  { value: 'all', label: 'Any time' },
  { value: 'thisWeek', label: 'This week' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'custom', label: 'Choose dates' },
];

export function createDefaultDateRange(now) {
  return { preset: 'all', from: getPeriod('month', now).start, to: now };
}

/** Returns the interval of dateRange, or null for no limit. from and to are inclusive local days. */
export function resolveDateRange({ preset, from, to }, now) {
  switch (preset) {
    case 'thisWeek':
      return getPeriod('week', now);
    case 'thisMonth':
      return getPeriod('month', now);
    case 'lastMonth':
      return getPreviousPeriod(getPeriod('month', now));
    case 'custom':
      return { start: getPeriod('day', from).start, end: getPeriod('day', to).end };
    default:
      return null;
  }
}

import { getPeriod } from '@leadlark/domain/reports/periods';
import { useMemo } from 'react';

/** Returns the same object while date stays in the period, so that selectors can memoize on it. */
export function usePeriod(type, date) {
  const { start, end } = getPeriod(type, date);
  return useMemo(() => ({ type, start, end }), [type, start, end]);
}

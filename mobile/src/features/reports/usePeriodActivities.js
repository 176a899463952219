import { useCallback } from 'react';
import { useFocusedSelector } from '../../hooks/useFocusedSelector.js';
import { selectHistoryRefreshKey } from '../../hooks/useHistory.js';
import { useThunkResult } from '../../hooks/useThunkResult.js';
import { loadPeriodHistory } from '../../sync/historyThunks.js';

/** Returns `{ activities, error, reload }`. activities is newest first, and null until it has loaded. */
export function usePeriodActivities(period) {
  const createThunk = useCallback(() => loadPeriodHistory(period), [period]);
  const refreshKey = useFocusedSelector(selectHistoryRefreshKey);
  const { data, error, reload } = useThunkResult(createThunk, refreshKey);
  return { activities: data?.activities ?? null, error, reload };
}

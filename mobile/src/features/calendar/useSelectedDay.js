import { parseDayKey } from '@leadlark/domain/calendar';
import { useNavigation, useRoute } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useMemo } from 'react';
import { formatDayKey } from '../../formatting/dates.js';

/**
 * Returns [selectedDay, selectDay]. The route parameter `date` holds the selection, so that links and
 * notifications set it too. Without a valid one, the selection is today.
 */
export function useSelectedDay(now) {
  const navigation = useNavigation();
  const dayKey = useRoute().params?.date;
  const todayKey = formatDayKey(now);
  const selectedDay = useMemo(() => parseDayKey(dayKey) ?? parseISO(todayKey), [dayKey, todayKey]);

  // Clearing the parameter makes a selection of today move on at midnight.
  useEffect(() => {
    if (dayKey === todayKey) {
      navigation.setParams({ date: undefined });
    }
  }, [dayKey, navigation, todayKey]);

  const selectDay = useCallback(
    day => navigation.setParams({ date: formatDayKey(day) }),
    [navigation],
  );
  return [selectedDay, selectDay];
}

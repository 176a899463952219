import {
  countFollowUps,
  groupFollowUpsByDay,
  listMonthGridDays,
  listWeekDays,
} from '@leadlark/domain/calendar';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../design-system/components/Card.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { maxFontScales } from '../../../design-system/tokens/typography.js';
import { formatDayKey } from '../../../formatting/dates.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector.js';
import { selectCalendarFollowUps, selectCalendarView } from '../calendarSelectors.js';
import { saveCalendarView } from '../calendarThunks.js';
import { CalendarDay } from './CalendarDay.jsx';
import { CalendarToolbar } from './CalendarToolbar.jsx';
import { MonthGrid } from './MonthGrid.jsx';

/** Maps the key of each day in the month grid of selectedDay to its CalendarDay props. */
function buildDayMarks({ followUps, selectedDay, now }) {
  const days = listMonthGridDays(selectedDay);
  const followUpGroups = groupFollowUpsByDay(followUps, days);
  const entries = days.map((day, index) => [
    formatDayKey(day),
    {
      day,
      counts: countFollowUps(followUpGroups[index], now),
      isSelected: isSameDay(day, selectedDay),
      isToday: isSameDay(day, now),
    },
  ]);
  return Object.fromEntries(entries);
}

/** The month of selectedDay, which the user can collapse to its week. */
export function CalendarCard({ selectedDay, now, onSelectDay }) {
  const dispatchWithToast = useDispatchWithToast();
  const view = useSelector(selectCalendarView);
  const followUps = useFocusedSelector(selectCalendarFollowUps);
  const dayMarks = useMemo(
    () => buildDayMarks({ followUps, selectedDay, now }),
    [followUps, selectedDay, now],
  );
  const weekDays = listWeekDays(selectedDay);

  return (
    <Card padded={false} style={styles.card}>
      <CalendarToolbar
        view={view}
        selectedDay={selectedDay}
        now={now}
        onChangeView={newView => dispatchWithToast(saveCalendarView(newView))}
        onSelectDay={onSelectDay}
      />
      <View aria-hidden style={styles.row}>
        {weekDays.map(day => (
          <ThemedText
            key={day.getDay()}
            variant="caption"
            color="textTertiary"
            align="center"
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.weekday}
          >
            {format(day, 'EEE')}
          </ThemedText>
        ))}
      </View>
      {view === 'month' ? (
        <MonthGrid selectedDay={selectedDay} dayMarks={dayMarks} onSelectDay={onSelectDay} />
      ) : (
        <View style={styles.row}>
          {weekDays.map(day => (
            <CalendarDay
              key={day.getDay()}
              {...dayMarks[formatDayKey(day)]}
              onPress={() => onSelectDay(day)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.xxs },
});

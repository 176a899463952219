import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { formatDayKey } from '../../../formatting/dates.js';
import { CalendarDay } from './CalendarDay.jsx';

const MONDAY_INDEX = 1;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** CalendarCard renders one header for both the month and the week. */
function EmptyHeader() {
  return null;
}

/** The library's own day is 32 points high, which is less than a touch target. */
function GridDay({ date, marking, state, onPress }) {
  return (
    <CalendarDay {...marking} isOutsideMonth={state === 'disabled'} onPress={() => onPress(date)} />
  );
}

export function MonthGrid({ selectedDay, dayMarks, onSelectDay }) {
  const monthKey = formatDayKey(startOfMonth(selectedDay));
  const handleDayPress = useCallback(
    ({ dateString }) => onSelectDay(parseISO(dateString)),
    [onSelectDay],
  );

  // The library reads `current` only on mount. Its `initialDate` would apply one render late, when
  // dayMarks already belongs to the new month.
  return (
    <Calendar
      key={monthKey}
      current={monthKey}
      firstDay={MONDAY_INDEX}
      markedDates={dayMarks}
      onDayPress={handleDayPress}
      disableMonthChange
      customHeader={EmptyHeader}
      dayComponent={GridDay}
      theme={GRID_THEME}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: 0, paddingRight: 0 },
});

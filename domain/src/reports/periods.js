// An interval is `{ start, end }`: two timestamps, start inclusive and end exclusive. A period is an
// interval with a type: a day, a Monday-to-Sunday week or a calendar month, in local time.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

const CALENDAR_UNITS = {
  day: { getStart: startOfDay, addUnits: addDays },
  week: { getStart: startOfISOWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
};

const DAY_INTERVAL_START_HOURS = [0, 4, 8, 12, 16, 20];

/** Returns the period of type that contains date, which is a Date or a timestamp. */
export function getPeriod(type, date) {
  const { getStart, addUnits } = CALENDAR_UNITS[type];
  const start = getStart(date);
  // Where daylight saving time skips midnight, start is at 01:00 and the next start is not.
  const end = getStart(addUnits(start, 1));
  return { type, start: start.toISOString(), end: end.toISOString() };
}

export function getPreviousPeriod({ type, start }) {
  return getPeriod(type, CALENDAR_UNITS[type].addUnits(start, -1));
}

export function isInInterval(timestamp, interval) {
  return timestamp !== null && timestamp >= interval.start && timestamp < interval.end;
}

function listIntervalStarts(period) {
  if (period.type === 'day') {
    return DAY_INTERVAL_START_HOURS.map(hour => setHours(period.start, hour).toISOString());
  }
  const intervalType = period.type === 'week' ? 'day' : 'week';
  const starts = [];
  for (let start = period.start; start < period.end; start = getPeriod(intervalType, start).end) {
    starts.push(start);
  }
  return starts;
}

/** Splits a day into 4-hour intervals, a week into days, and a month at each Monday. */
export function splitPeriod(period) {
  const starts = listIntervalStarts(period);
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? period.end }));
}

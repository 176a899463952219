// A day is a Date at local midnight.
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { isFollowUpOverdue } from './followUps.js';
import { compareTimestamps } from './timestamps.js';

const DAY_KEY_PATTERN = /^2[01]\d\d-\d\d-\d\d$/;

/** Returns the day of a key such as `2027-01-04`, or null for any other value. */
export function parseDayKey(dayKey) {
  if (typeof dayKey !== 'string' || !DAY_KEY_PATTERN.test(dayKey)) {
    return null;
  }
  const day = parseISO(dayKey);
  return isValid(day) ? day : null;
}

/** Returns Monday to Sunday of the week of day. */
export function listWeekDays(day) {
  return eachDayOfInterval({ start: startOfISOWeek(day), end: endOfISOWeek(day) });
}

/** Returns the days of the whole weeks that cover the month of day. */
export function listMonthGridDays(day) {
  return eachDayOfInterval({
    start: startOfISOWeek(startOfMonth(day)),
    end: endOfISOWeek(endOfMonth(day)),
  });
}

export function sortByDueAt(followUps) {
  return [...followUps].sort((first, second) => compareTimestamps(first.dueAt, second.dueAt));
}

/** A binary search, because converting each timestamp to local time is slow on Hermes. */
function findDayIndex(dayStarts, timestamp) {
  let lowIndex = 0;
  let highIndex = dayStarts.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (dayStarts[middleIndex] <= timestamp) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** Returns one array of follow-ups for each of days, which must be consecutive. */
export function groupFollowUpsByDay(followUps, days) {
  const dayStarts = days.map(day => day.toISOString());
  const end = startOfDay(addDays(days[days.length - 1], 1)).toISOString();
  const groups = days.map(() => []);
  for (const followUp of followUps) {
    if (followUp.dueAt >= dayStarts[0] && followUp.dueAt < end) {
      groups[findDayIndex(dayStarts, followUp.dueAt)].push(followUp);
    }
  }
  return groups;
}

export function countFollowUps(followUps, now) {
  const counts = { overdue: 0, upcoming: 0, done: 0 };
  for (const followUp of followUps) {
    if (isFollowUpOverdue(followUp, now)) {
      counts.overdue += 1;
    } else if (followUp.state === 'scheduled') {
      counts.upcoming += 1;
    } else if (followUp.state === 'done') {
      counts.done += 1;
    }
  }
  return counts;
}

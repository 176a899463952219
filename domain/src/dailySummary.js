import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

const PROJECTED_DAY_COUNT = 7;

export function describeDailySummary({ todayCount, overdueCount }) {
  const noun = todayCount === 1 ? 'follow-up' : 'follow-ups';
  return {
    title: 'Today’s follow-ups',
    body: `${todayCount} ${noun} today, ${overdueCount} overdue`,
  };
}

/** Returns the Date of summaryTime (`HH:mm`) on the local day that contains day. */
export function applySummaryTime(day, summaryTime) {
  const [hours, minutes] = summaryTime.split(':').map(Number);
  return set(startOfDay(day), { hours, minutes });
}

function listSummaryDays(summaryTime, now) {
  const firstDayOffset = applySummaryTime(now, summaryTime).toISOString() > now ? 0 : 1;
  return Array.from({ length: PROJECTED_DAY_COUNT }, (_, index) => {
    const day = addDays(now, firstDayOffset + index);
    return {
      date: format(day, 'yyyy-MM-dd'),
      summaryAt: applySummaryTime(day, summaryTime).toISOString(),
      dayEndsAt: startOfDay(addDays(day, 1)).toISOString(),
    };
  });
}

/** Maps each of the ascending boundaries to the number of followUps that are due before it. */
function countDueBefore(followUps, boundaries) {
  const counts = boundaries.map(() => 0);
  for (const { dueAt } of followUps) {
    if (dueAt < boundaries[boundaries.length - 1]) {
      counts[boundaries.findIndex(boundary => dueAt < boundary)] += 1;
    }
  }
  for (let index = 1; index < counts.length; index += 1) {
    counts[index] += counts[index - 1];
  }
  return new Map(boundaries.map((boundary, index) => [boundary, counts[index]]));
}

/**
 * Returns the next seven summaries in local time, as `{ date, summaryAt, todayCount, overdueCount }`,
 * on the assumption that all of openFollowUps stay open.
 */
export function projectDailySummaries(openFollowUps, { summaryTime, now }) {
  const days = listSummaryDays(summaryTime, now);
  const dueCounts = countDueBefore(
    openFollowUps,
    days.flatMap(day => [day.summaryAt, day.dayEndsAt]),
  );
  return days.map(({ date, summaryAt, dayEndsAt }) => ({
    date,
    summaryAt,
    todayCount: dueCounts.get(dayEndsAt) - dueCounts.get(summaryAt),
    overdueCount: dueCounts.get(summaryAt),
  }));
}

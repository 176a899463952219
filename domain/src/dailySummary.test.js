import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { describeDailySummary, projectDailySummaries } from './dailySummary.js';

// Monday 20 April 2026, 08:00 in India.
const NOW = '2026-04-20T02:30:00.000Z';

function projectSummaries(dueTimes, options) {
  const followUps = dueTimes.map(dueAt => ({ dueAt }));
  return projectDailySummaries(followUps, { summaryTime: '09:00', now: NOW, ...options });
}

function listCounts(summaries) {
  return summaries.map(({ todayCount, overdueCount }) => [todayCount, overdueCount]);
}

beforeEach(() => {
  process.env.TZ = 'Asia/Kolkata';
});

test('a summary at 09:00 in India is due at 03:30Z', () => {
  assert.equal(projectSummaries([])[0].summaryAt, '2026-04-20T03:30:00.000Z');
});

test('the seven days start tomorrow once the summary time is reached', () => {
  const summaries = projectSummaries([], { now: '2026-04-20T03:30:00.000Z' });

  assert.deepEqual([summaries[0].date, summaries.at(-1).date], ['2026-04-21', '2026-04-27']);
});

test('uses the local date when the UTC date is still the day before', () => {
  assert.equal(projectSummaries([], { now: '2026-03-31T19:00:00.000Z' })[0].date, '2026-04-01');
});

test('stays at 09:00 local time when daylight saving time starts', () => {
  process.env.TZ = 'Europe/London';

  const summaries = projectSummaries([], { now: '2026-03-28T08:00:00.000Z' });

  assert.deepEqual(
    summaries.slice(0, 2).map(summary => summary.summaryAt),
    ['2026-03-28T09:00:00.000Z', '2026-03-29T08:00:00.000Z'],
  );
});

test('a follow-up is overdue only if it is due before the summary time', () => {
  const summaries = projectSummaries(['2026-04-20T03:29:59.999Z', '2026-04-20T03:30:00.000Z']);

  assert.deepEqual(listCounts(summaries)[0], [1, 1]);
});

test('the count of today ends before local midnight', () => {
  const summaries = projectSummaries(['2026-04-20T18:29:59.999Z', '2026-04-20T18:30:00.000Z']);

  assert.equal(summaries[0].todayCount, 1);
});

test('a summary at 00:00 counts the whole day', () => {
  const summaries = projectSummaries(['2026-04-22T10:00:00.000Z'], { summaryTime: '00:00' });

  assert.deepEqual(listCounts(summaries).slice(0, 3), [
    [0, 0],
    [1, 0],
    [0, 1],
  ]);
});

test('describes one follow-up in the singular', () => {
  const { body } = describeDailySummary({ todayCount: 1, overdueCount: 2 });

  assert.equal(body, '1 follow-up today, 2 overdue');
});

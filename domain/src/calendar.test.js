import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  countFollowUps,
  groupFollowUpsByDay,
  listMonthGridDays,
  listWeekDays,
  parseDayKey,
} from './calendar.js';
import { buildFollowUp } from './testing/recordFactories.js';

beforeEach(() => {
  process.env.TZ = 'Asia/Kolkata';
});

/** Returns the number of timestamps on each day, Monday to Sunday, of the week of dayKey. */
function countByWeekday(timestamps, dayKey) {
  const followUps = timestamps.map(dueAt => buildFollowUp({ dueAt }));
  const groups = groupFollowUpsByDay(followUps, listWeekDays(parseDayKey(dayKey)));
  return groups.map(group => group.length);
}

test('parseDayKey returns local midnight', () => {
  assert.equal(parseDayKey('2026-04-01').toISOString(), '2026-03-31T18:30:00.000Z');
});

const INVALID_DAY_KEYS = [
  undefined,
  '',
  'today',
  '2026',
  '2026-02-30',
  '2026-13-01',
  '0000-01-01',
  '9999-12-31',
  '2026-04-01T10:00',
  ['2026-04-01'],
];
for (const dayKey of INVALID_DAY_KEYS) {
  test(`parseDayKey returns null for ${JSON.stringify(dayKey)}`, () => {
    assert.equal(parseDayKey(dayKey), null);
  });
}

test('listWeekDays puts a Sunday in the week of the previous Monday', () => {
  assert.equal(listWeekDays(parseDayKey('2026-04-05'))[0].toDateString(), 'Mon Mar 30 2026');
});

test('listMonthGridDays covers whole weeks', () => {
  const days = listMonthGridDays(parseDayKey('2026-04-15')).map(day => day.toDateString());

  assert.deepEqual([days[0], days[days.length - 1]], ['Mon Mar 30 2026', 'Sun May 03 2026']);
});

test('groupFollowUpsByDay counts 19:00 UTC on 31 March on Wednesday 1 April', () => {
  assert.deepEqual(
    countByWeekday(['2026-03-31T19:00:00.000Z'], '2026-04-01'),
    [0, 0, 1, 0, 0, 0, 0],
  );
});

test('groupFollowUpsByDay includes the first and last millisecond of the days', () => {
  const timestamps = ['2026-03-29T18:30:00.000Z', '2026-04-05T18:29:59.999Z'];

  assert.deepEqual(countByWeekday(timestamps, '2026-04-01'), [1, 0, 0, 0, 0, 0, 1]);
});

test('groupFollowUpsByDay omits the millisecond before and after the days', () => {
  const timestamps = ['2026-03-29T18:29:59.999Z', '2026-04-05T18:30:00.000Z'];

  assert.deepEqual(countByWeekday(timestamps, '2026-04-01'), [0, 0, 0, 0, 0, 0, 0]);
});

test('groupFollowUpsByDay ends a 23-hour day at local midnight', () => {
  process.env.TZ = 'Europe/London';
  const timestamps = ['2026-03-29T22:59:00.000Z', '2026-03-29T23:00:00.000Z'];

  assert.deepEqual(countByWeekday(timestamps, '2026-03-29'), [0, 0, 0, 0, 0, 0, 1]);
});

test('countFollowUps separates overdue, upcoming and done, and omits cancelled', () => {
  const followUps = [
    buildFollowUp({ dueAt: '2026-04-10T06:29:59.999Z' }),
    buildFollowUp({ dueAt: '2026-04-10T06:30:00.000Z' }),
    buildFollowUp({ state: 'done' }),
    buildFollowUp({ state: 'cancelled' }),
  ];

  const counts = countFollowUps(followUps, '2026-04-10T06:30:00.000Z');

  assert.deepEqual(counts, { overdue: 1, upcoming: 1, done: 1 });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSummarySchedule } from '../../src/push/summarySchedule.js';

const CASES = [
  {
    title: 'in an aliased zone',
    settings: { timeZone: 'Asia/Calcutta', summaryTime: '09:00' },
    now: '2026-03-31T19:00:00.000Z',
    expectedTime: '2026-04-01T03:30:00.000Z',
  },
  {
    title: 'on the day that daylight saving time starts',
    settings: { timeZone: 'Europe/London', summaryTime: '10:00' },
    now: '2026-03-28T10:00:00.000Z',
    expectedTime: '2026-03-29T09:00:00.000Z',
  },
  {
    title: 'at a time that daylight saving time skips',
    settings: { timeZone: 'Europe/London', summaryTime: '01:30' },
    now: '2026-03-28T10:00:00.000Z',
    expectedTime: '2026-03-29T01:30:00.000Z',
  },
  {
    title: 'on a day without a midnight',
    settings: { timeZone: 'America/Santiago', summaryTime: '09:00' },
    now: '2026-09-05T20:00:00.000Z',
    expectedTime: '2026-09-06T12:00:00.000Z',
  },
];

for (const { title, settings, now, expectedTime } of CASES) {
  test(`schedules the next summary ${title}`, () => {
    assert.equal(getSummarySchedule(settings, now).nextSummaryAt, expectedTime);
  });
}

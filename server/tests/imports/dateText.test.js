import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detectDateOrder, parseDateText } from '../../src/imports/dateText.js';

const SETTINGS = { dateOrder: 'day_first', timeZone: 'Asia/Kolkata' };

const DATE_SPELLINGS = [
  '13/04/2026',
  '13-4-26',
  '13.04.2026',
  '2026-04-13',
  '2026/4/13',
  '20260413',
  '13-Apr-26',
  "13 Apr '26",
  '13 APRIL 2026',
  '13th April, 2026',
  'Apr 13, 2026',
  'Monday, April 13, 2026',
  '46125',
];

for (const text of DATE_SPELLINGS) {
  test(`parses "${text}" as local midnight on 13 April 2026`, () => {
    assert.equal(parseDateText(text, SETTINGS), '2026-04-12T18:30:00.000Z');
  });
}

const TIME_SPELLINGS = [
  '2026-04-13 15:00',
  '13/04/2026 3:00 PM',
  '13/04/2026, 3:00:00\u202Fpm',
  '13 Apr 2026 at 3 p.m.',
  '2026-04-13T09:30:00.000Z',
  '2026-04-13T04:30:00-05:00',
  '2026-04-13T04:30:00-0500',
  '2026-04-13 09:30:00+00',
  '2026/04/13 3:00:00 pm GMT+5:30',
  'Mon Apr 13 2026 15:00:00 GMT+0530 (India Standard Time)',
  '46125.625',
];

for (const text of TIME_SPELLINGS) {
  test(`parses "${text}" as 15:00 in India`, () => {
    assert.equal(parseDateText(text, SETTINGS), '2026-04-13T09:30:00.000Z');
  });
}

for (const text of [
  '31/02/2026',
  '04/13/2026',
  '13/04',
  '13 April',
  'next week',
  '13/04/2026 25:00',
  '00/01/1900',
]) {
  test(`returns null for "${text}" in a day-first column`, () => {
    assert.equal(parseDateText(text, SETTINGS), null);
  });
}

test('applies defaultHour in local time on the day that daylight saving starts', () => {
  const settings = { ...SETTINGS, timeZone: 'Europe/London', defaultHour: 10 };

  assert.equal(parseDateText('29/03/2026', settings), '2026-03-29T09:00:00.000Z');
});

test('detects no order from ISO dates and days up to 12', () => {
  assert.equal(detectDateOrder(['2026-04-13', '03/04/2026']), null);
});

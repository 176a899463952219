import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { getPeriod, getPreviousPeriod, isInInterval, splitPeriod } from './periods.js';

beforeEach(() => {
  process.env.TZ = 'Asia/Kolkata';
});

function convertToTimestamp(utcMinute) {
  return `${utcMinute}:00.000Z`;
}

describe('getPeriod', () => {
  // Each case is a time zone, a type, and then a time, the expected start and the expected end in UTC.
  const cases = [
    ['Asia/Kolkata', 'day', '2026-03-31T19:00', '2026-03-31T18:30', '2026-04-01T18:30'],
    ['Asia/Kolkata', 'week', '2026-04-05T06:30', '2026-03-29T18:30', '2026-04-05T18:30'],
    ['Asia/Kolkata', 'month', '2026-03-31T19:00', '2026-03-31T18:30', '2026-04-30T18:30'],
    ['UTC', 'week', '2027-01-01T12:00', '2026-12-28T00:00', '2027-01-04T00:00'],
    ['UTC', 'month', '2028-02-29T23:59', '2028-02-01T00:00', '2028-03-01T00:00'],
    ['Europe/London', 'day', '2026-03-29T12:00', '2026-03-29T00:00', '2026-03-29T23:00'],
    ['Europe/London', 'week', '2026-10-25T23:30', '2026-10-18T23:00', '2026-10-26T00:00'],
    ['America/Los_Angeles', 'month', '2026-04-01T06:59', '2026-03-01T08:00', '2026-04-01T07:00'],
    ['Pacific/Auckland', 'week', '2026-04-05T12:00', '2026-04-05T12:00', '2026-04-12T12:00'],
    ['America/Havana', 'day', '2026-03-08T15:00', '2026-03-08T05:00', '2026-03-09T04:00'],
  ];
  for (const [timeZone, type, ...utcMinutes] of cases) {
    const [timestamp, start, end] = utcMinutes.map(convertToTimestamp);

    test(`returns the ${type} of ${timestamp} in ${timeZone}`, () => {
      process.env.TZ = timeZone;

      assert.deepEqual(getPeriod(type, timestamp), { type, start, end });
    });
  }
});

describe('getPreviousPeriod', () => {
  test('returns the whole of a shorter month', () => {
    assert.deepEqual(getPreviousPeriod(getPeriod('month', '2026-03-31T06:30:00.000Z')), {
      type: 'month',
      start: '2026-01-31T18:30:00.000Z',
      end: '2026-02-28T18:30:00.000Z',
    });
  });

  test('returns a day of 23 hours', () => {
    process.env.TZ = 'Europe/London';

    assert.deepEqual(getPreviousPeriod(getPeriod('day', '2026-03-30T12:00:00.000Z')), {
      type: 'day',
      start: '2026-03-29T00:00:00.000Z',
      end: '2026-03-29T23:00:00.000Z',
    });
  });
});

describe('isInInterval', () => {
  const interval = { start: '2026-04-05T18:30:00.000Z', end: '2026-04-12T18:30:00.000Z' };
  const cases = [
    ['2026-04-05T18:29:59.999Z', false],
    ['2026-04-05T18:30:00.000Z', true],
    ['2026-04-12T18:29:59.999Z', true],
    ['2026-04-12T18:30:00.000Z', false],
    [null, false],
  ];
  for (const [timestamp, expectedResult] of cases) {
    test(`returns ${expectedResult} for ${timestamp}`, () => {
      assert.equal(isInInterval(timestamp, interval), expectedResult);
    });
  }
});

describe('splitPeriod', () => {
  function listIntervalHours(type, timestamp) {
    return splitPeriod(getPeriod(type, timestamp)).map(
      ({ start, end }) => (Date.parse(end) - Date.parse(start)) / 3_600_000,
    );
  }

  test('splits a day by the wall clock when it moves forward', () => {
    process.env.TZ = 'Europe/London';

    assert.deepEqual(listIntervalHours('day', '2026-03-29T12:00:00.000Z'), [3, 4, 4, 4, 4, 4]);
  });

  test('splits a week into days when the clock moves back', () => {
    process.env.TZ = 'Europe/London';

    const hours = listIntervalHours('week', '2026-10-20T12:00:00.000Z');

    assert.deepEqual(hours, [24, 24, 24, 24, 24, 24, 25]);
  });

  test('splits a month at each Monday', () => {
    const hours = listIntervalHours('month', '2026-03-10T06:30:00.000Z');

    assert.deepEqual(hours, [24, 168, 168, 168, 168, 48]);
  });
});

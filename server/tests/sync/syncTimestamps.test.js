import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSyncTimestamp } from '../../src/services/syncTimestamps.js';

const CASES = [
  ['2027-01-07', '2027-01-07T00:00:00.000000Z'],
  ['2027-01-07T09:30:00.123456', '2027-01-07T09:30:00.123456Z'],
  ['2027-01-07T15:00:00+0530', '2027-01-07T09:30:00.000000Z'],
  ['2027-01-07T04:30-05', '2027-01-07T09:30:00.000000Z'],
  ['2027-02-30', null],
];

for (const [text, expectedTimestamp] of CASES) {
  test(`parses ${text} as ${expectedTimestamp}`, () => {
    assert.equal(parseSyncTimestamp(text), expectedTimestamp);
  });
}

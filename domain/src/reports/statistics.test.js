import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateMedian, calculatePercentage } from './statistics.js';

const PERCENTAGE_CASES = [
  [3, 10, 30],
  [1, 3, 33.3],
  [2, 3, 66.7],
  [201, 400, 50.3],
  [3, 2, 150],
  [0, 5, 0],
  [2, 0, null],
];
for (const [count, totalCount, expectedPercentage] of PERCENTAGE_CASES) {
  test(`the percentage of ${count} in ${totalCount} is ${expectedPercentage}`, () => {
    assert.equal(calculatePercentage(count, totalCount), expectedPercentage);
  });
}

const MEDIAN_CASES = [
  [[], null],
  [[100, 9, 20], 20],
  [[100, 9, 20, 30], 25],
];
for (const [numbers, expectedMedian] of MEDIAN_CASES) {
  test(`the median of [${numbers}] is ${expectedMedian}`, () => {
    assert.equal(calculateMedian(numbers), expectedMedian);
  });
}

import { formatDuration } from './metricText.js';

test.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [135, '2 h 15 min'],
  [1440, '1 day'],
  [5040, '3.5 days'],
])('formats %d minutes as %s', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount)).toBe(expectedText);
});

import { getPeriod, splitPeriod } from '@leadlark/domain/reports/periods';
import { describeInterval, formatPeriod } from './periodText.js';

test.each([
  ['day', '2026-04-08', 'Wed 8 Apr 2026'],
  ['week', '2026-04-08', '6–12 Apr 2026'],
  ['week', '2026-04-05', '30 Mar – 5 Apr 2026'],
  ['week', '2026-12-31', '28 Dec – 3 Jan 2027'],
  ['month', '2026-04-08', 'April 2026'],
])('formats the %s of %s as %s', (type, date, expectedText) => {
  expect(formatPeriod(getPeriod(type, `${date}T06:30:00.000Z`))).toBe(expectedText);
});

test.each([
  ['day', ['0–4', '4–8', '8–12', '12–16', '16–20', '20–24']],
  ['week', ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']],
  ['month', ['1', '2–8', '9–15', '16–22', '23–29', '30–31']],
])('labels the axis of a %s', (type, expectedLabels) => {
  const intervals = splitPeriod(getPeriod(type, '2026-03-10T06:30:00.000Z'));

  const labels = intervals.map(interval => describeInterval(interval, type).axisLabel);

  expect(labels).toEqual(expectedLabels);
});

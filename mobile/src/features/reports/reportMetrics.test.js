import { compareMetric, METRICS } from './reportMetrics.js';

test.each([
  ['wonValue', 'wonValue', 200, 100, { text: 'Up from ₹100', tone: 'green' }],
  ['wonValue', 'wonValue', 0, 100, { text: 'Down from ₹100', tone: 'red' }],
  ['wonValue', 'wonValue', 100, 100, { text: 'No change' }],
  ['openValue', 'openValue', 200, 100, { text: 'Up from ₹100' }],
  ['firstContact', 'medianContactMinutes', 10, 30, { text: 'Down from 30 min', tone: 'green' }],
  ['conversionRate', 'conversionRate', null, 25, { text: 'Previous week: 25.0%' }],
  ['conversionRate', 'conversionRate', 25, null, { text: 'Previous week: —' }],
])('compares %s when %s is %s and was %s', (metricKey, field, value, previousValue, expected) => {
  const report = {
    summary: { period: { type: 'week' }, [field]: value },
    previousSummary: { [field]: previousValue },
    isInProgress: false,
  };

  expect(compareMetric(METRICS[metricKey], report, 'INR')).toEqual(expected);
});

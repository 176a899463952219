// The tiles, the text and the spreadsheet of a report all read these definitions.
import { formatCompactMoney } from '@leadlark/domain/money';
import { formatInteger } from '../../formatting/text.js';
import { formatDuration, formatPercentage, NO_VALUE } from './metricText.js';
import { PREVIOUS_PERIOD_NAMES } from './periodText.js';

const FORMATTERS_BY_UNIT = {
  count: formatInteger,
  percentage: formatPercentage,
  money: formatCompactMoney,
  minutes: formatDuration,
};

/** getValue reads the summary of a period. preferredTrend is absent where neither trend is better. */
export const METRICS = {
  created: {
    label: 'New leads',
    unit: 'count',
    preferredTrend: 'up',
    getValue: summary => summary.createdLeads.length,
  },
  converted: {
    label: 'Converted',
    unit: 'count',
    preferredTrend: 'up',
    getValue: summary => summary.convertedLeads.length,
  },
  conversionRate: {
    label: 'Conversion rate',
    unit: 'percentage',
    preferredTrend: 'up',
    getValue: summary => summary.conversionRate,
  },
  lost: {
    label: 'Lost',
    unit: 'count',
    preferredTrend: 'down',
    getValue: summary => summary.lostLeads.length,
  },
  wonValue: {
    label: 'Won value',
    unit: 'money',
    preferredTrend: 'up',
    getValue: summary => summary.wonValue,
  },
  openValue: { label: 'Open value', unit: 'money', getValue: summary => summary.openValue },
  firstContact: {
    label: 'Median time to first contact',
    unit: 'minutes',
    preferredTrend: 'down',
    getValue: summary => summary.medianContactMinutes,
  },
  onTimeRate: {
    label: 'Follow-ups done on time',
    unit: 'percentage',
    preferredTrend: 'up',
    getValue: summary => summary.onTimeRate,
  },
};

export function formatMetric(metric, summary, currency) {
  const value = metric.getValue(summary);
  return value === null ? NO_VALUE : FORMATTERS_BY_UNIT[metric.unit](value, currency);
}

/** Returns `{ text, tone? }`. A period in progress is incomplete, so it gets no trend. */
export function compareMetric(metric, { summary, previousSummary, isInProgress }, currency) {
  const { type } = summary.period;
  const [value, previousValue] = [summary, previousSummary].map(metric.getValue);
  const previousText = formatMetric(metric, previousSummary, currency);
  if (isInProgress) {
    return { text: `${PREVIOUS_PERIOD_NAMES[type]}: ${previousText}` };
  }
  if (value === null || previousValue === null) {
    return { text: `Previous ${type}: ${previousText}` };
  }
  if (formatMetric(metric, summary, currency) === previousText) {
    return { text: 'No change' };
  }
  const trend = value > previousValue ? 'up' : 'down';
  const text = `${trend === 'up' ? 'Up' : 'Down'} from ${previousText}`;
  if (!metric.preferredTrend) {
    return { text };
  }
  return { text, tone: trend === metric.preferredTrend ? 'green' : 'red' };
}

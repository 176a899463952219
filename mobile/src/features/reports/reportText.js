import { LEAD_SOURCE_LABELS } from '@leadlark/domain/labels';
import { describeConversionCounts } from './metricText.js';
import { formatPeriod } from './periodText.js';
import { compareMetric, formatMetric, METRICS } from './reportMetrics.js';

function formatMetricLine(metric, report, currency) {
  const line = `${metric.label}: ${formatMetric(metric, report.summary, currency)}`;
  if (metric.getValue(report.previousSummary) === null) {
    return line;
  }
  const { text } = compareMetric(metric, report, currency);
  return `${line} (${text[0].toLowerCase()}${text.slice(1)})`;
}

/** Returns the report as a short chat message, which names no lead. */
export function buildReportText(report, { title, currency }) {
  const periodText = formatPeriod(report.summary.period);
  const lines = [
    `${title}: ${periodText}${report.isInProgress ? ', so far' : ''}`,
    '',
    ...Object.values(METRICS).map(metric => formatMetricLine(metric, report, currency)),
  ];
  const [topSource] = report.sources;
  if (topSource) {
    const sourceLabel = LEAD_SOURCE_LABELS[topSource.source];
    lines.push(`Top source: ${sourceLabel} (${describeConversionCounts(topSource)})`);
  }
  return lines.join('\n');
}

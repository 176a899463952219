import { LEAD_SOURCE_LABELS } from '@leadlark/domain/labels';
import { formatCount, formatInteger } from '../../formatting/text.js';
import { describeConversionCounts } from './metricText.js';
import { formatPeriod } from './periodText.js';
import { compareMetric, formatMetric, METRICS } from './reportMetrics.js';

/** The spreadsheet lists every member. */
const MAX_MEMBER_LINE_COUNT = 10;

function formatMetricLine(metric, report, currency) {
  const line = `${metric.label}: ${formatMetric(metric, report.summary, currency)}`;
  if (metric.getValue(report.previousSummary) === null) {
    return line;
  }
  const { text } = compareMetric(metric, report, currency);
  return `${line} (${text[0].toLowerCase()}${text.slice(1)})`;
}

function formatMemberLine({ name, convertedLeads, handledLeads, doneFollowUps }, index) {
  const figures = [
    `${formatInteger(convertedLeads.length)} converted`,
    `${formatInteger(handledLeads.length)} handled`,
    `${formatCount(doneFollowUps.length, 'follow-up')} done`,
  ];
  return `${index + 1}. ${name}: ${figures.join(', ')}`;
}

/** Returns the report as a short chat message, which names no lead. */
export function buildReportText(report, { title, currency, memberRows }) {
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
  if (memberRows.length > 0) {
    lines.push('', 'Team', ...memberRows.slice(0, MAX_MEMBER_LINE_COUNT).map(formatMemberLine));
  }
  return lines.join('\n');
}

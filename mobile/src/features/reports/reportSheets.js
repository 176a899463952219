import { LEAD_SOURCE_LABELS } from '@leadlark/domain/labels';
import { formatLostReason } from './metricText.js';
import { describeInterval, formatPeriod } from './periodText.js';
import { METRICS } from './reportMetrics.js';

const LABEL_COLUMN_WIDTH = 36;
const VALUE_COLUMN_WIDTH = 20;

function buildSheet(name, headers, rows) {
  const columns = headers.map((header, index) => ({
    header,
    width: index === 0 ? LABEL_COLUMN_WIDTH : VALUE_COLUMN_WIDTH,
  }));
  return { name, columns, rows };
}

/** The cells are plain numbers, so the label carries the unit. */
function formatLabelWithUnit({ label, unit }, currency) {
  const unitText = { percentage: '%', money: currency, minutes: 'minutes' }[unit];
  return unitText ? `${label} (${unitText})` : label;
}

function buildTeamSheet(memberRows) {
  return buildSheet(
    'Team',
    ['Teammate', 'Leads handled', 'Conversions', 'Follow-ups done'],
    memberRows.map(({ name, handledLeads, convertedLeads, doneFollowUps }) => [
      name,
      handledLeads.length,
      convertedLeads.length,
      doneFollowUps.length,
    ]),
  );
}

export function buildReportSheets(report, { title, currency, memberRows }) {
  const summaries = [report.summary, report.previousSummary];
  return [
    buildSheet(
      'Summary',
      [title, ...summaries.map(summary => formatPeriod(summary.period))],
      Object.values(METRICS).map(metric => [
        formatLabelWithUnit(metric, currency),
        ...summaries.map(metric.getValue),
      ]),
    ),
    buildSheet(
      'Over time',
      ['When', 'New leads', 'Converted'],
      report.timeSeries.map(({ interval, createdCount, convertedCount }) => [
        describeInterval(interval, report.summary.period.type).label,
        createdCount,
        convertedCount,
      ]),
    ),
    buildSheet(
      'Sources',
      ['Source', 'New leads', 'Converted', 'Conversion rate (%)'],
      report.sources.map(({ source, createdLeads, convertedLeads, conversionRate }) => [
        LEAD_SOURCE_LABELS[source],
        createdLeads.length,
        convertedLeads.length,
        conversionRate,
      ]),
    ),
    buildSheet(
      'Lost reasons',
      ['Reason', 'Leads'],
      report.lostReasons.map(({ reason, leads }) => [formatLostReason(reason), leads.length]),
    ),
    ...(memberRows.length > 0 ? [buildTeamSheet(memberRows)] : []),
  ];
}

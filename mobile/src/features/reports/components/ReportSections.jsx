import { LEAD_SOURCE_LABELS } from '@leadlark/domain/labels';
import { MetricGrid } from '../../../design-system/components/MetricTile.jsx';
import { formatCount, formatInteger } from '../../../formatting/text.js';
import { describeConversionCounts, formatLostReason, formatPercentage } from '../metricText.js';
import { formatPeriod } from '../periodText.js';
import { useDrillDown } from '../useDrillDown.js';
import { ChartCard } from './ChartCard.jsx';
import { HorizontalBarChart } from './HorizontalBarChart.jsx';
import { ReportMetricTile } from './ReportMetricTile.jsx';
import { TimeSeriesChart } from './TimeSeriesChart.jsx';

const INTERVAL_CAPTIONS = { day: 'By time of day', week: 'By day', month: 'By week' };
const MAX_LOST_REASON_ROW_COUNT = 6;

/** Reasons are free text, so the least frequent ones share the last row. */
function limitLostReasons(lostReasons) {
  if (lostReasons.length <= MAX_LOST_REASON_ROW_COUNT) {
    return lostReasons;
  }
  const lastIndex = MAX_LOST_REASON_ROW_COUNT - 1;
  const leads = lostReasons.slice(lastIndex).flatMap(group => group.leads);
  return [...lostReasons.slice(0, lastIndex), { reason: 'Other reasons', leads }];
}

function MetricTiles({ metricKeys, report }) {
  return (
    <MetricGrid>
      {metricKeys.map(metricKey => (
        <ReportMetricTile key={metricKey} metricKey={metricKey} report={report} />
      ))}
    </MetricGrid>
  );
}

/** The tiles and charts of a report. */
export function ReportSections({ report }) {
  const createDrillDown = useDrillDown();
  const { period, lostLeads } = report.summary;
  const subtitle = formatPeriod(period);

  const sourceRows = report.sources.map(row => {
    const label = LEAD_SOURCE_LABELS[row.source];
    const leads = Array.from(new Set(row.createdLeads.concat(row.convertedLeads)));
    return {
      label,
      caption: describeConversionCounts(row),
      value: row.conversionRate ?? 0,
      valueText: formatPercentage(row.conversionRate),
      onPress: createDrillDown({ title: label, subtitle, leads }),
    };
  });

  const lostReasonRows = limitLostReasons(report.lostReasons).map(({ reason, leads }) => ({
    label: formatLostReason(reason),
    value: leads.length,
    valueText: formatInteger(leads.length),
    onPress: createDrillDown({ title: `Lost: ${formatLostReason(reason)}`, subtitle, leads }),
  }));

  const emptyConversionProps = {
    isEmpty: sourceRows.length === 0,
    emptyMessage: 'No leads were added or converted.',
  };

  return (
    <>
      <MetricTiles
        metricKeys={['created', 'converted', 'conversionRate', 'wonValue']}
        report={report}
      />
      <ChartCard
        title="New and converted"
        caption={INTERVAL_CAPTIONS[period.type]}
        {...emptyConversionProps}
      >
        <TimeSeriesChart timeSeries={report.timeSeries} periodType={period.type} />
      </ChartCard>
      <MetricTiles
        metricKeys={['openValue', 'lost', 'firstContact', 'onTimeRate']}
        report={report}
      />
      <ChartCard
        title="Conversion by source"
        caption="Converted leads as a share of new leads"
        {...emptyConversionProps}
      >
        <HorizontalBarChart rows={sourceRows} maxValue={100} tone="green" />
      </ChartCard>
      <ChartCard
        title="Lost reasons"
        caption={`${formatCount(lostLeads.length, 'lead')} lost`}
        isEmpty={lostLeads.length === 0}
        emptyMessage="No leads were lost."
      >
        <HorizontalBarChart rows={lostReasonRows} maxValue={lostLeads.length} tone="red" />
      </ChartCard>
    </>
  );
}

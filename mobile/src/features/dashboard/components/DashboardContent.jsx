import { useSelector } from 'react-redux';
import { MetricGrid } from '../../../design-system/components/MetricTile.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { SegmentedControl } from '../../../design-system/components/SegmentedControl.jsx';
import { selectCanManageTeam } from '../../organizations/organizationSelectors.js';
import { ReportMetricTile } from '../../reports/components/ReportMetricTile.jsx';
import { PERIOD_TYPE_OPTIONS } from '../../reports/periodText.js';
import { SyncBanner } from '../../sync-status/components/SyncBanner.jsx';
import { useSyncRefreshControl } from '../../sync-status/useSyncRefreshControl.jsx';
import { AttentionList } from './AttentionList.jsx';
import { Greeting } from './Greeting.jsx';
import { OverdueTile } from './OverdueTile.jsx';
import { PipelineChart } from './PipelineChart.jsx';
import { TeamDashboard } from './TeamDashboard.jsx';

/** dashboard is the result of selectDashboard. */
export function DashboardContent({ dashboard, now, onChangePeriodType }) {
  const canManageTeam = useSelector(selectCanManageTeam);
  const refreshControl = useSyncRefreshControl();
  const { report, pipeline, overdueFollowUps, overdueGroups } = dashboard;

  const figures = (
    <>
      <Greeting now={now} />
      <SyncBanner />
      <SegmentedControl
        label="Period"
        options={PERIOD_TYPE_OPTIONS}
        value={report.summary.period.type}
        onChange={onChangePeriodType}
      />
      <MetricGrid>
        <ReportMetricTile metricKey="conversionRate" report={report} />
        <OverdueTile overdueFollowUps={overdueFollowUps} overdueGroups={overdueGroups} now={now} />
        <ReportMetricTile metricKey="created" report={report} />
        <ReportMetricTile metricKey="wonValue" report={report} />
      </MetricGrid>
      <PipelineChart pipeline={pipeline} />
      <AttentionList pipeline={pipeline} overdueGroups={overdueGroups} />
    </>
  );

  if (!canManageTeam) {
    return <ScreenScrollView refreshControl={refreshControl}>{figures}</ScreenScrollView>;
  }
  return (
    <TeamDashboard report={report} now={now} refreshControl={refreshControl}>
      {figures}
    </TeamDashboard>
  );
}

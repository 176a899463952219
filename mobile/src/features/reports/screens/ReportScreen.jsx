import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Divider } from '../../../design-system/components/Divider.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { SegmentedControl } from '../../../design-system/components/SegmentedControl.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectCanManage, selectCanManageTeam } from '../../organizations/organizationSelectors.js';
import { SyncBanner } from '../../sync-status/components/SyncBanner.jsx';
import { MemberTable } from '../components/MemberTable.jsx';
import { PeriodPicker } from '../components/PeriodPicker.jsx';
import { ReportSections } from '../components/ReportSections.jsx';
import { ShareReportButton } from '../components/ShareReportButton.jsx';
import { DEFAULT_PERIOD_TYPE, PERIOD_TYPE_OPTIONS } from '../periodText.js';
import { selectReport } from '../reportSelectors.js';
import { usePeriod } from '../usePeriod.js';
import { usePeriodActivities } from '../usePeriodActivities.js';

function TeamSection({ report, now }) {
  const history = usePeriodActivities(report.summary.period);
  return <MemberTable title="Team" report={report} history={history} now={now} />;
}

export function ReportScreen({ navigation, route }) {
  const now = useNow();
  const canManage = useSelector(selectCanManage);
  const canManageTeam = useSelector(selectCanManageTeam);
  const [periodType, setPeriodType] = useState(route.params?.periodType ?? DEFAULT_PERIOD_TYPE);
  const [selectedDate, setSelectedDate] = useState(now);
  const period = usePeriod(periodType, selectedDate);
  const report = useFocusedSelector(state => selectReport(state, { period, now }));

  function changePeriodType(newPeriodType) {
    setPeriodType(newPeriodType);
    // From this month, Day must show today and not the month's first day.
    if (report.isInProgress) {
      setSelectedDate(now);
    }
  }

  return (
    <ScreenContainer>
      <ScreenHeader
        title="Reports"
        subtitle={canManage ? undefined : 'Your leads only'}
        onBack={navigation.goBack}
        actions={<ShareReportButton report={report} />}
      />
      <View style={styles.controls}>
        <SegmentedControl
          label="Period"
          options={PERIOD_TYPE_OPTIONS}
          value={periodType}
          onChange={changePeriodType}
        />
        <PeriodPicker
          period={period}
          isInProgress={report.isInProgress}
          onSelectDate={setSelectedDate}
        />
      </View>
      <Divider />
      <ScreenScrollView contentStyle={styles.content}>
        <SyncBanner />
        <ReportSections report={report} />
        {canManageTeam && <TeamSection report={report} now={now} />}
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  content: { paddingTop: spacing.md },
});

import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { Button } from '../../../design-system/components/Button.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { useIsLargeText } from '../../../design-system/hooks/useIsLargeText.js';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector.js';
import { useNow } from '../../../hooks/useNow.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { DEFAULT_PERIOD_TYPE } from '../../reports/periodText.js';
import { usePeriod } from '../../reports/usePeriod.js';
import { DashboardContent } from '../components/DashboardContent.jsx';
import { EmptyDashboard } from '../components/EmptyDashboard.jsx';
import { selectDashboard } from '../dashboardSelectors.js';

export function DashboardScreen({ navigation }) {
  const now = useNow();
  const isLargeText = useIsLargeText();
  const [periodType, setPeriodType] = useState(DEFAULT_PERIOD_TYPE);
  const period = usePeriod(periodType, now);
  const dashboard = useFocusedSelector(state => selectDashboard(state, { period, now }));

  const reportsAction = {
    label: 'Reports',
    icon: ChartColumn,
    variant: 'tinted',
    onPress: () => navigation.navigate(ROUTES.reports, { periodType }),
  };
  const reportsButton = isLargeText ? (
    <IconButton {...reportsAction} />
  ) : (
    <Button size="small" {...reportsAction} />
  );

  return (
    <ScreenContainer>
      <ScreenHeader title="Dashboard" actions={reportsButton} />
      {dashboard.pipeline.leadCount === 0 ? (
        <EmptyDashboard now={now} />
      ) : (
        <DashboardContent dashboard={dashboard} now={now} onChangePeriodType={setPeriodType} />
      )}
    </ScreenContainer>
  );
}

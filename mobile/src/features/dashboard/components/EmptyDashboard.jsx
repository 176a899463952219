import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectHasCompletedFirstSync, selectIsOffline } from '../../../sync/syncSelectors.js';
import { SyncBanner } from '../../sync-status/components/SyncBanner.jsx';
import { useSyncRefreshControl } from '../../sync-status/useSyncRefreshControl.jsx';
import { Greeting } from './Greeting.jsx';

export function EmptyDashboard({ now }) {
  const navigation = useNavigation();
  const refreshControl = useSyncRefreshControl();
  const isLoading = useSelector(
    state => !selectHasCompletedFirstSync(state) && !selectIsOffline(state),
  );

  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <Greeting now={now} />
      <SyncBanner />
      {isLoading ? (
        <LoadingSkeleton />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title="No figures yet"
          message="Your pipeline, conversion rate and overdue follow-ups appear here once you have a lead."
          action={{
            label: 'Add a lead',
            icon: Plus,
            onPress: () => navigation.navigate(ROUTES.leadForm),
          }}
          secondaryAction={{
            label: 'Import leads',
            onPress: () => navigation.navigate(ROUTES.leadImport),
          }}
        />
      )}
    </ScreenScrollView>
  );
}

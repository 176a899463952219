import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { ErrorState } from '../../../design-system/components/ErrorState.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { sizes } from '../../../design-system/tokens/layout.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectHasCompletedFirstSync, selectIsSyncFailing } from '../../../sync/syncSelectors.js';
import { syncOrganization } from '../../../sync/syncThunks.js';
import { selectHasActiveFilter } from '../leadListSelectors.js';
import { filterCleared } from '../leadListSlice.js';

function EmptyListContent() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasActiveFilter = useSelector(selectHasActiveFilter);
  const hasCompletedFirstSync = useSelector(selectHasCompletedFirstSync);
  const isSyncFailing = useSelector(selectIsSyncFailing);

  if (hasActiveFilter) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matching leads"
        message="Check the spelling, or try fewer words or filters."
        action={{
          label: 'Show all leads',
          variant: 'tinted',
          onPress: () => dispatch(filterCleared()),
        }}
        style={styles.aboveKeyboard}
      />
    );
  }
  if (hasCompletedFirstSync) {
    return (
      <EmptyState
        icon={UserPlus}
        title="No leads yet — add your first"
        message="Start with a name and a phone number."
        action={{ label: 'Add a lead', onPress: () => navigation.navigate(ROUTES.leadForm) }}
        secondaryAction={{
          label: 'Import from a file',
          onPress: () => navigation.navigate(ROUTES.leadImport),
        }}
      />
    );
  }
  if (isSyncFailing) {
    return (
      <ErrorState
        icon={CloudOff}
        title="Your leads have not loaded yet"
        message="They will appear once the server can be reached. You can already add new ones."
        onRetry={() => dispatch(syncOrganization())}
      />
    );
  }
  return <LoadingSkeleton label="Loading leads" rowCount={6} />;
}

export function EmptyLeadList() {
  return (
    <ScreenScrollView contentStyle={styles.content}>
      <EmptyListContent />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingButtonClearance },
  aboveKeyboard: { flexGrow: 0 },
});

import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { usePendingAction } from '../../design-system/hooks/usePendingAction.js';
import { useTheme } from '../../design-system/hooks/useTheme.js';
import { syncOrganization } from '../../sync/syncThunks.js';

/** Returns the `refreshControl` of a list that syncs when it is pulled down. */
export function useSyncRefreshControl() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const [syncRecords, isSyncing] = usePendingAction(() => dispatch(syncOrganization()));

  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={syncRecords}
      tintColor={colors.textAccent}
      colors={[colors.textAccent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}

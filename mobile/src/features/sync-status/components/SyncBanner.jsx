import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { retryOutboxEntries } from '../../../sync/outboxThunks.js';
import {
  selectHasCompletedFirstSync,
  selectIsOffline,
  selectRecoveredRecords,
  selectSyncStatus,
} from '../../../sync/syncSelectors.js';
import { describeFirstSyncProgress } from '../syncMessages.js';
import { selectFailedEntries } from '../syncStatusSelectors.js';
import { OfflineBanner } from './OfflineBanner.jsx';

function useReviewAction() {
  const navigation = useNavigation();
  return { label: 'Review', onPress: () => navigation.navigate(ROUTES.syncStatus) };
}

/** A rejection leads to Sync status, which has its reason; an unchanged retry would fail again. */
function FailureBanner({ entries, style }) {
  const dispatchWithToast = useDispatchWithToast();
  const reviewAction = useReviewAction();
  const retryAction = {
    label: 'Retry',
    onPress: () => dispatchWithToast(retryOutboxEntries(entries.map(entry => entry.id))),
  };

  return (
    <Banner
      tone="red"
      icon={CloudAlert}
      title={`${formatCount(entries.length, 'change')} not synced`}
      action={entries.some(entry => entry.lastError) ? reviewAction : retryAction}
      style={style}
    />
  );
}

function RecoveryBanner({ recordCount }) {
  return (
    <Banner
      tone="amber"
      message={`${formatCount(recordCount, 'record')} on this phone went missing from the server.`}
      action={useReviewAction()}
    />
  );
}

function FirstSyncBanner() {
  const { pulledRowCount, errorCode } = useSelector(selectSyncStatus);
  const reviewAction = useReviewAction();

  if (errorCode) {
    return (
      <Banner tone="amber" message="Some leads have not downloaded yet." action={reviewAction} />
    );
  }
  return (
    <Banner
      icon={CloudDownload}
      title="Downloading your leads"
      message={describeFirstSyncProgress(pulledRowCount)}
    />
  );
}

/** Renders nothing when online and synced. With recordId, a lead's id, it shows only its failures. */
export function SyncBanner({ recordId, style }) {
  const failedEntries = useSelector(state => selectFailedEntries(state, recordId));
  const recoveredCount = useSelector(state => selectRecoveredRecords(state).length);
  const isOffline = useSelector(selectIsOffline);
  const hasCompletedFirstSync = useSelector(selectHasCompletedFirstSync);
  const hasFailures = failedEntries.length > 0;

  if (recordId) {
    return hasFailures ? <FailureBanner entries={failedEntries} style={style} /> : null;
  }
  if (!isOffline && hasCompletedFirstSync && !hasFailures && recoveredCount === 0) {
    return null;
  }
  return (
    <View style={[styles.banners, style]}>
      {isOffline && <OfflineBanner consequence="Changes will sync later." />}
      {!isOffline && !hasCompletedFirstSync && <FirstSyncBanner />}
      {hasFailures && <FailureBanner entries={failedEntries} />}
      {recoveredCount > 0 && <RecoveryBanner recordCount={recoveredCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});

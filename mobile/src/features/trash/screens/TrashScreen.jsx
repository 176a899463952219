import { TRASH_RETENTION_DAYS } from '@leadlark/domain/limits';
import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { useNow } from '../../../hooks/useNow.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectHasCompletedFirstSync } from '../../../sync/syncSelectors.js';
import { SyncBanner } from '../../sync-status/components/SyncBanner.jsx';
import { DeletedLeadCard } from '../components/DeletedLeadCard.jsx';
import { selectRestorableLeads } from '../trashSelectors.js';
import { restoreLead } from '../trashThunks.js';

const RETENTION_TEXT = `Deleted leads can be restored with their history for ${TRASH_RETENTION_DAYS} days, and are then erased.`;

function EmptyTrash() {
  if (!useSelector(selectHasCompletedFirstSync)) {
    return <LoadingSkeleton />;
  }
  return <EmptyState icon={Trash} title="Trash is empty" message={RETENTION_TEXT} />;
}

export function TrashScreen({ navigation }) {
  const now = useNow();
  const dispatchWithToast = useDispatchWithToast();
  const leads = useSelector(state => selectRestorableLeads(state, now));

  function handleRestore(leadId) {
    const openLead = () => navigation.navigate(ROUTES.leadDetail, { leadId });
    return dispatchWithToast(restoreLead(leadId), {
      successMessage: 'Lead restored',
      toastAction: { label: 'Open', onPress: openLead },
    });
  }

  function renderLead({ item: lead }) {
    return (
      <View style={styles.row}>
        <DeletedLeadCard lead={lead} now={now} onRestore={() => handleRestore(lead.id)} />
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      <SyncBanner />
      {leads.length > 0 && (
        <ThemedText color="textSecondary">{`${RETENTION_TEXT} Their follow-ups stay cancelled.`}</ThemedText>
      )}
    </View>
  );

  return (
    <ScreenContainer edges={['top', 'bottom']}>
      <ScreenHeader
        title="Trash"
        subtitle={leads.length > 0 && formatCount(leads.length, 'lead')}
        onBack={navigation.goBack}
      />
      <FlashList
        data={leads}
        keyExtractor={lead => lead.id}
        renderItem={renderLead}
        ListHeaderComponent={header}
        ListEmptyComponent={EmptyTrash}
        contentContainerStyle={styles.content}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  header: { gap: spacing.md, paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.sm },
});

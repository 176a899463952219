import { TRASH_RETENTION_DAYS } from '@leadlark/domain/limits';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { SearchField } from '../../../design-system/components/SearchField.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { useNow } from '../../../hooks/useNow.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { SyncedRecordList } from '../../sync-status/components/SyncedRecordList.jsx';
import { DeletedLeadCard } from '../components/DeletedLeadCard.jsx';
import { selectRestorableLeads, selectTrashLeads } from '../trashSelectors.js';
import { restoreLead } from '../trashThunks.js';

const RETENTION_TEXT = `Deleted leads can be restored with their history for ${TRASH_RETENTION_DAYS} days, and are then erased.`;

export function TrashScreen({ navigation }) {
  const now = useNow();
  const dispatchWithToast = useDispatchWithToast();
  const [query, setQuery] = useState('');
  // A restored lead keeps its row, so that a double tap cannot restore the next lead too.
  const [retainedLeads, setRetainedLeads] = useState([]);
  const restorableCount = useSelector(state => selectRestorableLeads(state, now).length);
  const leads = useSelector(state => selectTrashLeads(state, { now, query, retainedLeads }));

  function handleRestore(lead) {
    const openLead = () => navigation.navigate(ROUTES.leadDetail, { leadId: lead.id });
    setRetainedLeads(previousLeads => [...previousLeads, lead]);
    return dispatchWithToast(restoreLead(lead.id), {
      successMessage: 'Lead restored',
      toastAction: { label: 'Open', onPress: openLead },
    });
  }

  const emptyState = query ? (
    <EmptyState icon={Search} title="No matches" message="Try another name or phone number." />
  ) : (
    <EmptyState icon={Trash} title="Trash is empty" message={RETENTION_TEXT} />
  );

  return (
    <ScreenContainer>
      <ScreenHeader
        title="Trash"
        subtitle={restorableCount > 0 && formatCount(restorableCount, 'lead')}
        onBack={navigation.goBack}
      />
      {(leads.length > 0 || query !== '') && (
        <View style={styles.search}>
          <SearchField label="Search Trash" value={query} onChangeText={setQuery} />
        </View>
      )}
      <SyncedRecordList
        records={leads}
        renderRecord={lead => (
          <DeletedLeadCard lead={lead} now={now} onRestore={() => handleRestore(lead)} />
        )}
        explanation={`${RETENTION_TEXT} Their follow-ups stay cancelled.`}
        emptyState={emptyState}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});

import { FlashList } from '@shopify/flash-list';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { useNow } from '../../../hooks/useNow.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectHasCompletedFirstSync } from '../../../sync/syncSelectors.js';
import { SyncBanner } from '../../sync-status/components/SyncBanner.jsx';
import { DuplicateGroupCard } from '../components/DuplicateGroupCard.jsx';
import { selectDuplicateGroups } from '../duplicateSelectors.js';

function EmptyDuplicateList() {
  if (!useSelector(selectHasCompletedFirstSync)) {
    return <LoadingSkeleton />;
  }
  return (
    <EmptyState
      icon={CopyCheck}
      tone="green"
      title="No duplicates"
      message="Leads that share a phone number appear here, so that you can merge them."
    />
  );
}

export function DuplicateListScreen({ navigation }) {
  const now = useNow();
  const groups = useSelector(selectDuplicateGroups);

  function renderGroup({ item: group }) {
    const leadIds = group.nextPair.map(lead => lead.id);
    return (
      <View style={styles.row}>
        <DuplicateGroupCard
          group={group}
          now={now}
          onCompare={() => navigation.navigate(ROUTES.leadMerge, { leadIds })}
        />
      </View>
    );
  }

  return (
    <ScreenContainer edges={['top', 'bottom']}>
      <ScreenHeader
        title="Duplicates"
        subtitle={groups.length > 0 && formatCount(groups.length, 'shared phone number')}
        onBack={navigation.goBack}
      />
      <FlashList
        data={groups}
        keyExtractor={group => group.phone}
        renderItem={renderGroup}
        ListHeaderComponent={<SyncBanner style={styles.banner} />}
        ListEmptyComponent={EmptyDuplicateList}
        contentContainerStyle={styles.content}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  banner: { marginBottom: spacing.md },
  row: { paddingBottom: spacing.md },
});

import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { selectHasCompletedFirstSync } from '../../../sync/syncSelectors.js';
import { SyncBanner } from './SyncBanner.jsx';

/** FlashList would otherwise add a record that sorts first above the visible area. */
const NO_POSITION_ANCHORING = { disabled: true };

/**
 * A screen's list of cards under the sync banner. A skeleton replaces emptyState until the first sync
 * has completed.
 */
export function SyncedRecordList({
  records,
  getKey = record => record.id,
  renderRecord,
  explanation,
  emptyState,
}) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const hasCompletedFirstSync = useSelector(selectHasCompletedFirstSync);
  const header = (
    <>
      <SyncBanner style={styles.headerItem} />
      {explanation && records.length > 0 ? (
        <ThemedText color="textSecondary" style={styles.headerItem}>
          {explanation}
        </ThemedText>
      ) : null}
    </>
  );

  return (
    <FlashList
      data={records}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderRecord(item)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={hasCompletedFirstSync ? emptyState : <LoadingSkeleton />}
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  headerItem: { marginBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
});

import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../design-system/components/Button.jsx';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { ScreenFooter } from '../../../design-system/components/ScreenFooter.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { selectHasCompletedFirstSync } from '../../../sync/syncSelectors.js';
import { SyncBanner } from '../../sync-status/components/SyncBanner.jsx';

/** The body of the Categories, Tags and Message templates screens. */
export function SettingList({
  records,
  renderRecord,
  icon,
  emptyTitle,
  explanation,
  addLabel,
  onAdd,
}) {
  const hasCompletedFirstSync = useSelector(selectHasCompletedFirstSync);
  const header = (
    <View style={styles.header}>
      <SyncBanner />
      {records.length > 0 && <ThemedText color="textSecondary">{explanation}</ThemedText>}
    </View>
  );
  const emptyState = <EmptyState icon={icon} title={emptyTitle} message={explanation} />;

  return (
    <>
      <FlashList
        data={records}
        keyExtractor={record => record.id}
        renderItem={({ item }) => <View style={styles.row}>{renderRecord(item)}</View>}
        ListHeaderComponent={header}
        ListEmptyComponent={hasCompletedFirstSync ? emptyState : <LoadingSkeleton />}
        // Otherwise a new record that sorts first is added above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>
        <Button label={addLabel} icon={Plus} size="large" onPress={onAdd} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.sm },
});

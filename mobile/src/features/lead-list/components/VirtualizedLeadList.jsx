import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useOpenLead } from '../useOpenLead.js';

/** FlashList would otherwise keep the old first row at the top and hide a new lead above it. */
const SCROLL_ANCHORING = { disabled: true };

function RowSeparator() {
  return <View style={styles.separator} />;
}

/**
 * renderCard receives the props of SelectableLeadCard. selection, from useLeadSelection, is optional.
 * A change of scrollResetKey scrolls to the top.
 */
export function VirtualizedLeadList({
  leads,
  selection,
  renderCard,
  scrollResetKey,
  ...listProps
}) {
  const listRef = useRef(null);
  const openLead = useOpenLead();
  const isSelecting = selection?.isSelecting ?? false;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderItem({ item: lead }) {
    return renderCard({
      lead,
      isSelecting,
      isSelected: isSelecting && selection.selectedIds.has(lead.id),
      onPress: isSelecting ? selection.toggleLead : openLead,
      onLongPress: selection?.toggleLead,
    });
  }

  return (
    <FlashList
      ref={listRef}
      role="list"
      data={leads}
      keyExtractor={lead => lead.id}
      renderItem={renderItem}
      ItemSeparatorComponent={RowSeparator}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.sm },
});

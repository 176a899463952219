import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetContentContext } from '../contexts.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { spacing } from '../tokens/layout.js';
import { SheetPortal } from './sheet/SheetPortal.jsx';

/**
 * A sheet as tall as its content, which scrolls beyond the screen's height. `onClose` reports that
 * the user dismissed it; the caller then sets `visible` to false. The content is rendered in
 * DesignSystemProvider, so contexts provided below that, such as a screen's, are not available.
 */
export function BottomSheet({ padded = true, children, ...sheetProps }) {
  return (
    <SheetPortal {...sheetProps}>
      <SheetScrollView padded={padded}>{children}</SheetScrollView>
    </SheetPortal>
  );
}

/** A BottomSheet whose content is a virtualized list. `listProps` are FlatList props. */
export function ListBottomSheet({ listProps, ...sheetProps }) {
  return (
    <SheetPortal {...sheetProps}>
      <SheetList {...listProps} />
    </SheetPortal>
  );
}

function SheetScrollView({ padded, children }) {
  const { bottomPadding, footer, footerHeight } = useContext(SheetContentContext);
  // The footer overlaps the scroll view, so the platform would count a focused input under it as visible.
  const marginBottom = useIsKeyboardVisible() && footer ? footerHeight : 0;

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={{ marginBottom }}>
      <View style={[padded && styles.padded, { paddingBottom: bottomPadding }]}>{children}</View>
    </BottomSheetScrollView>
  );
}

function SheetList(listProps) {
  const { bottomPadding } = useContext(SheetContentContext);

  return (
    <BottomSheetFlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={16}
      ListFooterComponent={<View style={{ height: bottomPadding }} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  padded: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});

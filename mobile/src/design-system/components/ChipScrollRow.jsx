import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../tokens/layout.js';

/** One horizontally scrolling line of chips. It spans the screen and adds the screen margins. */
export function ChipScrollRow({ children, style }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});

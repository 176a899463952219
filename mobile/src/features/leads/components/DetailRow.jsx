import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useIsLargeText } from '../../../design-system/hooks/useIsLargeText.js';
import { spacing } from '../../../design-system/tokens/layout.js';

/** The value is text or children. With isLink, a parent handles presses and accessibility. */
export function DetailRow({ label, text, isLink = false, children }) {
  const isStacked = useIsLargeText();

  return (
    <View accessible={!isLink} style={[styles.row, !isStacked && styles.inlineRow]}>
      <ThemedText color="textSecondary">{label}</ThemedText>
      <View style={[styles.values, !isStacked && styles.inlineValues]}>
        {children ?? (
          <ThemedText
            variant="bodyBold"
            color={isLink ? 'textAccent' : 'textPrimary'}
            align={isStacked ? 'left' : 'right'}
            selectable={!isLink}
            style={styles.text}
          >
            {text}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  inlineRow: { flexDirection: 'row', gap: spacing.lg },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  inlineValues: { flex: 1, justifyContent: 'flex-end' },
  text: { width: '100%' },
});

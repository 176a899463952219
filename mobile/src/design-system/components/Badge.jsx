import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { radii, spacing } from '../tokens/layout.js';
import { ThemedText } from './ThemedText.jsx';

export function Badge({ label, tone = 'slate', icon: Icon, style }) {
  const { text, background, border } = useTheme().tones[tone];

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: background, borderColor: border }]}>
        {Icon && <Icon size={12} color={text} strokeWidth={2.5} />}
        <ThemedText variant="captionBold" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the pill at its content width when a column parent stretches the container.
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { spacing } from '../tokens/layout.js';
import { Card } from './Card.jsx';
import { IconTile } from './IconTile.jsx';
import { ThemedText } from './ThemedText.jsx';

const MIN_TILE_WIDTH = 136;
const MAX_FULL_SIZE_VALUE_LENGTH = 7;

export function MetricTile({ label, value, caption, captionTone, icon, tone, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isLongValue = String(value).length > MAX_FULL_SIZE_VALUE_LENGTH;

  return (
    <Card
      accessible
      aria-label={caption ? `${label}, ${value}, ${caption}` : `${label}, ${value}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * Math.max(fontScale, 1) }]}
    >
      {icon && (
        <View style={styles.iconRow}>
          <IconTile icon={icon} tone={tone} size={32} />
          {onPress && <ChevronRight size={16} color={colors.textTertiary} />}
        </View>
      )}
      <ThemedText
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isLongValue && styles.longValue}
      >
        {value}
      </ThemedText>
      <ThemedText variant="label" color="textSecondary">
        {label}
      </ThemedText>
      {caption ? (
        <ThemedText variant="caption" color="textTertiary" tone={captionTone}>
          {caption}
        </ThemedText>
      ) : null}
    </Card>
  );
}

/** Lays MetricTiles out in two columns, or in one when the text is large. */
export function MetricGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs, padding: 14 },
  longValue: { fontSize: 20 },
  iconRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
});

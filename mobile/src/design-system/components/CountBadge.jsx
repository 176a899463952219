import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { maxFontScales } from '../tokens/typography.js';
import { ThemedText } from './ThemedText.jsx';

const MAX_DISPLAYED_COUNT = 99;

/** The control that shows this badge must include `count` in its own accessibility text. */
export function CountBadge({ count, style }) {
  const styles = useThemedStyles(createStyles);
  if (!count) {
    return null;
  }

  return (
    <View style={[styles.badge, style]}>
      <ThemedText
        variant="captionBold"
        color="textOnPrimary"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.destructive,
  },
  count: { fontSize: 11, lineHeight: 18 },
});

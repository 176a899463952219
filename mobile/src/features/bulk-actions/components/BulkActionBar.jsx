import { View } from 'react-native';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';
import { maxFontScales } from '../../../design-system/tokens/typography.js';

/** Each action is { label, icon, onPress }. */
export function BulkActionBar({ actions, disabled }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View role="toolbar" style={styles.bar}>
      {actions.map(({ label, icon: Icon, onPress }) => (
        <ScalePressable
          key={label}
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          style={styles.action}
        >
          <Icon size={21} color={colors.textOnPrimary} />
          <ThemedText
            variant="captionBold"
            color="textOnPrimary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {label}
          </ThemedText>
        </ScalePressable>
      ))}
    </View>
  );
}

const createStyles = ({ colors, elevation, radii, sizes, spacing }) => ({
  bar: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    bottom: spacing.md,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    ...elevation.floating,
  },
  action: {
    flex: 1,
    minHeight: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
});

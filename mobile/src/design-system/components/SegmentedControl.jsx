import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { maxFontScales } from '../tokens/typography.js';
import { ScalePressable } from './ScalePressable.jsx';
import { ThemedText } from './ThemedText.jsx';

/**
 * `label` is the group's accessible name. An option is { value, label }. Set `compact` inside a row:
 * Yoga gives a container with growing children the whole row, which leaves its siblings no width.
 */
export function SegmentedControl({ label, options, value, onChange, compact = false, style }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.target, !compact && styles.growingTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <ThemedText
                variant="bodyBold"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={maxFontScales.title}
              >
                {option.label}
              </ThemedText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const createStyles = ({ colors, elevation, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexShrink: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  growingTarget: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - SEGMENT_INSET,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceSelected,
    ...elevation.card,
  },
});

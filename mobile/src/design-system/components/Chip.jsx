import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { ScalePressable } from './ScalePressable.jsx';
import { ThemedText } from './ThemedText.jsx';
import { ToneDot } from './ToneDot.jsx';

/** `tone` colours the icon, or adds a dot when there is no icon. */
export function Chip({
  label,
  selected = false,
  tone,
  icon: Icon,
  trailingIcon: TrailingIcon,
  role = 'button',
  style,
  ...pressableProps
}) {
  const { colors, tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const textColor = selected ? tones.violet.text : colors.textSecondary;
  const stateProps =
    role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected };

  return (
    <ScalePressable
      role={role}
      aria-label={label}
      haptic="selection"
      style={[styles.target, style]}
      {...stateProps}
      {...pressableProps}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {Icon && <Icon size={15} color={tone ? tones[tone].solid : textColor} strokeWidth={2.3} />}
        {!Icon && tone && <ToneDot tone={tone} />}
        <ThemedText variant="label" numberOfLines={1} style={[styles.label, { color: textColor }]}>
          {label}
        </ThemedText>
        {TrailingIcon && <TrailingIcon size={14} color={textColor} strokeWidth={2.4} />}
      </View>
    </ScalePressable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing, tones }) => ({
  // The padding extends the 36-point pill to a full touch target and spaces wrapped rows.
  target: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selectedPill: {
    borderColor: colors.textAccent,
    backgroundColor: tones.violet.background,
    boxShadow: `inset 0 0 0 0.5px ${colors.textAccent}`,
  },
  label: { flexShrink: 1 },
});

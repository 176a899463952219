import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { spacing } from '../tokens/layout.js';
import { createFieldStyles } from './fieldStyles.js';
import { ScalePressable } from './ScalePressable.jsx';
import { ThemedText } from './ThemedText.jsx';
import { ToneDot } from './ToneDot.jsx';

/** A button that looks like a field and opens a picker. */
export function FieldButton({
  label,
  valueText,
  placeholder,
  error,
  tone,
  icon: Icon,
  trailingIcon: TrailingIcon,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const fieldStyles = useThemedStyles(createFieldStyles);

  return (
    <ScalePressable
      aria-label={label}
      aria-valuetext={valueText || placeholder}
      accessibilityHint={error}
      haptic="selection"
      style={[fieldStyles.outline, Boolean(error) && fieldStyles.invalid, style]}
      {...pressableProps}
    >
      {Icon && <Icon size={18} color={colors.textTertiary} />}
      {tone && <ToneDot tone={tone} size={10} />}
      <ThemedText
        variant="input"
        color={valueText ? 'textPrimary' : 'textTertiary'}
        numberOfLines={2}
        style={[styles.value, TrailingIcon && styles.growingValue]}
      >
        {valueText || placeholder}
      </ThemedText>
      {TrailingIcon && <TrailingIcon size={18} color={colors.textTertiary} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, marginVertical: spacing.sm },
  // Yoga measures a button with a growing child at full width, so two could not share a row.
  growingValue: { flexGrow: 1 },
});

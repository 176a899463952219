import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePendingAction } from '../hooks/usePendingAction.js';
import { useTheme } from '../hooks/useTheme.js';
import { radii, sizes, spacing } from '../tokens/layout.js';
import { getButtonColors } from './buttonColors.js';
import { ScalePressable } from './ScalePressable.jsx';
import { ThemedText } from './ThemedText.jsx';

const TEXT_VARIANTS = { small: 'label', medium: 'bodyBold', large: 'subheading' };
const ICON_SIZES = { small: 16, medium: 18, large: 20 };

/** While a promise returned by `onPress` is pending, shows a spinner and ignores presses. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'violet',
  size = 'medium',
  icon: Icon,
  loading = false,
  style,
  ...pressableProps
}) {
  const { text, background, border } = getButtonColors(useTheme(), tone)[variant];
  const [runAction, isPending] = usePendingAction(onPress);
  const isBusy = loading || isPending;

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      haptic={isBusy ? null : 'impact'}
      onPress={loading ? undefined : runAction}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background, borderColor: border },
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {!isBusy && Icon && <Icon size={ICON_SIZES[size]} color={text} strokeWidth={2.2} />}
      <ThemedText
        variant={TEXT_VARIANTS[size]}
        align="center"
        style={[styles.label, { color: text }]}
      >
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  medium: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  large: { minHeight: sizes.largeButton, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
});

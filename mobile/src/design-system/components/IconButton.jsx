import { StyleSheet } from 'react-native';
import { usePendingAction } from '../hooks/usePendingAction.js';
import { useTheme } from '../hooks/useTheme.js';
import { radii, sizes } from '../tokens/layout.js';
import { getButtonColors } from './buttonColors.js';
import { ScalePressable } from './ScalePressable.jsx';

/** `label` is the accessible name. `variant` and `tone` are those of Button. */
export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'violet',
  style,
  ...pressableProps
}) {
  const { text, background, border } = getButtonColors(useTheme(), tone)[variant];
  const [runAction, isPending] = usePendingAction(onPress);

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isPending}
      onPress={runAction}
      style={[styles.button, { backgroundColor: background, borderColor: border }, style]}
      {...pressableProps}
    >
      <Icon size={21} color={text} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
});

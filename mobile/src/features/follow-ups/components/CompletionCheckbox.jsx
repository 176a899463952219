import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { usePendingAction } from '../../../design-system/hooks/usePendingAction.js';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';

export function CompletionCheckbox({ label, checked, disabled, onPress }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [runAction] = usePendingAction(onPress);

  return (
    <ScalePressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      haptic={checked ? 'selection' : 'success'}
      disabled={disabled}
      onPress={runAction}
      style={styles.target}
    >
      <View style={[styles.circle, checked && styles.checkedCircle]}>
        <Check size={14} strokeWidth={3} color={checked ? colors.surface : colors.borderStrong} />
      </View>
    </ScalePressable>
  );
}

const createStyles = ({ colors, radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.controlInactive,
  },
  checkedCircle: { borderColor: colors.success, backgroundColor: colors.success },
});

import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';

/** The decorative box or circle of a control that carries the checked state itself. */
export function SelectionMark({ checked, round = false }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View aria-hidden style={[styles.mark, round && styles.round, checked && styles.checked]}>
      {checked && <Check size={14} color={colors.textOnPrimary} strokeWidth={3.2} />}
    </View>
  );
}

const createStyles = ({ colors, radii, tones }) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.controlInactive,
  },
  round: { borderRadius: radii.pill },
  checked: { borderColor: tones.violet.solid, backgroundColor: tones.violet.solid },
});

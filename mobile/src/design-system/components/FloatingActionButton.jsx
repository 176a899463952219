import Plus from 'lucide-react-native/icons/plus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { ScalePressable } from './ScalePressable.jsx';

/** Set `aboveTabBar` on a tab screen, where the tab bar already covers the bottom inset. */
export function FloatingActionButton({ label, onPress, aboveTabBar = false }) {
  const { colors, spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const position = {
    right: spacing.screen + insets.right,
    bottom: spacing.screen + (aboveTabBar ? 0 : insets.bottom),
  };

  return (
    <ScalePressable aria-label={label} onPress={onPress} style={[styles.button, position]}>
      <Plus size={26} color={colors.textOnPrimary} strokeWidth={2.4} />
    </ScalePressable>
  );
}

const createStyles = ({ colors, elevation, radii, sizes }) => ({
  button: {
    position: 'absolute',
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    ...elevation.floating,
  },
});

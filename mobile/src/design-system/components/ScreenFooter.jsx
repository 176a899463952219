import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { spacing } from '../tokens/layout.js';

/** A bar of actions at the bottom of a screen or sheet, clear of the home bar. */
export function ScreenFooter(viewProps) {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;

  return <View style={[styles.footer, { paddingBottom }]} {...viewProps} />;
}

const createStyles = ({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
  },
});

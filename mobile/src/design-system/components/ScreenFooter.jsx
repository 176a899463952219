import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../contexts.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { spacing } from '../tokens/layout.js';
import { maxFontScales } from '../tokens/typography.js';

/** A bar of actions at the bottom of a screen or sheet, clear of the home bar. */
export function ScreenFooter(viewProps) {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;

  return (
    <MaxFontScaleContext value={maxFontScales.title}>
      <View style={[styles.footer, { paddingBottom }]} {...viewProps} />
    </MaxFontScaleContext>
  );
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

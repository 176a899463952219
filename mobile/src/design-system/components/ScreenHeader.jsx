import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { MaxFontScaleContext } from '../contexts.js';
import { spacing } from '../tokens/layout.js';
import { maxFontScales } from '../tokens/typography.js';
import { IconButton } from './IconButton.jsx';
import { ThemedText } from './ThemedText.jsx';

/** Shows a tab's large title or, with `onBack`, a back button and a compact title. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backIcon = ArrowLeft,
  backLabel = 'Back',
  actions,
}) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={backIcon} label={backLabel} onPress={onBack} style={styles.back} />
      )}
      <View style={styles.titles}>
        {title ? (
          <ThemedText
            role="heading"
            variant={onBack ? 'heading' : 'largeTitle'}
            numberOfLines={1}
            adjustsFontSizeToFit={!onBack}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {title}
          </ThemedText>
        ) : null}
        {subtitle ? (
          <ThemedText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.title}
          >
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {actions ? (
        <View style={styles.actions}>
          <MaxFontScaleContext value={maxFontScales.compact}>{actions}</MaxFontScaleContext>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  back: { marginLeft: -spacing.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

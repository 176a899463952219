import { ScrollView, View } from 'react-native';
import { MaxFontScaleContext } from '../contexts.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { maxFontScales } from '../tokens/typography.js';
import { ScalePressable } from './ScalePressable.jsx';
import { ThemedText } from './ThemedText.jsx';

/**
 * A sticky header is measured at its unscrolled position, so any finger movement would count as
 * leaving the tab and cancel the press (react-native#51763). Scrolling still cancels it.
 */
const PRESS_RETENTION_OFFSET = { bottom: Number.MAX_SAFE_INTEGER };

/** Opaque, so that it can be a sticky header. An option is { value, label, count }. */
export function UnderlineTabs({ options, value, onChange }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.bar}>
      <MaxFontScaleContext value={maxFontScales.title}>
        <ScrollView
          role="tablist"
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tabs}
        >
          {options.map(option => (
            <UnderlineTab
              key={option.value}
              option={option}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ScrollView>
      </MaxFontScaleContext>
    </View>
  );
}

function UnderlineTab({ option: { label, count }, isSelected, onPress }) {
  const styles = useThemedStyles(createStyles);

  return (
    <ScalePressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={count ? String(count) : undefined}
      haptic="selection"
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPress={onPress}
      style={styles.tab}
    >
      <ThemedText variant="bodyBold" color={isSelected ? 'textAccent' : 'textSecondary'}>
        {label}
      </ThemedText>
      {count > 0 && (
        <ThemedText variant="captionBold" color="textSecondary" style={styles.count}>
          {count}
        </ThemedText>
      )}
      {isSelected && <View style={styles.underline} />}
    </ScalePressable>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    minHeight: 48,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
  },
  count: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
  underline: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.textAccent,
  },
});

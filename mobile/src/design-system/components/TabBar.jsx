import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { maxFontScales } from '../tokens/typography.js';
import { CountBadge } from './CountBadge.jsx';
import { ScalePressable } from './ScalePressable.jsx';
import { ThemedText } from './ThemedText.jsx';

/** A tab is { key, label, icon, count, countLabel }; screen readers say countLabel ("3 overdue"). */
export function TabBar({ tabs, activeKey, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(tab => (
        <TabBarButton
          key={tab.key}
          tab={tab}
          isActive={tab.key === activeKey}
          onPress={() => onSelect(tab.key)}
        />
      ))}
    </View>
  );
}

function TabBarButton({ tab: { label, icon: Icon, count, countLabel }, isActive, onPress }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const color = isActive ? 'textAccent' : 'textTertiary';

  return (
    <ScalePressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      // Android keeps announcing the previous text when the value becomes undefined.
      aria-valuetext={count ? (countLabel ?? String(count)) : ''}
      haptic="selection"
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        {isActive && <View style={styles.pill} />}
        <View>
          <Icon size={22} color={colors[color]} strokeWidth={isActive ? 2.3 : 2} />
        </View>
        <CountBadge count={count} style={styles.count} />
      </View>
      <ThemedText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing, tones }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  icon: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  pill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: tones.violet.background,
  },
  count: { position: 'absolute', top: -2, right: spacing.xs },
  label: { fontSize: 11, lineHeight: 16 },
});

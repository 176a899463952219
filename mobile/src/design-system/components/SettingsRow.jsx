import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { spacing } from '../tokens/layout.js';
import { IconTile } from './IconTile.jsx';
import { rowStyles } from './rowStyles.js';
import { RowText } from './RowText.jsx';
import { ScalePressable } from './ScalePressable.jsx';
import { ThemedText } from './ThemedText.jsx';

/** With less room for the text, the badge wraps under it. */
const MIN_TEXT_WIDTH = 88;

function TextWithBadge({ badge, children }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.textWithBadge}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
      {badge}
    </View>
  );
}

/** A row with `onPress` is one control, so its `leading` and `trailing` must not be interactive. */
export function SettingsRow({
  label,
  description,
  value,
  icon,
  tone,
  leading,
  badge,
  trailing,
  onPress,
  destructive = false,
  showChevron = !destructive,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const text = (
    <RowText label={label} description={description} color={destructive ? 'error' : undefined} />
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={destructive ? 'red' : tone} /> : leading}
      {badge ? <TextWithBadge badge={badge}>{text}</TextWithBadge> : text}
      {value ? (
        <ThemedText color="textSecondary" align="right" numberOfLines={2} style={rowStyles.value}>
          {value}
        </ThemedText>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={[rowStyles.row, style]}>{content}</View>;
  }
  return (
    <ScalePressable
      aria-label={label}
      aria-valuetext={value ? String(value) : undefined}
      accessibilityHint={description}
      haptic="selection"
      onPress={onPress}
      style={[rowStyles.row, style]}
      {...pressableProps}
    >
      {content}
      {showChevron && <ChevronRight size={18} color={colors.textTertiary} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  textWithBadge: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
});

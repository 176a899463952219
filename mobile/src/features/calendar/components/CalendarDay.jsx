import { format } from 'date-fns/format';
import { View } from 'react-native';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';
import { maxFontScales } from '../../../design-system/tokens/typography.js';

const DOT_TONES = { overdue: 'red', upcoming: 'violet', done: 'green' };

function getTextColor({ isSelected, isToday, isOutsideMonth }) {
  if (isSelected) {
    return 'textOnPrimary';
  }
  if (isToday) {
    return 'textAccent';
  }
  return isOutsideMonth ? 'textTertiary' : 'textPrimary';
}

/** counts comes from countFollowUps; each kind that the day has gets one dot. */
export function CalendarDay({ day, counts, isSelected, isToday, isOutsideMonth, onPress }) {
  const { colors, tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const kinds = Object.keys(DOT_TONES).filter(kind => counts[kind] > 0);
  const labelParts = [format(day, 'EEEE d MMMM'), ...kinds.map(kind => `${counts[kind]} ${kind}`)];

  return (
    <ScalePressable
      aria-label={labelParts.join(', ')}
      aria-selected={isSelected}
      accessibilityHint={isToday ? 'Today' : undefined}
      haptic="selection"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, isToday && styles.todayCell, isSelected && styles.selectedCell]}>
        <ThemedText
          variant={isOutsideMonth ? 'body' : 'bodyBold'}
          color={getTextColor({ isSelected, isToday, isOutsideMonth })}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {day.getDate()}
        </ThemedText>
        <View style={styles.dots}>
          {kinds.map(kind => (
            <View
              key={kind}
              style={[
                styles.dot,
                kind === 'overdue' && styles.overdueDot,
                {
                  backgroundColor: isSelected ? colors.textOnPrimary : tones[DOT_TONES[kind]].solid,
                },
              ]}
            />
          ))}
        </View>
      </View>
    </ScalePressable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing, tones }) => ({
  target: {
    width: '100%',
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cell: {
    width: 40,
    maxWidth: '86%',
    minHeight: 40,
    alignItems: 'center',
    paddingTop: 6,
    borderRadius: radii.control,
  },
  todayCell: { backgroundColor: tones.violet.background },
  selectedCell: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: spacing.xxs, paddingVertical: spacing.xxs },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  // A dash, so that colour is not the only difference between overdue and done.
  overdueDot: { width: 11 },
});

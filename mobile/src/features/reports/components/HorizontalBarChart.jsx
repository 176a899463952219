import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { sizes, spacing } from '../../../design-system/tokens/layout.js';
import { Figure } from './Figure.jsx';

const BAR_HEIGHT = 8;
const BAR_PROPS = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

/** A row is `{ label, caption?, value, valueText, onPress }`. maxValue or more fills the bar. */
export function HorizontalBarChart({ rows, maxValue, tone }) {
  const { colors, tones } = useTheme();

  return rows.map(({ label, caption, value, valueText, onPress }, index) => (
    <Figure
      key={index}
      label={[label, valueText, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.labels}>
          <ThemedText variant="bodyBold" numberOfLines={2} style={styles.label}>
            {label}
          </ThemedText>
          {caption ? (
            <ThemedText variant="caption" color="textTertiary">
              {caption}
            </ThemedText>
          ) : null}
        </View>
        <ThemedText variant="bodyBold">{valueText}</ThemedText>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...BAR_PROPS} width="100%" fill={colors.skeleton} />
        <Rect
          {...BAR_PROPS}
          width={`${Math.min(value / maxValue, 1) * 100}%`}
          fill={tones[tone].solid}
        />
      </Svg>
    </Figure>
  ));
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.sm },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});

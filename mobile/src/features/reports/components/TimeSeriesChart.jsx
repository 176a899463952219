import { StyleSheet, View } from 'react-native';
import { G, Line, Rect, Svg, Text as SvgText } from 'react-native-svg';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { ToneDot } from '../../../design-system/components/ToneDot.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatInteger } from '../../../formatting/text.js';
import { describeInterval } from '../periodText.js';

const SERIES = [
  { field: 'createdCount', label: 'New', tone: 'violet' },
  { field: 'convertedCount', label: 'Converted', tone: 'green' },
];

const CHART_HEIGHT = 164;
const BASELINE_Y = 142;
const MAX_BAR_HEIGHT = 124;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 3;
const LABEL_FONT_SIZE = 11;
const LABEL_OFFSET = 5;
/** Fractions of the width of one interval. */
const BAR_WIDTH = 0.36;
const BAR_CENTERS = [0.29, 0.71];

/** A bar is three characters wide. The text alternative and the spreadsheet have the exact count. */
function formatBarLabel(count) {
  return count < 1000 ? String(count) : `${Number((count / 1000).toPrecision(2))}k`;
}

function describePoint({ label, createdCount, convertedCount }) {
  return `${label}: ${formatInteger(createdCount)} new, ${formatInteger(convertedCount)} converted.`;
}

/** centerX and width are percentages of the chart's width. */
function Bar({ count, maxCount, centerX, width, tone }) {
  const { colors, fontFamilies, tones } = useTheme();
  const height = count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);

  return (
    <G>
      <Rect
        x={`${centerX - width / 2}%`}
        y={BASELINE_Y - height}
        width={`${width}%`}
        height={height}
        rx={BAR_RADIUS}
        fill={tones[tone].solid}
      />
      <SvgText
        x={`${centerX}%`}
        y={BASELINE_Y - height - LABEL_OFFSET}
        textAnchor="middle"
        fontFamily={count === 0 ? fontFamilies.medium : fontFamilies.bold}
        fontSize={maxCount < 100 ? LABEL_FONT_SIZE : LABEL_FONT_SIZE - 2}
        fill={count === 0 ? colors.textTertiary : tones[tone].text}
      >
        {formatBarLabel(count)}
      </SvgText>
    </G>
  );
}

export function TimeSeriesChart({ timeSeries, periodType }) {
  const { colors, fontFamilies } = useTheme();
  const points = timeSeries.map(point => ({
    ...point,
    ...describeInterval(point.interval, periodType),
  }));
  const maxCount = Math.max(...points.flatMap(point => SERIES.map(({ field }) => point[field])));
  const intervalWidth = 100 / points.length;

  return (
    <View accessible role="img" aria-label={points.map(describePoint).join(' ')}>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Line x1="0" x2="100%" y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.borderStrong} />
        {points.map((point, pointIndex) => (
          <G key={point.interval.start}>
            {SERIES.map(({ field, tone }, seriesIndex) => (
              <Bar
                key={field}
                count={point[field]}
                maxCount={maxCount}
                centerX={(pointIndex + BAR_CENTERS[seriesIndex]) * intervalWidth}
                width={BAR_WIDTH * intervalWidth}
                tone={tone}
              />
            ))}
            <SvgText
              x={`${(pointIndex + 0.5) * intervalWidth}%`}
              y={CHART_HEIGHT - LABEL_OFFSET}
              textAnchor="middle"
              fontFamily={fontFamilies.medium}
              fontSize={LABEL_FONT_SIZE}
              fill={colors.textSecondary}
            >
              {point.axisLabel}
            </SvgText>
          </G>
        ))}
      </Svg>
      <View style={styles.legend}>
        {SERIES.map(({ label, tone }) => (
          <View key={label} style={styles.legendItem}>
            <ToneDot tone={tone} />
            <ThemedText variant="caption" color="textSecondary">
              {label}
            </ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

import { LEAD_STATUS_LABELS } from '@leadlark/domain/labels';
import { formatCompactMoney } from '@leadlark/domain/money';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { ToneDot } from '../../../design-system/components/ToneDot.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount, formatInteger } from '../../../formatting/text.js';
import { LEAD_STATUS_TONES } from '../../leads/leadOptions.js';
import { selectCurrency } from '../../organizations/organizationSelectors.js';
import { ChartCard } from '../../reports/components/ChartCard.jsx';
import { Figure } from '../../reports/components/Figure.jsx';
import { useDrillDown } from '../../reports/useDrillDown.js';

const BAR_HEIGHT = 18;
const SEGMENT_RADIUS = 6;
const SEGMENT_GAP = 2;
/** Keeps one lead among thousands visible. */
const MIN_SEGMENT_SHARE = 0.025;
const MIN_LEGEND_ITEM_WIDTH = 80;

/** Returns `{ status, x, width }`, in percent of the bar, for each stage that has leads. */
function layOutSegments({ stages, leadCount }) {
  const getWeight = stage => Math.max(stage.leads.length / leadCount, MIN_SEGMENT_SHARE);
  const sumWeights = summedStages => summedStages.reduce((sum, stage) => sum + getWeight(stage), 0);
  const visibleStages = stages.filter(stage => stage.leads.length > 0);
  const scale = 100 / sumWeights(visibleStages);
  return visibleStages.map((stage, index) => ({
    status: stage.status,
    x: sumWeights(visibleStages.slice(0, index)) * scale,
    width: getWeight(stage) * scale,
  }));
}

function StageFigure({ status, leads, totalValue }) {
  const { fontScale } = useWindowDimensions();
  const createDrillDown = useDrillDown();
  const valueText = formatCompactMoney(totalValue, useSelector(selectCurrency));

  return (
    <Figure
      label={`${LEAD_STATUS_LABELS[status]}, ${formatCount(leads.length, 'lead')}, ${valueText}`}
      onPress={createDrillDown({ title: LEAD_STATUS_LABELS[status], leads })}
      style={[styles.legendItem, { minWidth: MIN_LEGEND_ITEM_WIDTH * fontScale }]}
    >
      <View style={styles.legendLabel}>
        <ToneDot tone={LEAD_STATUS_TONES[status]} />
        <ThemedText variant="caption" color="textSecondary">
          {LEAD_STATUS_LABELS[status]}
        </ThemedText>
      </View>
      <ThemedText variant="heading" color={leads.length > 0 ? 'textPrimary' : 'textTertiary'}>
        {formatInteger(leads.length)}
      </ThemedText>
      <ThemedText variant="caption" color="textTertiary">
        {valueText}
      </ThemedText>
    </Figure>
  );
}

export function PipelineChart({ pipeline }) {
  const { colors, tones } = useTheme();

  return (
    <ChartCard title="Pipeline" caption={`${formatCount(pipeline.leadCount, 'lead')} in total`}>
      <View aria-hidden>
        <Svg width="100%" height={BAR_HEIGHT}>
          {layOutSegments(pipeline).map(({ status, x, width }) => (
            <Rect
              key={status}
              x={`${x}%`}
              width={`${width}%`}
              height={BAR_HEIGHT}
              rx={SEGMENT_RADIUS}
              fill={tones[LEAD_STATUS_TONES[status]].solid}
              stroke={colors.surface}
              strokeWidth={SEGMENT_GAP}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {pipeline.stages.map(stage => (
          <StageFigure key={stage.status} {...stage} />
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  legendItem: { width: '33%' },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

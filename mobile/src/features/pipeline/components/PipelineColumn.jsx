import { LEAD_STATUS_LABELS } from '@leadlark/domain/labels';
import { formatCompactMoney } from '@leadlark/domain/money';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { ToneDot } from '../../../design-system/components/ToneDot.jsx';
import { MaxFontScaleContext } from '../../../design-system/contexts.js';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';
import { maxFontScales } from '../../../design-system/tokens/typography.js';
import { formatCount, formatInteger } from '../../../formatting/text.js';
import { VirtualizedLeadList } from '../../lead-list/components/VirtualizedLeadList.jsx';
import { LEAD_STATUS_TONES } from '../../leads/leadOptions.js';
import { selectCurrency } from '../../organizations/organizationSelectors.js';
import { PipelineCard } from './PipelineCard.jsx';

export function PipelineColumn({ column, width, onMove, ...listProps }) {
  const styles = useThemedStyles(createStyles);
  const currency = useSelector(selectCurrency);
  const { status, leads, totalValue } = column;
  const label = LEAD_STATUS_LABELS[status];
  const tone = LEAD_STATUS_TONES[status];
  const valueText = formatCompactMoney(totalValue, currency);

  return (
    <View style={[styles.column, { width }]}>
      <MaxFontScaleContext value={maxFontScales.title}>
        <View
          accessible
          role="heading"
          aria-label={`${label}, ${formatCount(leads.length, 'lead')}, ${valueText}`}
          style={styles.header}
        >
          <ToneDot tone={tone} size={10} />
          <ThemedText variant="subheading">{label}</ThemedText>
          <Badge label={formatInteger(leads.length)} tone={tone} />
          <ThemedText variant="bodyBold" color="textSecondary" style={styles.totalValue}>
            {valueText}
          </ThemedText>
        </View>
      </MaxFontScaleContext>
      <VirtualizedLeadList
        aria-label={`${label} leads`}
        leads={leads}
        renderCard={cardProps => <PipelineCard onMove={onMove} {...cardProps} />}
        contentContainerStyle={styles.cards}
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={
          <ThemedText color="textSecondary" align="center" style={styles.emptyText}>
            No leads at this stage
          </ThemedText>
        }
        {...listProps}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  column: { overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.surfaceMuted },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  totalValue: { marginLeft: 'auto' },
  cards: { paddingHorizontal: spacing.sm, paddingBottom: sizes.floatingButtonClearance },
  emptyText: { padding: spacing.xxl },
});

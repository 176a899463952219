import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { SelectionMark } from '../../../design-system/components/SelectionMark.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { sizes, spacing } from '../../../design-system/tokens/layout.js';
import { NextFollowUpLabel } from '../../lead-list/components/NextFollowUpLabel.jsx';
import { PriorityIndicator } from '../../lead-list/components/PriorityIndicator.jsx';
import { SelectableLeadCard } from '../../lead-list/components/SelectableLeadCard.jsx';
import { useLeadSummary } from '../../lead-list/useLeadSummary.js';
import { SyncMark } from '../../sync-status/components/SyncMark.jsx';

/** onMove receives the lead's id. cardProps go to SelectableLeadCard. */
export const PipelineCard = memo(function PipelineCard({ lead, onMove, ...cardProps }) {
  const { assigneeName, valueText, dueText, isOverdue, accessibilityText } = useLeadSummary(lead);

  // The button is a sibling of the card, because a screen reader cannot focus a nested control.
  return (
    <View>
      <SelectableLeadCard
        lead={lead}
        aria-valuetext={accessibilityText}
        style={styles.card}
        {...cardProps}
      >
        <View style={styles.titles}>
          <ThemedText variant="bodyBold" numberOfLines={2}>
            {lead.name}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary" numberOfLines={1}>
            {assigneeName ?? formatPhoneNumber(lead.phone)}
          </ThemedText>
        </View>
        <View style={styles.details}>
          <PriorityIndicator priority={lead.priority} />
          {valueText && <ThemedText variant="captionBold">{valueText}</ThemedText>}
          <SyncMark recordId={lead.id} />
          {dueText && <NextFollowUpLabel dueText={dueText} isOverdue={isOverdue} />}
        </View>
        {cardProps.isSelecting && (
          <View style={styles.corner}>
            <SelectionMark checked={cardProps.isSelected} />
          </View>
        )}
      </SelectableLeadCard>
      {!cardProps.isSelecting && (
        <IconButton
          icon={ArrowRightLeft}
          label={`Move ${lead.name}`}
          variant="text"
          onPress={() => onMove(lead.id)}
          style={styles.corner}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  titles: { paddingRight: sizes.touchTarget - spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  corner: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

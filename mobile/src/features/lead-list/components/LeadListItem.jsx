import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { SelectionMark } from '../../../design-system/components/SelectionMark.jsx';
import { SwipeableRow } from '../../../design-system/components/SwipeableRow.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useIsLargeText } from '../../../design-system/hooks/useIsLargeText.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { useCallLead } from '../../calls/useCallLead.js';
import { LeadStatusBadge } from '../../leads/components/LeadStatusBadge.jsx';
import { SyncMark } from '../../sync-status/components/SyncMark.jsx';
import { useLeadSummary } from '../useLeadSummary.js';
import { NextFollowUpLabel } from './NextFollowUpLabel.jsx';
import { PriorityIndicator } from './PriorityIndicator.jsx';
import { SelectableLeadCard } from './SelectableLeadCard.jsx';

const AVATAR_SIZE = 44;

/** cardProps go to SelectableLeadCard. */
export const LeadListItem = memo(function LeadListItem({ lead, ...cardProps }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const callLead = useCallLead();
  const { assigneeName, valueText, dueText, isOverdue, accessibilityText } = useLeadSummary(lead);
  const swipeActions = [
    { label: 'Call', icon: Phone, tone: 'violet', onPress: () => callLead(lead) },
    {
      label: 'WhatsApp',
      icon: MessageCircle,
      tone: 'green',
      onPress: () =>
        navigation.navigate(ROUTES.composeMessage, { leadId: lead.id, channel: 'whatsapp' }),
    },
  ];

  return (
    <SwipeableRow itemId={lead.id} actions={swipeActions} enabled={!cardProps.isSelecting}>
      {accessibilityProps => (
        <SelectableLeadCard
          lead={lead}
          aria-valuetext={accessibilityText}
          style={styles.card}
          {...accessibilityProps}
          {...cardProps}
        >
          {(cardProps.isSelecting || !isLargeText) && (
            <View style={styles.leading}>
              {cardProps.isSelecting ? (
                <SelectionMark checked={cardProps.isSelected} />
              ) : (
                <Avatar name={lead.name} size={AVATAR_SIZE} />
              )}
            </View>
          )}
          <View style={styles.content}>
            <View style={styles.textRow}>
              <ThemedText
                variant="subheading"
                numberOfLines={isLargeText ? 2 : 1}
                style={styles.text}
              >
                {lead.name}
              </ThemedText>
              {!isLargeText && <PriorityIndicator priority={lead.priority} />}
            </View>
            <View style={styles.textRow}>
              <ThemedText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.text}
              >
                {[formatPhoneNumber(lead.phone), assigneeName].filter(Boolean).join(' · ')}
              </ThemedText>
              <SyncMark recordId={lead.id} />
            </View>
            <View style={styles.detailRow}>
              <LeadStatusBadge status={lead.status} />
              {isLargeText && <PriorityIndicator priority={lead.priority} />}
              {valueText && <ThemedText variant="captionBold">{valueText}</ThemedText>}
              {dueText && (
                <NextFollowUpLabel
                  dueText={dueText}
                  isOverdue={isOverdue}
                  style={styles.followUp}
                />
              )}
            </View>
          </View>
        </SelectableLeadCard>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  leading: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
  textRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.sm,
  },
  followUp: { marginLeft: 'auto' },
});

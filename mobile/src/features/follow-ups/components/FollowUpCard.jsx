import { getFollowUpState, isFollowUpOverdue } from '@leadlark/domain/followUps';
import { FOLLOW_UP_STATE_LABELS, FOLLOW_UP_TYPE_LABELS } from '@leadlark/domain/labels';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useIsLargeText } from '../../../design-system/hooks/useIsLargeText.js';
import { sizes, spacing } from '../../../design-system/tokens/layout.js';
import { formatRelativeDateTime } from '../../../formatting/dates.js';
import { SyncMark } from '../../sync-status/components/SyncMark.jsx';
import { CompletionCheckbox } from './CompletionCheckbox.jsx';

const STATE_TONES = { done: 'green', missed: 'red', cancelled: 'slate' };

function ContactButton({ followUp, lead, actions }) {
  if (followUp.type === 'whatsapp') {
    return (
      <IconButton
        icon={MessageCircle}
        label={`WhatsApp ${lead.name}`}
        variant="tinted"
        tone="green"
        onPress={() => actions.composeWhatsApp(lead, followUp)}
      />
    );
  }
  return (
    <IconButton
      icon={Phone}
      label={`Call ${lead.name}`}
      variant="tinted"
      onPress={() => actions.callLead(lead, followUp)}
    />
  );
}

/**
 * actions comes from useFollowUpActions. With showsLead, the card names the lead, opens it and has a
 * contact button; without it, the card opens the follow-up's form.
 */
export function FollowUpCard({ followUp, lead, now, actions, showsLead = false, ownerName }) {
  const isLargeText = useIsLargeText();
  const state = getFollowUpState(followUp, now);
  const isOpen = followUp.state === 'scheduled';
  const isOverdue = isFollowUpOverdue(followUp, now);
  const typeLabel = FOLLOW_UP_TYPE_LABELS[followUp.type];
  const dueText = formatRelativeDateTime(followUp.dueAt, now);
  const title = showsLead ? lead.name : typeLabel;
  const detailText = [showsLead && typeLabel, ownerName, followUp.note].filter(Boolean).join(' · ');
  const label = `${title}, ${dueText}`;

  function toggleCompletion() {
    return isOpen ? actions.completeFollowUp(followUp) : actions.reopenFollowUp(followUp);
  }

  function openDetails() {
    if (showsLead) {
      actions.openLead(lead);
    } else {
      actions.openForm({ leadId: lead.id, followUpId: followUp.id });
    }
  }

  return (
    <Card padded={false} style={styles.card}>
      <CompletionCheckbox
        label={`Done: ${label}`}
        checked={state === 'done'}
        disabled={state === 'cancelled'}
        onPress={() => actions.runSingleTap(toggleCompletion)}
      />
      <ScalePressable
        aria-label={label}
        aria-valuetext={FOLLOW_UP_STATE_LABELS[state]}
        accessibilityHint={detailText}
        haptic="selection"
        onPress={openDetails}
        style={styles.summary}
      >
        <ThemedText
          variant="bodyBold"
          color={isOpen ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
        >
          {title}
        </ThemedText>
        <View style={styles.statusRow}>
          <ThemedText variant="captionBold" color={isOverdue ? 'error' : 'textSecondary'}>
            {dueText}
          </ThemedText>
          {state !== 'scheduled' && (
            <Badge label={FOLLOW_UP_STATE_LABELS[state]} tone={STATE_TONES[state]} />
          )}
          <SyncMark recordId={followUp.id} />
        </View>
        {detailText ? (
          <ThemedText variant="caption" color="textTertiary" numberOfLines={2}>
            {detailText}
          </ThemedText>
        ) : null}
      </ScalePressable>
      {isOpen && (
        <View style={isLargeText ? styles.buttonColumn : styles.buttonRow}>
          {showsLead && <ContactButton followUp={followUp} lead={lead} actions={actions} />}
          <IconButton
            icon={EllipsisVertical}
            label={`Actions: ${label}`}
            onPress={() => actions.openMenu(followUp)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    gap: spacing.xxs,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  buttonRow: { flexDirection: 'row' },
  buttonColumn: { gap: spacing.sm, padding: spacing.sm, paddingLeft: 0 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});

import { getSuggestedDueAt, DISMISSAL_DAYS } from '@leadlark/domain/suggestions';
import { getElapsedDays } from '@leadlark/domain/timestamps';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatRelativeDateTime } from '../../../formatting/dates.js';
import { formatCount } from '../../../formatting/text.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { LeadStatusBadge } from '../../leads/components/LeadStatusBadge.jsx';
import { dismissSuggestion, restoreSuggestion } from '../calendarThunks.js';

function describeReason({ lead, idleSince }, now) {
  const duration = formatCount(Math.floor(getElapsedDays(idleSince, now)), 'day');
  return lead.status === 'new' ? `Still new after ${duration}` : `No contact for ${duration}`;
}

/** actions comes from useFollowUpActions. */
export function SuggestionCard({ suggestion, now, actions }) {
  const dispatchWithToast = useDispatchWithToast();
  const { lead } = suggestion;

  function handleAccept() {
    const dueAt = getSuggestedDueAt(lead, new Date().toISOString());
    return actions.scheduleFollowUp({ leadId: lead.id, dueAt, suggested: true });
  }

  function handleDismiss() {
    return dispatchWithToast(dismissSuggestion(lead.id), {
      successMessage: `Hidden for ${DISMISSAL_DAYS} days`,
      toastAction: { label: 'Undo', onPress: () => dispatchWithToast(restoreSuggestion(lead.id)) },
    });
  }

  return (
    <Card padded={false}>
      <SettingsRow
        label={lead.name}
        description={describeReason(suggestion, now)}
        leading={<Avatar name={lead.name} size={36} />}
        trailing={<LeadStatusBadge status={lead.status} />}
        showChevron={false}
        onPress={() => actions.openLead(lead)}
        style={styles.lead}
      />
      <View style={styles.footer}>
        <ThemedText variant="label" color="textSecondary">
          {formatRelativeDateTime(getSuggestedDueAt(lead, now), now)}
        </ThemedText>
        <View style={styles.buttons}>
          <Button
            label="Dismiss"
            aria-label={`Dismiss suggestion for ${lead.name}`}
            variant="plain"
            size="small"
            onPress={handleDismiss}
          />
          <Button
            label="Accept"
            aria-label={`Accept suggestion for ${lead.name}`}
            variant="tinted"
            size="small"
            onPress={handleAccept}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lead: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});

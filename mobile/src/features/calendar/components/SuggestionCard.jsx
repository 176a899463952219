import { DISMISSAL_DAYS, getSuggestedDueAt } from '@leadlark/domain/suggestions';
import { getElapsedDays } from '@leadlark/domain/timestamps';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatRelativeDateTime } from '../../../formatting/dates.js';
import { formatCount } from '../../../formatting/text.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { LeadSummaryRow } from '../../leads/components/LeadSummaryRow.jsx';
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
      <LeadSummaryRow
        lead={lead}
        description={describeReason(suggestion, now)}
        onPress={() => actions.openLead(lead)}
        style={styles.lead}
      />
      <View style={styles.footer}>
        <ThemedText variant="label">
          {formatRelativeDateTime(getSuggestedDueAt(lead, now), now)}
        </ThemedText>
        <View style={styles.buttons}>
          <Button
            label="Dismiss"
            aria-label={`Dismiss suggestion for ${lead.name}`}
            variant="plain"
            size="small"
            onPress={() => actions.runSingleTap(handleDismiss)}
          />
          <Button
            label="Accept"
            aria-label={`Accept suggestion for ${lead.name}`}
            variant="tinted"
            size="small"
            onPress={() => actions.runSingleTap(handleAccept)}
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

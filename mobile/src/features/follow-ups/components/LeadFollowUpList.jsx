import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../design-system/components/Button.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectLeadFollowUps } from '../followUpSelectors.js';
import { useFollowUpActions } from '../useFollowUpActions.js';
import { FollowUpCard } from './FollowUpCard.jsx';
import { FollowUpSheets } from './FollowUpSheets.jsx';

const CLOSED_PAGE_SIZE = 10;

export function LeadFollowUpList({ lead }) {
  const now = useNow();
  const { open, closed } = useSelector(state => selectLeadFollowUps(state, lead.id));
  const { actions, sheet } = useFollowUpActions();
  const [closedLimit, setClosedLimit] = useState(0);
  const nextPageSize = Math.min(CLOSED_PAGE_SIZE, closed.length - closedLimit);

  function renderCard(followUp) {
    return (
      <FollowUpCard key={followUp.id} followUp={followUp} lead={lead} now={now} actions={actions} />
    );
  }

  return (
    <View style={styles.list}>
      <SectionHeader title="Follow-ups" count={open.length} />
      {open.length === 0 && (
        <ThemedText color="textSecondary">Nothing is scheduled with this lead.</ThemedText>
      )}
      {open.map(renderCard)}
      <Button
        label="Schedule follow-up"
        icon={CalendarPlus}
        variant="tinted"
        onPress={() => actions.openForm({ leadId: lead.id })}
      />
      {closed.slice(0, closedLimit).map(renderCard)}
      {nextPageSize > 0 && (
        <Button
          label={`Show ${formatCount(nextPageSize, 'past follow-up')}`}
          variant="text"
          size="small"
          onPress={() => setClosedLimit(closedLimit + CLOSED_PAGE_SIZE)}
        />
      )}
      <FollowUpSheets sheet={sheet} actions={actions} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});

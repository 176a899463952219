import { isBefore } from 'date-fns/isBefore';
import { startOfDay } from 'date-fns/startOfDay';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../design-system/components/Card.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatRelativeDay } from '../../../formatting/dates.js';
import { FollowUpCard } from '../../follow-ups/components/FollowUpCard.jsx';
import { selectAvailableLead } from '../../leads/leadSelectors.js';
import { selectMembersByUserId } from '../../organizations/organizationSelectors.js';
import { selectCalendarScope } from '../calendarSelectors.js';
import { SuggestionCard } from './SuggestionCard.jsx';

const COLLAPSIBLE_SECTIONS = {
  overdue: { title: 'Overdue', tone: 'red' },
  suggested: { title: 'Suggested', tone: 'amber' },
};

function CollapsibleHeaderRow({ row, onToggleSection }) {
  const label = row.isExpanded ? 'Show fewer' : 'Show all';
  const { title, tone } = COLLAPSIBLE_SECTIONS[row.section];
  const action = {
    label,
    'aria-label': `${label}: ${title}`,
    onPress: () => onToggleSection(row.section),
  };

  return (
    <SectionHeader
      title={title}
      tone={tone}
      count={row.count}
      action={row.canToggle ? action : undefined}
      style={styles.header}
    />
  );
}

function DayHeaderRow({ row, selectedDay, now, onAddFollowUp }) {
  const action = {
    label: 'Add',
    'aria-label': 'Add follow-up',
    icon: Plus,
    onPress: onAddFollowUp,
  };

  return (
    <SectionHeader
      title={formatRelativeDay(selectedDay, now)}
      count={row.count}
      action={isBefore(selectedDay, startOfDay(now)) ? undefined : action}
      style={styles.header}
    />
  );
}

function EmptyDayRow({ row }) {
  return (
    <Card padded={false}>
      <SettingsRow
        icon={CalendarCheck}
        label={row.hasOverdue ? 'Nothing else is due today' : 'No follow-ups on this day'}
        description="Days with follow-ups have a dot."
        style={styles.emptyDay}
      />
    </Card>
  );
}

function FollowUpRow({ row: { followUp }, now, actions }) {
  const lead = useSelector(state => selectAvailableLead(state, followUp.leadId));
  const owner = useSelector(state => selectMembersByUserId(state).get(followUp.ownerId));
  const scope = useSelector(selectCalendarScope);

  if (!lead) {
    return null;
  }
  return (
    <FollowUpCard
      followUp={followUp}
      lead={lead}
      now={now}
      actions={actions}
      showsLead
      ownerName={scope === 'team' ? owner?.displayName : undefined}
    />
  );
}

function SuggestionRow({ row, now, actions }) {
  return <SuggestionCard suggestion={row.suggestion} now={now} actions={actions} />;
}

const ROW_COMPONENTS = {
  collapsibleHeader: CollapsibleHeaderRow,
  dayHeader: DayHeaderRow,
  emptyDay: EmptyDayRow,
  followUp: FollowUpRow,
  suggestion: SuggestionRow,
};

/** props.row comes from buildAgendaRows. */
export function AgendaRow(props) {
  const RowComponent = ROW_COMPONENTS[props.row.type];

  return (
    <View style={styles.row}>
      <RowComponent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  header: { marginTop: spacing.sm },
  emptyDay: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
});

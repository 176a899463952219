import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { SegmentedControl } from '../../../design-system/components/SegmentedControl.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectCanManageTeam } from '../../organizations/organizationSelectors.js';
import { ReminderBanner } from '../../reminders/components/ReminderBanner.jsx';
import { SyncBanner } from '../../sync-status/components/SyncBanner.jsx';
import { selectCalendarScope } from '../calendarSelectors.js';
import { saveCalendarScope } from '../calendarThunks.js';
import { AgendaList } from '../components/AgendaList.jsx';
import { CalendarCard } from '../components/CalendarCard.jsx';
import { useSelectedDay } from '../useSelectedDay.js';

const SCOPE_OPTIONS = [
  { value: 'mine', label: 'Mine' },
  { value: 'team', label: 'Team' },
];

function ScopeControl() {
  const dispatchWithToast = useDispatchWithToast();
  const scope = useSelector(selectCalendarScope);

  return (
    <SegmentedControl
      compact
      label="Whose follow-ups"
      options={SCOPE_OPTIONS}
      value={scope}
      onChange={newScope => dispatchWithToast(saveCalendarScope(newScope))}
    />
  );
}

export function CalendarScreen() {
  const now = useNow();
  const [selectedDay, selectDay] = useSelectedDay(now);
  const canManageTeam = useSelector(selectCanManageTeam);

  const header = (
    <View style={styles.header}>
      <SyncBanner />
      <ReminderBanner />
      <CalendarCard selectedDay={selectedDay} now={now} onSelectDay={selectDay} />
    </View>
  );

  return (
    <ScreenContainer>
      <ScreenHeader title="Calendar" actions={canManageTeam && <ScopeControl />} />
      <AgendaList header={header} selectedDay={selectedDay} now={now} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});

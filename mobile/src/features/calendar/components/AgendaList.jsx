import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorState } from '../../../design-system/components/ErrorState.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { toggleValue } from '../../../design-system/selection.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector.js';
import { selectHasCompletedFirstSync, selectIsSyncFailing } from '../../../sync/syncSelectors.js';
import { syncOrganization } from '../../../sync/syncThunks.js';
import { FollowUpSheets } from '../../follow-ups/components/FollowUpSheets.jsx';
import { useFollowUpActions } from '../../follow-ups/useFollowUpActions.js';
import { useSyncRefreshControl } from '../../sync-status/useSyncRefreshControl.jsx';
import { buildAgendaRows } from '../agendaRows.js';
import {
  selectCalendarFollowUps,
  selectOverdueFollowUps,
  selectSuggestions,
} from '../calendarSelectors.js';
import { AddFollowUpSheet } from './AddFollowUpSheet.jsx';
import { AgendaRow } from './AgendaRow.jsx';

/** FlashList would otherwise scroll the calendar away when another day has more rows. */
const NO_POSITION_ANCHORING = { disabled: true };

function FirstSyncState() {
  const dispatch = useDispatch();
  const isSyncFailing = useSelector(selectIsSyncFailing);

  return isSyncFailing ? (
    <ErrorState
      compact
      icon={CloudOff}
      title="Your follow-ups have not loaded yet"
      onRetry={() => dispatch(syncOrganization())}
    />
  ) : (
    <LoadingSkeleton rowCount={3} style={styles.skeleton} />
  );
}

export function AgendaList({ header, selectedDay, now }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const refreshControl = useSyncRefreshControl();
  const { actions, sheet } = useFollowUpActions();
  const [expandedSections, setExpandedSections] = useState([]);
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const followUps = useFocusedSelector(selectCalendarFollowUps);
  const overdueFollowUps = useFocusedSelector(state => selectOverdueFollowUps(state, now));
  const suggestions = useFocusedSelector(state => selectSuggestions(state, now));
  const isLoading = !useSelector(selectHasCompletedFirstSync) && followUps.length === 0;

  // A newly selected day must come into view, also when a notification selects it.
  const [previousDay, setPreviousDay] = useState(selectedDay);
  if (selectedDay !== previousDay) {
    setPreviousDay(selectedDay);
    setExpandedSections([]);
  }
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }, [selectedDay]);

  const rows = useMemo(
    () =>
      buildAgendaRows({
        followUps,
        overdueFollowUps,
        suggestions,
        selectedDay,
        expandedSections,
        now,
      }),
    [followUps, overdueFollowUps, suggestions, selectedDay, expandedSections, now],
  );

  function renderRow({ item }) {
    return (
      <AgendaRow
        row={item}
        selectedDay={selectedDay}
        now={now}
        actions={actions}
        onToggleSection={section => setExpandedSections(toggleValue(expandedSections, section))}
        onAddFollowUp={() => setIsAddSheetVisible(true)}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={isLoading ? [] : rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={<FirstSyncState />}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={NO_POSITION_ANCHORING}
        contentContainerStyle={styles.content}
      />
      <FollowUpSheets sheet={sheet} actions={actions} now={now} />
      <AddFollowUpSheet
        visible={isAddSheetVisible}
        day={selectedDay}
        onClose={() => setIsAddSheetVisible(false)}
        onOpenForm={actions.openForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  skeleton: { paddingHorizontal: spacing.screen },
});

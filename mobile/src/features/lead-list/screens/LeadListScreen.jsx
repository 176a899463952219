import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FloatingActionButton } from '../../../design-system/components/FloatingActionButton.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { MaxFontScaleContext } from '../../../design-system/contexts.js';
import { useRaisedToast } from '../../../design-system/hooks/useRaisedToast.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { maxFontScales } from '../../../design-system/tokens/typography.js';
import { useNow } from '../../../hooks/useNow.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { BulkActions } from '../../bulk-actions/components/BulkActions.jsx';
import { SelectionHeader } from '../../bulk-actions/components/SelectionHeader.jsx';
import { useLeadSelection } from '../../bulk-actions/useLeadSelection.js';
import { selectLeads } from '../../leads/leadSelectors.js';
import { PipelineBoard } from '../../pipeline/components/PipelineBoard.jsx';
import { SyncBanner } from '../../sync-status/components/SyncBanner.jsx';
import { UnassignedLeadsBanner } from '../../team/components/UnassignedLeadsBanner.jsx';
import { EmptyLeadList } from '../components/EmptyLeadList.jsx';
import { LeadFilterBar } from '../components/LeadFilterBar.jsx';
import { LeadList } from '../components/LeadList.jsx';
import { LeadListHeader } from '../components/LeadListHeader.jsx';
import { selectFilteredLeads, selectIsBoardLayout } from '../leadListSelectors.js';

export function LeadListScreen({ navigation }) {
  const now = useNow();
  const leads = useSelector(state => selectFilteredLeads(state, now));
  const leadCount = useSelector(state => selectLeads(state).length);
  const listState = useSelector(state => state.leadList);
  const LeadLayout = useSelector(selectIsBoardLayout) ? PipelineBoard : LeadList;
  const selection = useLeadSelection(leads);
  useRaisedToast(useIsFocused());

  return (
    <ScreenContainer>
      <View style={styles.header}>
        {selection.isSelecting ? (
          <SelectionHeader selection={selection} resultCount={leads.length} />
        ) : (
          <LeadListHeader
            leadCount={leadCount}
            resultCount={leads.length}
            onStartSelection={selection.selectNone}
          />
        )}
      </View>
      <MaxFontScaleContext value={maxFontScales.title}>
        {leadCount > 0 && <LeadFilterBar resultCount={leads.length} />}
        <SyncBanner style={styles.banner} />
        <UnassignedLeadsBanner style={styles.banner} />
      </MaxFontScaleContext>
      {leads.length > 0 ? (
        <LeadLayout leads={leads} selection={selection} scrollResetKey={listState} />
      ) : (
        <EmptyLeadList />
      )}
      {!selection.isSelecting && (
        <FloatingActionButton
          aboveTabBar
          label="Add lead"
          onPress={() => navigation.navigate(ROUTES.leadForm)}
        />
      )}
      <BulkActions selection={selection} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  // Both headers take the same height, so the list does not move under a long press.
  header: { minHeight: 72, justifyContent: 'center' },
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});

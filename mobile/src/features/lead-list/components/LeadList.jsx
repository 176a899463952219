import { RefreshControl, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { usePendingAction } from '../../../design-system/hooks/usePendingAction.js';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { sizes, spacing } from '../../../design-system/tokens/layout.js';
import { syncOrganization } from '../../../sync/syncThunks.js';
import { LeadListItem } from './LeadListItem.jsx';
import { VirtualizedLeadList } from './VirtualizedLeadList.jsx';

function renderCard(cardProps) {
  return <LeadListItem {...cardProps} />;
}

/** Full-width lead cards with pull to refresh. listProps go to VirtualizedLeadList. */
export function LeadList(listProps) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const [refreshLeads, isRefreshing] = usePendingAction(() => dispatch(syncOrganization()));

  return (
    <VirtualizedLeadList
      aria-label="Leads"
      renderCard={renderCard}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshLeads}
          tintColor={colors.textAccent}
          colors={[colors.textAccent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: sizes.floatingButtonClearance,
  },
});

import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../design-system/tokens/layout.js';
import { useSyncRefreshControl } from '../../sync-status/useSyncRefreshControl.jsx';
import { LeadListItem } from './LeadListItem.jsx';
import { VirtualizedLeadList } from './VirtualizedLeadList.jsx';

function renderCard(cardProps) {
  return <LeadListItem {...cardProps} />;
}

/** Full-width lead cards with pull to refresh. listProps go to VirtualizedLeadList. */
export function LeadList(listProps) {
  const refreshControl = useSyncRefreshControl();

  return (
    <VirtualizedLeadList
      aria-label="Leads"
      renderCard={renderCard}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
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

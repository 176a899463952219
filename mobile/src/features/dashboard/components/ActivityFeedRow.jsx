import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';
import { ActivityListItem } from '../../activities/components/ActivityListItem.jsx';
import { useOpenLead } from '../../lead-list/useOpenLead.js';
import { selectAvailableLead, selectLeadsById } from '../../leads/leadSelectors.js';

/** The rows are virtualized, so each one draws its own part of the card. */
export function ActivityFeedRow({ activity, isFirst, isLast }) {
  const styles = useThemedStyles(createStyles);
  const openLead = useOpenLead();
  const leadName = useSelector(state => selectLeadsById(state).get(activity.leadId)?.name);
  const availableLead = useSelector(state => selectAvailableLead(state, activity.leadId));

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <ActivityListItem
        activity={activity}
        leadName={leadName}
        onPress={availableLead ? () => openLead(availableLead) : undefined}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  row: {
    marginHorizontal: spacing.screen,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomColor: colors.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});

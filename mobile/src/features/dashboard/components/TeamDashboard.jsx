import { FlashList } from '@shopify/flash-list';
import Activity from 'lucide-react-native/icons/activity';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../design-system/components/Card.jsx';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { MemberTable } from '../../reports/components/MemberTable.jsx';
import { CURRENT_PERIOD_NAMES } from '../../reports/periodText.js';
import { usePeriodActivities } from '../../reports/usePeriodActivities.js';
import { ActivityFeedHeader } from './ActivityFeedHeader.jsx';
import { ActivityFeedRow } from './ActivityFeedRow.jsx';

/** FlashList would otherwise scroll the figures away when a new activity is prepended. */
const NO_POSITION_ANCHORING = { disabled: true };

/** Shows children and the member table as the header of the virtualized activity feed. */
export function TeamDashboard({ report, now, refreshControl, children }) {
  const { period } = report.summary;
  const history = usePeriodActivities(period);
  const { activities } = history;
  const [userId, setUserId] = useState(null);
  const periodName = CURRENT_PERIOD_NAMES[period.type].toLowerCase();
  const feedActivities = useMemo(
    () => (activities ?? []).filter(activity => userId === null || activity.userId === userId),
    [activities, userId],
  );

  const header = (
    <View style={styles.header}>
      {children}
      <MemberTable title={`Team ${periodName}`} report={report} history={history} now={now} />
      {activities && <ActivityFeedHeader userId={userId} onChangeUserId={setUserId} />}
    </View>
  );

  const emptyFeed = activities && (
    <Card style={styles.emptyFeed}>
      <EmptyState
        compact
        icon={Activity}
        title={`No activity ${periodName}`}
        message="Calls, messages and status changes appear here."
      />
    </Card>
  );

  return (
    <FlashList
      data={feedActivities}
      keyExtractor={activity => activity.id}
      renderItem={({ item, index }) => (
        <ActivityFeedRow
          activity={item}
          isFirst={index === 0}
          isLast={index === feedActivities.length - 1}
        />
      )}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyFeed}
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  header: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  emptyFeed: { marginHorizontal: spacing.screen },
});

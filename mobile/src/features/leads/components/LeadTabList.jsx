import { useMemo, useRef, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../../api/errorMessages.js';
import { ErrorState } from '../../../design-system/components/ErrorState.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { UnderlineTabs } from '../../../design-system/components/UnderlineTabs.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useLeadHistory } from '../../../hooks/useHistory.js';
import { ActivityListItem } from '../../activities/components/ActivityListItem.jsx';
import { LogCallButton } from '../../calls/components/LogCallButton.jsx';
import { MessageListItem } from '../../messages/components/MessageListItem.jsx';
import { MessageLogHeader } from '../../messages/components/MessageLogHeader.jsx';
import { useSyncRefreshControl } from '../../sync-status/useSyncRefreshControl.jsx';
import { LeadOverview } from './LeadOverview.jsx';

/** The first row of every tab: the whole overview, or the actions above a history. */
const TAB_HEADER_ROW = { id: 'tabHeader' };
const EMPTY_HISTORY = { messages: [], activities: [] };

/** One virtualized list of header, the sticky tabs, and the rows of the selected tab. */
export function LeadTabList({ lead, header, onScrollOffsetChange }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef(null);
  const headerHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);
  const [tab, setTab] = useState('overview');
  const history = useLeadHistory(lead.id);
  const { messages, activities } = history.data ?? EMPTY_HISTORY;
  const bodiesByMessageId = useMemo(
    () => new Map(messages.map(message => [message.id, message.body])),
    [messages],
  );
  const records = { overview: [], messages, timeline: activities }[tab];
  const tabOptions = [
    { value: 'overview', label: 'Overview' },
    { value: 'messages', label: 'Messages', count: messages.length },
    { value: 'timeline', label: 'Timeline' },
  ];

  function handleHeaderLayout(event) {
    headerHeightRef.current = event.nativeEvent.layout.height;
  }

  function handleScroll(event) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    onScrollOffsetChange(scrollOffsetRef.current);
  }

  /** The tabs share one scroll offset, so a tab would otherwise open below its newest rows. */
  function selectTab(newTab) {
    if (scrollOffsetRef.current > headerHeightRef.current) {
      listRef.current
        .getScrollResponder()
        .scrollTo({ y: headerHeightRef.current, animated: false });
    }
    setTab(newTab);
  }

  function renderTabHeader() {
    if (tab === 'messages') {
      return <MessageLogHeader lead={lead} isEmpty={history.data?.messages.length === 0} />;
    }
    if (tab === 'timeline') {
      return <LogCallButton lead={lead} style={styles.logCallButton} />;
    }
    return <LeadOverview lead={lead} />;
  }

  function renderRow({ item }) {
    if (item === TAB_HEADER_ROW) {
      return renderTabHeader();
    }
    if (tab === 'messages') {
      return <MessageListItem message={item} />;
    }
    return (
      <ActivityListItem
        activity={item}
        messageBody={bodiesByMessageId.get(item.detail.messageId)}
        hasConnector={item !== activities[activities.length - 1]}
      />
    );
  }

  return (
    <SectionList
      ref={listRef}
      sections={[{ key: 'tabs', data: [TAB_HEADER_ROW, ...records] }]}
      keyExtractor={row => row.id}
      renderItem={renderRow}
      renderSectionHeader={() => (
        <UnderlineTabs options={tabOptions} value={tab} onChange={selectTab} />
      )}
      stickySectionHeadersEnabled
      ListHeaderComponent={<View onLayout={handleHeaderLayout}>{header}</View>}
      ListFooterComponent={tab === 'overview' ? null : <HistoryStatus history={history} />}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      refreshControl={refreshControl}
      onScroll={handleScroll}
    />
  );
}

function HistoryStatus({ history: { isLoading, error, reload } }) {
  if (error) {
    return (
      <ErrorState
        compact
        title="Couldn't load the history"
        message={getErrorMessage(error)}
        onRetry={reload}
      />
    );
  }
  return isLoading ? (
    <View style={styles.skeleton}>
      <LoadingSkeleton rowCount={3} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  logCallButton: { margin: spacing.screen, marginBottom: spacing.xs },
  skeleton: { padding: spacing.screen },
});

import { MESSAGE_CHANNEL_LABELS } from '@leadlark/domain/labels';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatRelativeDateTime } from '../../../formatting/dates.js';
import { useNow } from '../../../hooks/useNow.js';
import { getMemberName } from '../../organizations/memberNames.js';
import { selectMembersByUserId } from '../../organizations/organizationSelectors.js';
import { SyncMark } from '../../sync-status/components/SyncMark.jsx';
import { MessageBubble } from './MessageBubble.jsx';

export function MessageListItem({ message: { id, userId, direction, channel, body, at } }) {
  const now = useNow();
  const memberName = useSelector(state => getMemberName(selectMembersByUserId(state), userId));
  const isOutgoing = direction === 'out';
  const caption = [
    isOutgoing ? `Sent by ${memberName}` : 'Received',
    MESSAGE_CHANNEL_LABELS[channel],
    formatRelativeDateTime(at, now),
  ].join(' · ');

  return (
    <View style={[styles.item, isOutgoing ? styles.outgoing : styles.incoming]}>
      <View style={styles.bubble}>
        <MessageBubble body={body} direction={direction} />
      </View>
      <View style={styles.captionRow}>
        <ThemedText
          variant="caption"
          color="textTertiary"
          align={isOutgoing ? 'right' : 'left'}
          style={styles.caption}
        >
          {caption}
        </ThemedText>
        <SyncMark recordId={id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  outgoing: { alignItems: 'flex-end' },
  incoming: { alignItems: 'flex-start' },
  bubble: { maxWidth: '86%' },
  captionRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flexShrink: 1 },
});

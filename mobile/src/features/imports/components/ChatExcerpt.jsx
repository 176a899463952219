import { StyleSheet, View } from 'react-native';
import { FieldContainer } from '../../../design-system/components/FieldContainer.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatRelativeDateTime } from '../../../formatting/dates.js';
import { useNow } from '../../../hooks/useNow.js';
import { MessageBubble } from '../../messages/components/MessageBubble.jsx';

export function ChatExcerpt({ messages, ownSender }) {
  const now = useNow();

  function renderMessage({ sender, body, at }, index) {
    const isOwn = sender === ownSender;
    return (
      <View key={index} style={[styles.message, isOwn ? styles.outgoing : styles.incoming]}>
        <MessageBubble body={body} direction={isOwn ? 'out' : 'in'} numberOfLines={3} />
        <ThemedText variant="caption" color="textTertiary" numberOfLines={2}>
          {`${formatRelativeDateTime(at, now)} · ${isOwn ? 'You' : sender}`}
        </ThemedText>
      </View>
    );
  }

  return <FieldContainer label="Latest messages">{messages.map(renderMessage)}</FieldContainer>;
}

const styles = StyleSheet.create({
  message: { maxWidth: '86%', gap: spacing.xs, marginBottom: spacing.xs },
  outgoing: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  incoming: { alignSelf: 'flex-start', alignItems: 'flex-start' },
});

import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Reply from 'lucide-react-native/icons/reply';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button.jsx';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { ReplySheet } from './ReplySheet.jsx';

export function MessageLogHeader({ lead, isEmpty }) {
  const navigation = useNavigation();
  const [isReplySheetOpen, setIsReplySheetOpen] = useState(false);

  return (
    <View>
      <View style={styles.actions}>
        <Button
          label="Log a reply"
          icon={Reply}
          variant="tinted"
          size="small"
          onPress={() => setIsReplySheetOpen(true)}
          style={styles.button}
        />
        <Button
          label="Import chat"
          icon={Import}
          variant="outlined"
          size="small"
          onPress={() => navigation.navigate(ROUTES.chatImport, { leadId: lead.id })}
          style={styles.button}
        />
      </View>
      {isEmpty && (
        <EmptyState
          compact
          icon={MessagesSquare}
          title="No messages yet"
          message="Send one with WhatsApp or SMS above, and it is kept here."
        />
      )}
      <ReplySheet
        lead={lead}
        visible={isReplySheetOpen}
        onClose={() => setIsReplySheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.screen },
  button: { flexGrow: 1 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { confirmPendingMessage, editPendingMessage } from '../messageThunks.js';
import { ContactOptions } from './ContactOptions.jsx';
import { MessageBubble } from './MessageBubble.jsx';

const DEFAULT_OPTIONS = { shouldMarkContacted: true, shouldCompleteFollowUp: true };

/** Visible while contact, a pending message, is not null. */
export function SentConfirmationSheet({ contact, onDiscard, ...sheetProps }) {
  return (
    <BottomSheet visible={contact !== null} title="Sent?" {...sheetProps}>
      {contact && <SentConfirmation key={contact.id} contact={contact} onDiscard={onDiscard} />}
    </BottomSheet>
  );
}

function SentConfirmation({ contact, onDiscard }) {
  const dispatchWithToast = useDispatchWithToast();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);

  function confirmMessage() {
    return dispatchWithToast(confirmPendingMessage(contact, options), {
      successMessage: 'Message logged',
    });
  }

  return (
    <>
      <MessageBubble body={contact.body} direction="out" numberOfLines={6} />
      <ContactOptions
        contact={contact}
        {...options}
        onChange={(name, value) => setOptions({ ...options, [name]: value })}
      />
      <View style={styles.buttons}>
        <Button label="Yes, sent" size="large" onPress={confirmMessage} />
        <View style={styles.secondaryButtons}>
          <Button label="Not sent" variant="outlined" onPress={onDiscard} style={styles.button} />
          <Button
            label="Edit message"
            variant="outlined"
            onPress={() => dispatchWithToast(editPendingMessage(contact))}
            style={styles.button}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  secondaryButtons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

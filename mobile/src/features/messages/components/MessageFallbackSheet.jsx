import Copy from 'lucide-react-native/icons/copy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { ActionMenuSheet } from '../../../design-system/components/ActionMenuSheet.jsx';

/** Visible while failedChannel, the channel whose app did not open, is not null. */
export function MessageFallbackSheet({ failedChannel, onClose, onSendSms, onCopy }) {
  const isWhatsApp = failedChannel === 'whatsapp';
  const smsAction = {
    label: 'Send by SMS',
    icon: MessageSquareText,
    tone: 'blue',
    onPress: onSendSms,
  };
  const copyAction = { label: 'Copy message', icon: Copy, onPress: onCopy };

  return (
    <ActionMenuSheet
      visible={failedChannel !== null}
      onClose={onClose}
      title={isWhatsApp ? "Couldn't open WhatsApp" : "Couldn't open an SMS app"}
      subtitle="It may not be installed on this phone."
      actions={isWhatsApp ? [smsAction, copyAction] : [copyAction]}
    />
  );
}

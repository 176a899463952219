import { FOLLOW_UP_TYPES } from '@leadlark/domain/constants';
import { FOLLOW_UP_TYPE_LABELS } from '@leadlark/domain/labels';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';

const FOLLOW_UP_TYPE_ICONS = {
  call: Phone,
  whatsapp: MessageCircle,
  meeting: Handshake,
  other: ClipboardList,
};

export const FOLLOW_UP_TYPE_OPTIONS = FOLLOW_UP_TYPES.map(value => ({
  value,
  label: FOLLOW_UP_TYPE_LABELS[value],
  icon: FOLLOW_UP_TYPE_ICONS[value],
}));

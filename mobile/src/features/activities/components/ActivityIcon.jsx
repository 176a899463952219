import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Globe from 'lucide-react-native/icons/globe';
import Merge from 'lucide-react-native/icons/merge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { IconTile } from '../../../design-system/components/IconTile.jsx';
import { LEAD_STATUS_TONES } from '../../leads/leadOptions.js';

const TILE_PROPS_BY_KIND = {
  lead_created: { icon: Plus, tone: 'violet' },
  assigned: { icon: UserRound, tone: 'blue' },
  call: { icon: Phone, tone: 'violet' },
  message: { icon: MessageCircle, tone: 'green' },
  followup_done: { icon: CalendarCheck, tone: 'green' },
  deleted: { icon: Trash, tone: 'red' },
  restored: { icon: RotateCcw, tone: 'slate' },
  merged: { icon: Merge, tone: 'slate' },
  enquiry: { icon: Globe, tone: 'cyan' },
  conflict: { icon: TriangleAlert, tone: 'amber' },
};

function getTileProps({ kind, detail }) {
  if (kind === 'status_changed') {
    return { icon: ArrowRight, tone: LEAD_STATUS_TONES[detail.to] };
  }
  if (kind === 'call' && detail.outcome !== 'connected') {
    return { icon: PhoneMissed, tone: 'slate' };
  }
  return TILE_PROPS_BY_KIND[kind] ?? { icon: Pencil, tone: 'slate' };
}

export function ActivityIcon({ activity }) {
  return <IconTile {...getTileProps(activity)} />;
}

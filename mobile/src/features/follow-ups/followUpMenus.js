// Each builder returns the props of an ActionMenuSheet.
import { FOLLOW_UP_TYPE_LABELS } from '@leadlark/domain/labels';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import { formatDate, formatRelativeDateTime, formatTime } from '../../formatting/dates.js';
import { listSnoozePresets, TIME_PRESETS } from './timePresets.js';

export function buildActionMenu({ followUp, lead, actions, now }) {
  const snoozeActions = listSnoozePresets(followUp, now).map(preset => ({
    label: preset.label,
    description: formatRelativeDateTime(preset.getDueAt(now), now),
    icon: AlarmClock,
    tone: 'amber',
    onPress: () => actions.snoozeFollowUp(followUp, preset),
  }));

  return {
    title: lead.name,
    subtitle: `${FOLLOW_UP_TYPE_LABELS[followUp.type]} · ${formatRelativeDateTime(followUp.dueAt, now)}`,
    actions: [
      {
        label: 'Mark as done',
        icon: Check,
        tone: 'green',
        onPress: () => actions.completeFollowUp(followUp),
      },
      ...snoozeActions,
      { label: 'Call', icon: Phone, onPress: () => actions.callLead(lead, followUp) },
      {
        label: 'WhatsApp',
        icon: MessageCircle,
        tone: 'green',
        onPress: () => actions.composeWhatsApp(lead, followUp),
      },
      {
        label: 'Edit follow-up',
        icon: Pencil,
        tone: 'slate',
        onPress: () => actions.openForm({ leadId: lead.id, followUpId: followUp.id }),
      },
      {
        label: 'Cancel follow-up',
        icon: CalendarX,
        destructive: true,
        onPress: () => actions.cancelFollowUp(followUp),
      },
    ],
  };
}

export function buildNextFollowUpMenu({ followUp, lead, actions, now }) {
  const presetActions = TIME_PRESETS.map(({ label, getDueAt }) => ({
    label,
    description: `${formatDate(getDueAt(now), now)}, ${formatTime(getDueAt(now))}`,
    icon: Clock,
    onPress: () =>
      actions.scheduleFollowUp({
        leadId: lead.id,
        type: followUp.type,
        dueAt: getDueAt(new Date().toISOString()),
      }),
  }));

  return {
    title: 'Schedule the next one?',
    subtitle: lead.name,
    actions: [
      ...presetActions,
      {
        label: 'Choose date and time',
        icon: CalendarDays,
        onPress: () => actions.openForm({ leadId: lead.id }),
      },
      { label: 'Not now', icon: X, tone: 'slate', onPress: actions.closeSheet },
    ],
  };
}

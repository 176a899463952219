import { getMorningAfterDays, getTimeInOneHour } from '@leadlark/domain/followUps';
import { getLaterTimestamp } from '@leadlark/domain/timestamps';

function getTomorrowMorning(now) {
  return getMorningAfterDays(now, 1);
}

export const TIME_PRESETS = [
  { value: 'in_one_hour', label: 'In 1 hour', getDueAt: getTimeInOneHour },
  { value: 'tomorrow', label: 'Tomorrow 10:00', getDueAt: getTomorrowMorning },
  { value: 'in_three_days', label: 'In 3 days', getDueAt: now => getMorningAfterDays(now, 3) },
  { value: 'in_one_week', label: 'In 1 week', getDueAt: now => getMorningAfterDays(now, 7) },
];

/** Returns the presets that postpone followUp. A snooze never makes dueAt earlier. */
export function listSnoozePresets({ dueAt }, now) {
  const presets = [
    { label: 'Snooze 1 hour', getDueAt: time => getTimeInOneHour(getLaterTimestamp(dueAt, time)) },
    { label: 'Snooze until tomorrow', getDueAt: getTomorrowMorning },
  ];
  return presets.filter(preset => preset.getDueAt(now) > dueAt);
}

import { getMorningAfterDays, getTimeInOneHour } from '@leadlark/domain/followUps';

export const TIME_PRESETS = [
  { value: 'in_one_hour', label: 'In 1 hour', getDueAt: getTimeInOneHour },
  { value: 'tomorrow', label: 'Tomorrow 10:00', getDueAt: now => getMorningAfterDays(now, 1) },
  { value: 'in_three_days', label: 'In 3 days', getDueAt: now => getMorningAfterDays(now, 3) },
  { value: 'in_one_week', label: 'In 1 week', getDueAt: now => getMorningAfterDays(now, 7) },
];

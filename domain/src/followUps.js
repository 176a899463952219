import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { getElapsedDays } from './timestamps.js';

const MORNING_HOUR = 10;

export function isFollowUpOverdue(followUp, now) {
  return followUp.state === 'scheduled' && followUp.dueAt < now;
}

/** Returns the stored state, or `missed` once a scheduled follow-up is over 24 hours late. */
export function getFollowUpState(followUp, now) {
  const isMissed = isFollowUpOverdue(followUp, now) && getElapsedDays(followUp.dueAt, now) > 1;
  return isMissed ? 'missed' : followUp.state;
}

export function getTimeInOneHour(now) {
  return addHours(now, 1).toISOString();
}

/** Returns 10:00 local time, dayCount calendar days after now. */
export function getMorningAfterDays(now, dayCount) {
  return setHours(startOfDay(addDays(now, dayCount)), MORNING_HOUR).toISOString();
}

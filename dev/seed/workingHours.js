import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';

const OPENING_HOUR = 9;
const CLOSING_HOUR = 18;

/** Returns a whole or half hour within working hours, dayOffset days after date. */
export function pickWorkingTime(random, date, dayOffset) {
  const halfHourCount = random.pickInteger(OPENING_HOUR * 2, CLOSING_HOUR * 2);
  return addMinutes(startOfDay(addDays(date, dayOffset)), halfHourCount * 30);
}

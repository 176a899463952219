import { formatCount, formatInteger } from '../../formatting/text.js';

export const NO_VALUE = '—';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

/** `30.0%` */
export function formatPercentage(percentage) {
  return percentage === null ? NO_VALUE : `${percentage.toFixed(1)}%`;
}

/** `45 min`, `2 h 15 min`, `3.5 days` */
export function formatDuration(minuteCount) {
  if (minuteCount < MINUTES_PER_HOUR) {
    return `${minuteCount} min`;
  }
  if (minuteCount >= MINUTES_PER_DAY) {
    return formatCount(Number((minuteCount / MINUTES_PER_DAY).toFixed(1)), 'day');
  }
  const hourText = `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
  const remainingMinutes = minuteCount % MINUTES_PER_HOUR;
  return remainingMinutes === 0 ? hourText : `${hourText} ${remainingMinutes} min`;
}

/** A conversion rate can exceed 100%, so both counts appear beside it. */
export function describeConversionCounts({ convertedLeads, createdLeads }) {
  return `${formatInteger(convertedLeads.length)} converted, ${formatInteger(createdLeads.length)} new`;
}

export function formatLostReason(reason) {
  return reason ?? 'No reason given';
}

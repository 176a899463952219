// A timestamp is the output of Date.prototype.toISOString, so string order is time order.

const MILLISECONDS_PER_DAY = 86_400_000;

/** Ignores a null argument. */
export function getLaterTimestamp(first, second) {
  return first === null || (second !== null && second > first) ? second : first;
}

/** Ignores a null argument. */
export function getEarlierTimestamp(first, second) {
  return first === null || (second !== null && second < first) ? second : first;
}

/** Returns the fractional number of 24-hour days from start to end. */
export function getElapsedDays(start, end) {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** A comparator for Array.prototype.sort that puts the earlier timestamp first. */
export function compareTimestamps(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

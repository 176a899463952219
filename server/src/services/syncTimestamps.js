// A sync timestamp is an ISO string in UTC with six decimals, so string order is time order.
import { clamp } from 'date-fns/clamp';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const ISO_TIME_PATTERN =
  /^(?<date>\d{4}-\d\d-\d\d)(T(?<time>\d\d:\d\d(:\d\d)?)(\.(?<decimals>\d{1,9}))?(?<offset>Z|[+-]\d\d(:?\d\d)?)?)?$/;
const SUPPORTED_INTERVAL = { start: 0, end: Date.UTC(9999, 0, 1) };
const DECIMAL_COUNT = 6;
const MICROSECONDS_PER_SECOND = 1_000_000;

function joinTimestamp(wholeSecondDate, decimals) {
  return wholeSecondDate.toISOString().replace('.000Z', `.${decimals}Z`);
}

export function formatSyncTimestamp(epochMicroseconds) {
  const microseconds = epochMicroseconds % MICROSECONDS_PER_SECOND;
  return joinTimestamp(
    new Date((epochMicroseconds - microseconds) / 1000),
    String(microseconds).padStart(DECIMAL_COUNT, '0'),
  );
}

/** Returns the sync timestamp of an ISO 8601 time, or null for other text. The default zone is UTC. */
export function parseSyncTimestamp(text) {
  const match = ISO_TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const { date, time = '00:00', decimals = '', offset = 'Z' } = match.groups;
  const wholeSecondDate = parseISO(`${date}T${time}${offset}`);
  if (!isValid(wholeSecondDate)) {
    return null;
  }
  return joinTimestamp(
    clamp(wholeSecondDate, SUPPORTED_INTERVAL),
    decimals.padEnd(DECIMAL_COUNT, '0').slice(0, DECIMAL_COUNT),
  );
}

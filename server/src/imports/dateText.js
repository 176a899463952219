import { TZDate } from '@date-fns/tz/date';
import { millisecondsInDay } from 'date-fns/constants';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const MONTH_FIRST_COUNTRIES = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP', 'FM', 'MH'];
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

// Separators are replaced by spaces before these formats are tried.
const ORDERED_FORMATS = {
  day_first: ['d M yy', 'd M yyyy'],
  month_first: ['M d yy', 'M d yyyy'],
};
const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  'd MMMM yy',
  'd MMMM yyyy',
  'MMMM d yy',
  'MMMM d yyyy',
  'yyyy MMMM d',
];

const NUMERIC_DATE_PATTERN = /(?<!\d)(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?\d{2}/;
const EXCEL_SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
// JavaScript's Date.prototype.toString ends with "GMT+0530 (India Standard Time)".
const ZONE_NAME_PATTERN = /(?<=GMT[+-]\d{4}) \(.*\)$/;
const TIME_PATTERN =
  /(?:T|\s(?:at\s)?)(?<hour>\d{1,2})(?=:|\s?[ap]\.?m)(?::(?<minute>[0-5]\d))?(?::(?<second>[0-5]\d)(?:[.,]\d+)?)?\s?(?:(?<meridiem>[ap])\.?m\.?)?\s?(?<utc>Z|UTC|GMT)?(?<offset>[+-]\d{1,2}:?\d\d|[+-]\d{1,2})?$/i;

export function getCountryDateOrder(country) {
  return MONTH_FIRST_COUNTRIES.includes(country) ? 'month_first' : 'day_first';
}

/** True when the meaning of the text depends on the date order, as for 03/04/2026. */
export function hasNumericDate(text) {
  return NUMERIC_DATE_PATTERN.test(text);
}

/** Returns the order that most of the texts prove, or null when they prove none. */
export function detectDateOrder(texts) {
  const matches = texts.map(text => NUMERIC_DATE_PATTERN.exec(text)).filter(Boolean);
  const dayFirstCount = matches.filter(match => Number(match[1]) > 12).length;
  const monthFirstCount = matches.filter(match => Number(match[2]) > 12).length;
  if (dayFirstCount === monthFirstCount) {
    return null;
  }
  return dayFirstCount > monthFirstCount ? 'day_first' : 'month_first';
}

/**
 * A date cell arrives as its number of days since 1900 when it has lost its format, and when
 * SheetJS wrote it with a custom format, which read-excel-file does not recognize.
 */
function expandExcelSerial(text, epochOffsetMs) {
  const seconds = Math.round((Number(text.replace(',', '.')) * millisecondsInDay) / 1000);
  return new Date(EXCEL_EPOCH_MS + epochOffsetMs + seconds * 1000)
    .toISOString()
    .slice(0, 19)
    .replace('T00:00:00', '');
}

function parseCalendarDate(text, dateOrder) {
  const normalizedText = text
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./'’-]+/g, ' ')
    .trim();
  const formats = hasNumericDate(text) ? ORDERED_FORMATS[dateOrder] : UNAMBIGUOUS_FORMATS;
  for (const format of formats) {
    const date = parse(normalizedText, format, new Date());
    if (isValid(date) && date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR) {
      return date;
    }
  }
  return null;
}

function parseTimeFields({ hour, minute = 0, second = 0, meridiem }) {
  const meridiemHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  return [meridiem ? (hour % 12) + meridiemHours : Number(hour), Number(minute), Number(second)];
}

/** Returns the text's own zone in the form +05:30, or null when it has none. */
function parseTimeZone({ utc, offset }) {
  if (!offset) {
    return utc ? 'UTC' : null;
  }
  const [, sign, hours, minutes = '00'] = /^([+-])(\d{1,2}?):?(\d\d)?$/.exec(offset);
  return `${sign}${hours.padStart(2, '0')}:${minutes}`;
}

/** Returns the ISO time at which clocks in timeZone show the date's day and the time fields. */
export function convertWallTime(date, timeFields, timeZone) {
  const zonedDate = new TZDate(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    ...timeFields,
    timeZone,
  );
  return new Date(zonedDate.getTime()).toJSON();
}

/** Returns an ISO time, or null when the text is not a date. defaultHour applies without a time. */
export function parseDateText(text, { dateOrder, timeZone, defaultHour = 0, epochOffsetMs = 0 }) {
  const dateTimeText = EXCEL_SERIAL_PATTERN.test(text)
    ? expandExcelSerial(text, epochOffsetMs)
    : text.replace(ZONE_NAME_PATTERN, '');
  const timeMatch = TIME_PATTERN.exec(dateTimeText);
  const time = timeMatch?.groups ?? { hour: defaultHour };
  const date = parseCalendarDate(dateTimeText.slice(0, timeMatch?.index), dateOrder);
  if (date === null || time.hour > 23) {
    return null;
  }
  return convertWallTime(date, parseTimeFields(time), parseTimeZone(time) ?? timeZone);
}

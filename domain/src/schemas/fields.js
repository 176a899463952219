// Forms show these messages at their fields, so they are written in the user's words.
import { array, boolean, string } from 'yup';
import { MAX_EMAIL_LENGTH, MAX_ID_LIST_LENGTH } from '../limits.js';
import { parseAmount } from '../money.js';
import { normalizePhoneNumber } from '../phoneNumbers.js';
import { countCodePoints, sanitizeText } from '../text.js';

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const MAX_TIME = Date.UTC(2200, 0, 1);

/** What a parsed field is cast to when its parser refuses the input. */
const UNPARSABLE = '\0';

/** A nullable string field that is cast with parse(text, context), which returns null on failure. */
function buildParsedField(parse, message) {
  return string()
    .nullable()
    .transform((value, originalValue, schema, options) => {
      if (typeof value !== 'string') {
        return value;
      }
      return value.trim() === '' ? null : (parse(value, options.context) ?? UNPARSABLE);
    })
    .notOneOf([UNPARSABLE], message);
}

/** Date.parse accepts 30 February, as a day in March. */
function hasExistingDate(text) {
  const [year, month, day] = text.slice(0, 'YYYY-MM-DD'.length).split('-').map(Number);
  return new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
}

function parseTimestamp(text) {
  const time = TIMESTAMP_PATTERN.test(text) && hasExistingDate(text) ? Date.parse(text) : NaN;
  return time >= 0 && time < MAX_TIME ? new Date(time).toISOString() : null;
}

export function buildTextField(maxLength) {
  return string()
    .transform(value => (typeof value === 'string' ? sanitizeText(value).trim() : value))
    .test({
      name: 'maxLength',
      message: `Use at most ${maxLength} characters.`,
      skipAbsent: true,
      test: value => value.length <= maxLength || countCodePoints(value) <= maxLength,
    });
}

/** A text field whose empty value is stored as null. */
export function buildNullableTextField(maxLength) {
  return buildTextField(maxLength)
    .transform(value => (value === '' ? null : value))
    .nullable();
}

export function buildEnumField(values) {
  return string().oneOf(values, 'Choose one of the options.');
}

export function buildListField(elementField) {
  return array(elementField)
    .transform(value => (Array.isArray(value) ? [...new Set(value)] : value))
    .max(MAX_ID_LIST_LENGTH, `Choose at most ${MAX_ID_LIST_LENGTH}.`);
}

export const booleanField = boolean().strict();

export const idField = string()
  .transform(value => (typeof value === 'string' ? value.toLowerCase() : value))
  .matches(UUID_PATTERN, ({ path }) => `${path} must be a UUID`);

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailField = buildNullableTextField(MAX_EMAIL_LENGTH)
  .email(EMAIL_MESSAGE)
  .matches(/\.[^.@]{2,}$/, EMAIL_MESSAGE);

/** Casts to E.164. Pass `{ context: { defaultCountry } }` to accept national numbers. */
export const phoneField = buildParsedField(
  (text, context) => normalizePhoneNumber(text, context?.defaultCountry),
  'Enter a valid phone number. For another country, start with + and its code.',
);

export const amountField = buildParsedField(parseAmount, 'Enter an amount like 25000.');

export const timestampField = buildParsedField(parseTimestamp, 'Choose a valid date and time.');

import { MAX_ID_LIST_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@leadlark/domain/limits';
import { parseAmount } from '@leadlark/domain/money';
import { emailField } from '@leadlark/domain/schemas/fields';
import { countCodePoints, normalizeNumericText } from '@leadlark/domain/text';
import { getEarlierTimestamp } from '@leadlark/domain/timestamps';
import { parseDateText } from './dateText.js';
import { isEmptyMarker } from './importPlan.js';
import { getCellText } from './leadTable.js';
import { parseRowName } from './rowName.js';
import { parseRowPhone } from './rowPhone.js';
import { createValueKey } from './valueMappings.js';

const DEFAULT_FOLLOW_UP_HOUR = 10;
// The only notation that parseAmount finds ambiguous, as in 98.000.
const THOUSANDS_POINT_PATTERN = /^(\D*[1-9]\d{0,2})\.(?=\d{3}\D*$)/;

// The preview and the failed-rows file show these, so they are written in the user's words.
const ROW_ERROR_MESSAGES = {
  name_missing: 'The name is missing.',
  name_too_long: `The name is longer than ${MAX_NAME_LENGTH} characters.`,
  phone_missing: 'The phone number is missing.',
  phone_invalid: 'The phone number is not valid. For another country, start with + and its code.',
  phone_shortened:
    'Excel shortened this phone number. Format the column as Text and enter the full number again.',
  notes_too_long: `The notes are longer than ${MAX_TEXT_LENGTH.toLocaleString('en')} characters.`,
  too_many_cells: 'This row has more cells than the header. Put text with commas in quotes.',
};

function parseEmail(text) {
  const addresses = text.split(/:::|mailto:|[\s,;<>]/).filter(Boolean);
  const value = addresses.find(address => emailField.isValidSync(address)) ?? null;
  return { value, remainingText: addresses.length > 1 ? text : '' };
}

function parseTags(text, { plan }) {
  const names = [...new Set(plan.splitTagNames(text))];
  const value = names
    .filter(name => plan.tags.usableNames.has(name.toLowerCase()))
    .slice(0, MAX_ID_LIST_LENGTH);
  return { value, remainingText: names.filter(name => !value.includes(name)).join(', ') };
}

function parseCategory(text, { plan }) {
  return { value: plan.categories.usableNames.has(text.toLowerCase()) ? text : null };
}

function parseMappedValue(text, { plan, field }) {
  return { value: plan.valueMappings[field].get(createValueKey(text)).value };
}

function parseValue(text, { plan, cell }) {
  if (typeof cell === 'number') {
    return { value: parseAmount(cell.toFixed(2)) };
  }
  const amountText = plan.hasDecimalComma ? text.replace(THOUSANDS_POINT_PATTERN, '$1') : text;
  return { value: parseAmount(amountText) };
}

function parseDate(text, { plan, field }, defaultHour) {
  const settings = {
    dateOrder: plan.dateOrders[field].order,
    timeZone: plan.timeZone,
    epochOffsetMs: plan.epochOffsetMs,
    defaultHour,
  };
  return parseDateText(normalizeNumericText(text), settings);
}

function parsePastDate(text, column) {
  const value = parseDate(text, column, 0);
  return { value: value !== null && value <= column.plan.now ? value : null };
}

function parseDueDate(text, column) {
  return { value: parseDate(text, column, DEFAULT_FOLLOW_UP_HOUR) };
}

/** Each parser returns `{ value, remainingText? }`, with a null value for unreadable text. */
const OPTIONAL_FIELD_PARSERS = {
  email: parseEmail,
  source: parseMappedValue,
  category: parseCategory,
  tags: parseTags,
  priority: parseMappedValue,
  status: parseMappedValue,
  assignee: parseMappedValue,
  value: parseValue,
  createdAt: parsePastDate,
  convertedAt: parsePastDate,
  nextFollowUpAt: parseDueDate,
};

function formatNoteLine(plan, columnIndex, text) {
  const header = plan.headers[columnIndex];
  return header && text ? `${header}: ${text}` : text;
}

/** Text that a field cannot hold never fails the row: it becomes a line of the notes. */
function parseOptionalFields(row, plan) {
  const result = { values: {}, noteLines: [], unreadFields: [] };
  for (const [field, parseField] of Object.entries(OPTIONAL_FIELD_PARSERS)) {
    const columnIndex = plan.mapping[field];
    const text = getCellText(row, columnIndex);
    if (text === '' || isEmptyMarker(text)) {
      continue;
    }
    const { value, remainingText } = parseField(text, {
      plan,
      field,
      cell: row.cells[columnIndex],
    });
    const unreadText = value === null ? text : remainingText;
    result.values[field] = value;
    if (unreadText) {
      result.noteLines.push(formatNoteLine(plan, columnIndex, unreadText));
      result.unreadFields.push(field);
    }
  }
  return result;
}

function buildNotes(row, plan, { phoneResult, noteLines }) {
  return [
    getCellText(row, plan.mapping.notes),
    formatNoteLine(plan, phoneResult.columnIndex, phoneResult.remainingText),
    ...noteLines,
    ...[plan.mapping.phone, ...plan.noteColumns]
      .filter(index => index !== phoneResult.columnIndex)
      .map(index => formatNoteLine(plan, index, getCellText(row, index))),
  ]
    .filter(Boolean)
    .join('\n');
}

function findErrorCode(row, plan, { name, notes, phoneResult }) {
  if (row.cells.slice(plan.headers.length).some(cell => cell !== '')) {
    return 'too_many_cells';
  }
  if (phoneResult.errorCode) {
    return phoneResult.errorCode;
  }
  if (name === '') {
    return 'name_missing';
  }
  if (countCodePoints(name) > MAX_NAME_LENGTH) {
    return 'name_too_long';
  }
  return countCodePoints(notes) > MAX_TEXT_LENGTH ? 'notes_too_long' : null;
}

/** Returns `{ rowNumber, lead, unreadFields }` or `{ rowNumber, error: { code, message } }`. */
export function convertRow(row, plan) {
  const { rowNumber } = row;
  const name = parseRowName(row, plan);
  const phoneResult = parseRowPhone(row, plan);
  const { values, noteLines, unreadFields } = parseOptionalFields(row, plan);
  const notes = buildNotes(row, plan, { phoneResult, noteLines });

  const code = findErrorCode(row, plan, { name, notes, phoneResult });
  if (code) {
    return { rowNumber, error: { code, message: ROW_ERROR_MESSAGES[code] } };
  }
  const createdAt = getEarlierTimestamp(values.createdAt ?? null, values.convertedAt ?? null);
  const lead = {
    name,
    phone: phoneResult.phone,
    email: values.email ?? null,
    source: values.source ?? plan.defaultSource,
    categoryName: values.category ?? null,
    tagNames: values.tags ?? [],
    priority: values.priority ?? 'medium',
    status: values.status ?? 'new',
    assigneeId: values.assignee ?? null,
    value: values.value ?? null,
    notes,
    createdAt,
    convertedAt: values.status === 'converted' ? (values.convertedAt ?? createdAt) : null,
    nextFollowUpAt: values.nextFollowUpAt ?? null,
  };
  return { rowNumber, lead, unreadFields };
}

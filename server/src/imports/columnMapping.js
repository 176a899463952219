import { IMPORT_FIELDS, matchHeader } from './headerNames.js';
import { ImportFileError } from './importFileError.js';
import { getCellText, listColumnTexts } from './leadTable.js';
import { isPhoneCell } from './phoneCell.js';

const CONTENT_SAMPLE_ROW_COUNT = 50;
// Each list is in descending order of preference. Ids and account numbers can look like phone
// numbers, and cities and products like names, so the content alone does not identify a column.
const PHONE_HEADER_HINTS = [/phone|mob|whatsapp|^wa_id$|contact(?![ _]id)/i, /^(?!.*(\b|_)id\b)/i];
const NAME_HEADER_HINTS = [/(your|full)[ _]name/i, /name/i, /^$/];

/** Returns the indexes of the columns whose header names the field: filled ones first, by rank. */
export function listMatchingColumns({ headers, rows }, field) {
  return headers
    .map((header, index) => ({ index, ...matchHeader(header) }))
    .filter(column => column.field === field)
    .map(column => ({
      ...column,
      isEmpty: rows.every(row => getCellText(row, column.index) === ''),
    }))
    .sort((first, second) => first.isEmpty - second.isEmpty || first.rank - second.rank)
    .map(column => column.index);
}

/** Returns an unmapped column whose header has a hint and whose texts mostly pass isMatch, or null. */
function findColumnByContent({ headers, rows }, mapping, { headerHints = [/^/], isMatch }) {
  const sampleRows = rows.slice(0, CONTENT_SAMPLE_ROW_COUNT);
  const candidateIndexes = [...headers.keys()].filter(index => {
    const texts = listColumnTexts(sampleRows, index);
    return (
      !Object.values(mapping).includes(index) && texts.filter(isMatch).length > texts.length / 2
    );
  });
  const [columnIndex = null] = headerHints.flatMap(hint =>
    candidateIndexes.filter(index => hint.test(headers[index])),
  );
  return columnIndex;
}

function detectMapping(table, country) {
  const mapping = Object.fromEntries(
    IMPORT_FIELDS.map(field => [field, listMatchingColumns(table, field)[0] ?? null]),
  );
  mapping.phone ??= findColumnByContent(table, mapping, {
    headerHints: PHONE_HEADER_HINTS,
    isMatch: text => isPhoneCell(text, country),
  });
  mapping.email ??= findColumnByContent(table, mapping, {
    isMatch: text => /^[^\s@]+@[^\s@]+$/.test(text),
  });
  if (mapping.firstName === null) {
    mapping.name ??= findColumnByContent(table, mapping, {
      headerHints: NAME_HEADER_HINTS,
      isMatch: text => /^\p{L}\D+$/u.test(text),
    });
  }
  return mapping;
}

/** Returns a column index or null for each of IMPORT_FIELDS. chosenMapping overrides detection. */
export function resolveMapping(table, { country, chosenMapping }) {
  const chosenIndexes = Object.values(chosenMapping);
  if (chosenIndexes.some(index => index >= table.headers.length)) {
    const message = `options.mapping indexes must be less than ${table.headers.length}`;
    throw new ImportFileError('column_not_found', message);
  }
  const detectedEntries = Object.entries(detectMapping(table, country)).map(([field, index]) => [
    field,
    chosenIndexes.includes(index) ? null : index,
  ]);
  return { ...Object.fromEntries(detectedEntries), ...chosenMapping };
}

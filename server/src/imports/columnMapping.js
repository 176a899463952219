import { IMPORT_FIELDS, matchHeader } from './headerNames.js';
import { ImportFileError } from './importFileError.js';
import { getCellText, listColumnTexts } from './leadTable.js';
import { isPhoneCell } from './phoneCell.js';

const CONTENT_SAMPLE_ROW_COUNT = 50;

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

/** Returns the first unmapped column in which most texts pass isMatch(text, header), or null. */
function findColumnByContent({ headers, rows }, mapping, isMatch) {
  const columnIndex = headers.findIndex((header, index) => {
    const texts = listColumnTexts(rows.slice(0, CONTENT_SAMPLE_ROW_COUNT), index);
    const matchCount = texts.filter(text => isMatch(text, header)).length;
    return !Object.values(mapping).includes(index) && matchCount > texts.length / 2;
  });
  return columnIndex === -1 ? null : columnIndex;
}

function detectMapping(table, country) {
  const mapping = Object.fromEntries(
    IMPORT_FIELDS.map(field => [field, listMatchingColumns(table, field)[0] ?? null]),
  );
  mapping.phone ??= findColumnByContent(table, mapping, text => isPhoneCell(text, country));
  mapping.email ??= findColumnByContent(table, mapping, text => /^[^\s@]+@[^\s@]+$/.test(text));
  if (mapping.firstName === null) {
    // Cities and products look like names too, so a header must suggest a name or be absent.
    mapping.name ??= findColumnByContent(
      table,
      mapping,
      (text, header) => /^$|name/i.test(header) && /^\p{L}\D+$/u.test(text),
    );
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

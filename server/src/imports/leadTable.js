import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@leadlark/domain/limits';
import { sanitizeText } from '@leadlark/domain/text';
import { parseDelimitedText } from './delimitedText.js';
import { countRecognizedFields } from './headerNames.js';
import { ImportFileError } from './importFileError.js';
import { isPhoneCell } from './phoneCell.js';
import { decodeTextFile } from './textFile.js';
import { isVCardText, parseVCards, VCARD_HEADERS } from './vCards.js';
import { readWorkbook } from './workbook.js';
import { isZipArchive } from './zipArchive.js';

const HEADER_SEARCH_ROW_COUNT = 30;
// Both .xls and password-protected .xlsx files are OLE compound documents.
const COMPOUND_DOCUMENT_SIGNATURE = Buffer.from('d0cf11e0', 'hex');
const MARKUP_PATTERN = /^\s*(<[!?a-z]|\[?\s*\{)/i;

function cleanCell(cell) {
  return typeof cell === 'string' ? sanitizeText(cell).trim() : cell;
}

function numberRows(cellRows) {
  return cellRows.map((cells, index) => ({ rowNumber: index + 1, cells }));
}

function listFilledRows(rows) {
  return rows
    .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(cleanCell) }))
    .filter(row => row.cells.some(cell => cell !== ''));
}

/** Returns -1 when the first row is already data. */
function findHeaderIndex(rows, country) {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const recognizedIndex = firstRows.findIndex(
    row => countRecognizedFields(row.cells) >= 2 && !hasPhoneCell(row, country),
  );
  if (recognizedIndex !== -1) {
    return recognizedIndex;
  }
  const firstDataIndex = firstRows.findIndex(row => hasPhoneCell(row, country));
  if (firstDataIndex === -1) {
    return 0;
  }
  const hasHeader =
    firstDataIndex > 0 && isHeaderOf(rows[firstDataIndex - 1], rows[firstDataIndex], country);
  return hasHeader ? firstDataIndex - 1 : -1;
}

/** Unlike a title or a lead with an invalid number, a header has a label above the phone number. */
function isHeaderOf(row, dataRow, country) {
  const phoneIndex = dataRow.cells.findIndex(cell => isPhoneCell(cell, country));
  return /\p{L}/u.test(getCellText(row, phoneIndex)) || countRecognizedFields(row.cells) > 0;
}

function hasPhoneCell(row, country) {
  return row.cells.some(cell => isPhoneCell(cell, country));
}

function createTable(fileRows, country) {
  const rows = listFilledRows(fileRows);
  const headerIndex = findHeaderIndex(rows, country);
  if (headerIndex === -1) {
    const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
    return { headers: Array(columnCount).fill(''), rows };
  }
  const headers = rows[headerIndex]?.cells.map(String) ?? [];
  // Lists that were pasted below one another repeat their header.
  const isRepeatedHeader = row => headers.every((header, index) => header === row.cells[index]);
  return { headers, rows: rows.slice(headerIndex + 1).filter(row => !isRepeatedHeader(row)) };
}

async function readWorkbookTable(buffer, { country, sheetName }) {
  const sheets = await readWorkbook(buffer);
  const tables = sheets.map(sheet => ({
    sheetName: sheet.name,
    epochOffsetMs: sheet.epochOffsetMs,
    ...createTable(numberRows(sheet.rows), country),
  }));
  const hasLeads = ({ rows }) =>
    rows.slice(0, HEADER_SEARCH_ROW_COUNT).some(row => hasPhoneCell(row, country));
  const table = sheetName
    ? tables.find(candidate => candidate.sheetName === sheetName)
    : (tables.find(hasLeads) ?? tables[0]);
  if (!table) {
    throw new ImportFileError('sheet_not_found', 'workbook has no sheet named options.sheetName');
  }
  return { format: 'xlsx', sheetNames: sheets.map(sheet => sheet.name), ...table };
}

function readTextTable(buffer, { country }) {
  const text = decodeTextFile(buffer);
  if (MARKUP_PATTERN.test(text)) {
    throw new ImportFileError('file_format_unsupported', 'file is HTML, XML or JSON');
  }
  const table = isVCardText(text)
    ? {
        format: 'vcard',
        headers: VCARD_HEADERS,
        rows: listFilledRows(numberRows(parseVCards(text))),
      }
    : { format: 'csv', ...createTable(parseDelimitedText(text), country) };
  return { sheetName: null, sheetNames: [], ...table };
}

function assertTableSize({ headers, rows }) {
  if (rows.length === 0) {
    throw new ImportFileError('file_empty', 'file contains no data row');
  }
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    const message = `row count must be at most ${MAX_IMPORT_ROW_COUNT}, received ${rows.length}`;
    throw new ImportFileError('file_has_too_many_rows', message, {
      maxRowCount: MAX_IMPORT_ROW_COUNT,
    });
  }
  if (headers.length > MAX_IMPORT_COLUMN_COUNT) {
    const message = `column count must be at most ${MAX_IMPORT_COLUMN_COUNT}, received ${headers.length}`;
    throw new ImportFileError('file_has_too_many_columns', message, {
      maxColumnCount: MAX_IMPORT_COLUMN_COUNT,
    });
  }
}

/**
 * Returns `{ format, sheetName, sheetNames, headers, rows: [{ rowNumber, cells }] }`. The content
 * decides the format, because file names are unreliable. rowNumber is the one a spreadsheet shows.
 */
export async function readLeadTable(buffer, settings) {
  if (buffer.subarray(0, COMPOUND_DOCUMENT_SIGNATURE.length).equals(COMPOUND_DOCUMENT_SIGNATURE)) {
    throw new ImportFileError(
      'file_legacy_xls',
      'file is a legacy .xls or a password-protected workbook',
    );
  }
  const table = isZipArchive(buffer)
    ? await readWorkbookTable(buffer, settings)
    : readTextTable(buffer, settings);
  assertTableSize(table);
  return table;
}

/** Returns '' when columnIndex is null or the row is shorter. */
export function getCellText(row, columnIndex) {
  return String(row.cells[columnIndex] ?? '');
}

/** Returns the non-empty texts of a column. */
export function listColumnTexts(rows, columnIndex) {
  return rows.map(row => getCellText(row, columnIndex)).filter(Boolean);
}

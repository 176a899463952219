// A sheet is `{ name, columns: [{ header, width }], rows }`. A cell is a string, a number, a Date or
// null.
import { escapeFormula } from '@leadlark/domain/spreadsheetText';

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;
/** The serial number of 1 January 1970 in Excel's date system. */
const UNIX_EPOCH_SERIAL = 25_569;
/**
 * Excel's built-in date and time format, which it displays in the reader's regional order. xlsx gives a
 * custom format a reserved id, and some readers then take the cell for a number.
 */
const DATE_CELL_FORMAT = 'm/d/yy h:mm';

/** Returns the epoch time whose UTC fields equal the local fields of date. */
function getWallTime(date) {
  return date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
}

function convertToXlsxCell(cell) {
  if (!(cell instanceof Date)) {
    return cell;
  }
  // xlsx converts a Date through the zone's offset in 1899, which is 10 seconds off in Asia/Kolkata.
  const serial = getWallTime(cell) / MILLISECONDS_PER_DAY + UNIX_EPOCH_SERIAL;
  return { t: 'n', v: serial, z: DATE_CELL_FORMAT };
}

/** Returns text for every cell, because xlsx would write a large number as 1E+12. */
function convertToCsvCell(cell) {
  if (cell instanceof Date) {
    // date-fns's format is too slow on Hermes for 20,000 cells.
    return new Date(getWallTime(cell)).toISOString().slice(0, 16).replace('T', ' ');
  }
  return typeof cell === 'string' ? escapeFormula(cell) : String(cell ?? '');
}

const FILE_FORMATS = {
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    convertCell: convertToXlsxCell,
    writeOptions: { compression: true },
  },
  csv: {
    mimeType: 'text/csv',
    convertCell: convertToCsvCell,
    // Unquoted, a semicolon, tab or carriage return could start a new cell that holds a formula.
    writeOptions: { forceQuotes: true },
  },
};

function createWorksheet(xlsx, { columns, rows }, convertCell) {
  const cells = [columns.map(column => column.header), ...rows].map(row => row.map(convertCell));
  const worksheet = xlsx.utils.aoa_to_sheet(cells, { dense: true });
  worksheet['!cols'] = columns.map(column => ({ wch: column.width }));
  return worksheet;
}

/**
 * Resolves to the argument of services.share.shareFile. fileFormat is `xlsx` or `csv`. A CSV file
 * holds only the first sheet, and xlsx starts it with a byte order mark.
 */
export async function createSpreadsheetFile({ baseName, fileFormat, sheets }) {
  const { xlsx } = await import('./xlsxLibrary.js');
  const { mimeType, convertCell, writeOptions } = FILE_FORMATS[fileFormat];
  const workbook = xlsx.utils.book_new();
  for (const sheet of sheets) {
    xlsx.utils.book_append_sheet(workbook, createWorksheet(xlsx, sheet, convertCell), sheet.name);
  }
  const base64 = xlsx.write(workbook, { type: 'base64', bookType: fileFormat, ...writeOptions });
  return { fileName: `${baseName}.${fileFormat}`, mimeType, base64 };
}

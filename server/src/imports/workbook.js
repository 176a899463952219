import { millisecondsInDay } from 'date-fns/constants';
// The universal build sizes its buffers from the ZIP central directory, which is the part that
// assertUncompressedSize checks. The Node build trusts the local headers instead.
import readExcelFile from 'read-excel-file/universal';
import { ImportFileError } from './importFileError.js';
import { assertUncompressedSize, listZipEntries } from './zipArchive.js';

const MAX_UNCOMPRESSED_BYTES = 80 * 1024 * 1024;
/** The 1904 date system starts 1,462 days after the 1900 system. */
const EPOCH_1904_OFFSET_MS = 1462 * millisecondsInDay;

/** A date cell has no time zone. read-excel-file puts its wall time in the Date's UTC fields. */
function formatDateCell(date, correctionMs) {
  // The cell is a fraction of a day, so 10:00 can arrive as 09:59:59.999.
  const roundedDate = new Date(Math.round(date.getTime() / 1000) * 1000 + correctionMs);
  return (roundedDate.toJSON() ?? '').slice(0, 19).replace('T00:00:00', '').replace('T', ' ');
}

function convertCell(cell, dateCorrectionMs) {
  if (cell instanceof Date) {
    return formatDateCell(cell, dateCorrectionMs);
  }
  return typeof cell === 'number' ? cell : String(cell ?? '');
}

/** Returns `[{ name, epochOffsetMs, rows }]`. Each cell is a string or a number. */
export async function readWorkbook(buffer) {
  const entries = await listZipEntries(buffer);
  const workbookEntry = entries.find(entry => entry.path === 'xl/workbook.xml');
  if (!workbookEntry) {
    throw new ImportFileError('file_format_unsupported', 'ZIP archive is not an XLSX workbook');
  }
  assertUncompressedSize(entries, MAX_UNCOMPRESSED_BYTES);

  const sheets = await readExcelFile(buffer).catch(error => {
    throw new ImportFileError('file_unreadable', `XLSX workbook is damaged: ${error.message}`);
  });
  const date1904 = /date1904="(1|true)"/.exec(await workbookEntry.readContent())?.[1];
  // read-excel-file applies Excel's date1904="1", but not LibreOffice's date1904="true".
  const dateCorrectionMs = date1904 === 'true' ? EPOCH_1904_OFFSET_MS : 0;
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    epochOffsetMs: date1904 ? EPOCH_1904_OFFSET_MS : 0,
    rows: data.map(cells => cells.map(cell => convertCell(cell, dateCorrectionMs))),
  }));
}

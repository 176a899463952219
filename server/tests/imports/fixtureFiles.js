import { zipSync } from 'fflate';
import { utils, write } from 'xlsx';

export function buildTextFile(...lines) {
  return Buffer.from(lines.join('\n'));
}

/** `rowsBySheetName` maps each sheet's name to its rows of cell values. */
export function buildWorkbook(rowsBySheetName, bookType = 'xlsx', workbookProperties = {}) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: workbookProperties } };
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), sheetName);
  }
  return write(workbook, { type: 'buffer', bookType, compression: true });
}

/** Returns a date cell that shows wallTime, given as `yyyy-MM-ddTHH:mm`. */
export function buildDateCell(wallTime, numberFormat = 'm/d/yy h:mm') {
  const dayCount = (Date.parse(`${wallTime}Z`) - Date.UTC(1899, 11, 30)) / 86_400_000;
  return { t: 'n', v: dayCount, z: numberFormat };
}

export function buildZipArchive(contentByPath) {
  return Buffer.from(zipSync(contentByPath));
}

/** Returns a CSV file of rowCount leads with distinct names and numbers. */
export function buildLeadFile(rowCount) {
  const lines = Array.from(
    { length: rowCount },
    (_, index) => `Lead ${index},${9800000000 + index}`,
  );
  return buildTextFile('Name,Phone', lines.join('\n'));
}

// Files are read back with other libraries than xlsx, which would accept its own mistakes.
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';

/** Resolves to the rows of each sheet by name. A date cell has its wall time in the UTC fields. */
export async function readXlsxSheets({ base64 }) {
  const sheets = await readExcelFile(Buffer.from(base64, 'base64'));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

export function readCsvRows({ base64 }) {
  const text = Buffer.from(base64, 'base64').toString();
  return Papa.parse(text, { delimiter: ',', dynamicTyping: true }).data;
}

import { escapeFormula } from '@leadlark/domain/spreadsheetText';
import Papa from 'papaparse';
import { markRepeatedRows } from './duplicateRows.js';
import { FAILURE_REASON_HEADER } from './headerNames.js';
import { createImportPlan } from './importPlan.js';
import { convertRow } from './leadRow.js';
import { listColumnTexts, readLeadTable } from './leadTable.js';

/** Rows per transaction. A batch holds the organization's write lock for its duration. */
const IMPORT_BATCH_SIZE = 500;

const PREVIEW_ROW_COUNT = 100;
const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 80;
const MAX_LISTED_VALUE_COUNT = 50;

async function convertLeadFile(buffer, { options, context }) {
  const table = await readLeadTable(buffer, {
    country: context.country,
    sheetName: options.sheetName,
  });
  const plan = createImportPlan(table, options, context);
  return { table, plan, rows: markRepeatedRows(table.rows.map(row => convertRow(row, plan))) };
}

function countOccurrences(keys) {
  const counts = {};
  for (const key of keys) {
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

function describeColumns({ headers, rows }) {
  return headers.map((header, index) => ({
    index,
    header,
    samples: [...new Set(listColumnTexts(rows, index))]
      .slice(0, SAMPLE_COUNT)
      .map(text => Array.from(text).slice(0, MAX_SAMPLE_LENGTH).join('')),
  }));
}

function describeValueMappings(valueMappings) {
  return Object.fromEntries(
    Object.entries(valueMappings).map(([field, entriesByKey]) => [
      field,
      [...entriesByKey.values()]
        .sort((first, second) => second.rowCount - first.rowCount)
        .slice(0, MAX_LISTED_VALUE_COUNT),
    ]),
  );
}

/** Returns the preview, and the name and phone of every valid row for the duplicate check. */
export async function previewLeadFile(buffer, settings) {
  const { table, plan, rows } = await convertLeadFile(buffer, settings);
  const validRows = rows.filter(row => row.lead);
  const errorRows = rows.filter(row => row.error);
  return {
    preview: {
      format: table.format,
      sheetName: table.sheetName,
      sheetNames: table.sheetNames,
      columns: describeColumns(table),
      mapping: plan.mapping,
      ignoredColumns: plan.ignoredColumns,
      valueMappings: describeValueMappings(plan.valueMappings),
      dateOrders: plan.dateOrders,
      newTagNames: plan.tags.newNames,
      newCategoryNames: plan.categories.newNames,
      rowCount: rows.length,
      rows: rows.slice(0, PREVIEW_ROW_COUNT),
      errorCount: errorRows.length,
      errorCountsByCode: countOccurrences(errorRows.map(row => row.error.code)),
      errorRows: errorRows.slice(0, PREVIEW_ROW_COUNT),
      unreadCountsByField: countOccurrences(validRows.flatMap(row => row.unreadFields)),
    },
    identityRows: validRows.map(({ rowNumber, lead: { name, phone }, duplicate }) => ({
      rowNumber,
      lead: { name, phone },
      duplicate,
    })),
  };
}

function formatFailedRows(table, rows) {
  // A corrected failed-rows file already has the reason column, which is replaced.
  const omitOldReason = cells =>
    cells.filter((cell, index) => table.headers[index] !== FAILURE_REASON_HEADER);
  const lines = [[FAILURE_REASON_HEADER, ...omitOldReason(table.headers)]];
  for (const [index, { rowNumber, error }] of rows.entries()) {
    if (error) {
      lines.push([`Row ${rowNumber}: ${error.message}`, ...omitOldReason(table.rows[index].cells)]);
    }
  }
  // Papa Parse cuts each row of a table to the first row's length, so rows are formatted singly.
  const csvLines = lines.map(cells =>
    Papa.unparse([cells.map(cell => escapeFormula(String(cell)))]),
  );
  return `\uFEFF${csvLines.join('\r\n')}`;
}

/** Returns the valid rows as JSON batches, and the other rows as CSV text. */
export async function prepareLeadFile(buffer, settings) {
  const { table, plan, rows } = await convertLeadFile(buffer, settings);
  const validRows = rows.filter(row => row.lead);
  const failedCount = rows.length - validRows.length;
  const batches = [];
  for (let start = 0; start < validRows.length; start += IMPORT_BATCH_SIZE) {
    batches.push(JSON.stringify(validRows.slice(start, start + IMPORT_BATCH_SIZE)));
  }
  return {
    rowCount: rows.length,
    hasAssigneeColumn: plan.mapping.assignee !== null,
    batches,
    failedCount,
    failedRowsCsv: failedCount > 0 ? formatFailedRows(table, rows) : null,
  };
}

import { unescapeFormula } from '@leadlark/domain/spreadsheetText';
import Papa from 'papaparse';
import { countRecognizedFields } from './headerNames.js';
import { ImportFileError } from './importFileError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_ROW_COUNT = 30;
const DELIMITER_SAMPLE_LENGTH = 100_000;

function parseSample(text, options) {
  return Papa.parse(text, {
    ...options,
    preview: DELIMITER_SAMPLE_ROW_COUNT,
    skipEmptyLines: true,
  });
}

/**
 * Papa Parse guesses from field counts, which a title row or decimal commas distort, so the
 * delimiter that reveals known headers takes precedence.
 */
function detectDelimiter(text) {
  const headerDelimiter = DELIMITERS.find(delimiter =>
    parseSample(text, { delimiter }).data.some(cells => countRecognizedFields(cells) >= 2),
  );
  return headerDelimiter ?? parseSample(text, { delimitersToGuess: DELIMITERS }).meta.delimiter;
}

/** Papa Parse recognizes a quoted cell only directly after the delimiter, not in `1, "a, b"`. */
function removeSpacesBeforeQuotedCells(text, delimiter) {
  return text.replace(new RegExp(`(?<=^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1');
}

/** An unbalanced quote joins the rows after it into one cell, so no later row can be trusted. */
function assertBalancedQuotes(errors, rowNumber) {
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    const message = `row ${rowNumber}: ${quoteError.message}`;
    throw new ImportFileError('file_quote_unclosed', message, { rowNumber });
  }
}

/** Returns `[{ rowNumber, cells }]` for a CSV or TSV text. */
export function parseDelimitedText(text) {
  const delimiter = detectDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH));
  const rows = [];
  let rowNumber = 0;
  Papa.parse(removeSpacesBeforeQuotedCells(text, delimiter), {
    delimiter,
    // Excel can save a million empty rows, which must not be held in memory at once.
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber += 1;
      assertBalancedQuotes(errors, rowNumber);
      if (cells.some(Boolean)) {
        rows.push({ rowNumber, cells: cells.map(unescapeFormula) });
      }
    },
  });
  return rows;
}

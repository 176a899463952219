import { unescapeFormula } from '@leadlark/domain/spreadsheetText';
import Papa from 'papaparse';
import { countRecognizedFields } from './headerNames.js';
import { ImportFileError } from './importFileError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_ROW_COUNT = 30;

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

/** Returns the rows of a CSV or TSV text, empty rows included. */
export function parseDelimitedText(text) {
  const delimiter = detectDelimiter(text);
  const { data, errors } = Papa.parse(removeSpacesBeforeQuotedCells(text, delimiter), {
    delimiter,
  });

  // An unbalanced quote joins the rows after it into one cell, so no later row can be trusted.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    const rowNumber = quoteError.row + 1;
    throw new ImportFileError('file_quote_unclosed', `row ${rowNumber}: ${quoteError.message}`, {
      rowNumber,
    });
  }
  return data.map(cells => cells.map(unescapeFormula));
}

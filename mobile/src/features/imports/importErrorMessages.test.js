import { readFileSync } from 'node:fs';
import { getErrorMessage } from '../../api/errorMessages.js';
import {
  getChatErrorMessage,
  getLeadFileErrorMessage,
  IMPORT_RESULT_MESSAGES,
} from './importErrorMessages.js';

function listDocumentedErrorCodes() {
  const reference = readFileSync(require.resolve('../../../../docs/api/imports.md'), 'utf8');
  const errorTableRows = Array.from(reference.matchAll(/^\| \d{3} +\|([^|]+)\|/gm));
  return errorTableRows.flatMap(([, codeCell]) => codeCell.match(/\w+/g));
}

test.each(listDocumentedErrorCodes())('has a specific message for %s', code => {
  const messages = [
    getLeadFileErrorMessage({ code }),
    getChatErrorMessage({ code }),
    getErrorMessage({ code }, IMPORT_RESULT_MESSAGES),
  ];

  expect(messages).toContainEqual(expect.not.stringContaining('Something went wrong'));
});

test('names the row of an unclosed quote', () => {
  expect(getLeadFileErrorMessage({ code: 'file_quote_unclosed', details: { rowNumber: 7 } })).toBe(
    'A quotation mark (") in row 7 is never closed. Fix it and try again.',
  );
});

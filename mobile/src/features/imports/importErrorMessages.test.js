import { getErrorMessage } from '../../api/errorMessages.js';
import {
  getChatErrorMessage,
  getLeadFileErrorMessage,
  IMPORT_RESULT_MESSAGES,
} from './importErrorMessages.js';

const UPLOAD_ERROR_CODES = [
  'file_empty',
  'file_expands_too_large',
  'file_format_unsupported',
  'file_legacy_xls',
  'file_missing',
  'file_too_complex',
  'file_too_large',
  'file_unreadable',
  'malformed_request',
  'rate_limited',
  'validation_failed',
];

test.each([
  ...UPLOAD_ERROR_CODES,
  'assignee_inactive',
  'column_not_found',
  'file_has_too_many_columns',
  'file_has_too_many_rows',
  'file_quote_unclosed',
  'forbidden',
  'import_not_found',
  'invalid_reference',
  'sheet_not_found',
])('has a specific message for %s from a lead file', code => {
  expect(getLeadFileErrorMessage({ code })).not.toContain('Something went wrong');
});

test.each([
  ...UPLOAD_ERROR_CODES,
  'chat_has_future_messages',
  'chat_has_no_messages',
  'chat_time_format_unsupported',
  'chat_has_too_many_messages',
  'lead_not_found',
  'lead_sender_required',
  'sender_not_found',
])('has a specific message for %s from a chat', code => {
  expect(getChatErrorMessage({ code })).not.toContain('Something went wrong');
});

test.each(['failed_rows_not_found', 'import_not_found', 'import_running'])(
  'has a specific message for %s from a started import',
  code => {
    expect(getErrorMessage({ code }, IMPORT_RESULT_MESSAGES)).not.toContain('Something went wrong');
  },
);

test('names the row limit', () => {
  expect(getLeadFileErrorMessage({ code: 'file_has_too_many_rows' })).toBe(
    'This file has too many rows. Split it into files of up to 50,000.',
  );
});

test('names the row of an unclosed quote', () => {
  expect(getLeadFileErrorMessage({ code: 'file_quote_unclosed', details: { rowNumber: 7 } })).toBe(
    'A quotation mark (") in row 7 is never closed. Fix it and try again.',
  );
});

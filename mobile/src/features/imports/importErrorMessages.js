import {
  IMPORT_RETENTION_DAYS,
  MAX_CHAT_MESSAGE_COUNT,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_UPLOAD_MEGABYTES,
} from '@leadlark/domain/limits';
import { getErrorMessage } from '../../api/errorMessages.js';
import { formatInteger } from '../../formatting/text.js';

const INCOMPLETE_UPLOAD_MESSAGE = "The file didn't arrive in one piece. Choose it again.";
const NOT_A_CHAT_MESSAGE =
  'This file has no WhatsApp messages. Choose the .txt or .zip file from Export chat.';
const LONG_CHAT_MESSAGE = `This chat is too long. Delete older messages from the .txt file, leaving up to ${formatInteger(MAX_CHAT_MESSAGE_COUNT)}.`;

const UPLOAD_MESSAGES = {
  file_picker_failed: "Couldn't open that file. Save a copy on this phone and choose the copy.",
  file_missing: INCOMPLETE_UPLOAD_MESSAGE,
  malformed_request: INCOMPLETE_UPLOAD_MESSAGE,
  network_error: 'The connection dropped or is too slow. Check it and try again.',
  rate_limited: 'Too many files are being read right now. Wait a few minutes and try again.',
  validation_failed:
    "Leadlark couldn't use these choices. Check them and your phone's time zone, then try again.",
};

const LEAD_FILE_MESSAGES = {
  ...UPLOAD_MESSAGES,
  forbidden: 'Agents can import leads only for themselves.',
  import_not_found: 'This upload has expired. Go back and choose the file again.',
  file_too_large: `This file is larger than ${MAX_UPLOAD_MEGABYTES} MB. Split it into smaller files.`,
  file_empty: 'This file has no rows to import.',
  file_legacy_xls:
    'This is an old .xls or password-protected workbook. Save it as .xlsx or CSV without a password.',
  file_format_unsupported:
    "Leadlark can't read this kind of file. Choose an Excel (.xlsx), CSV or contacts (.vcf) file.",
  file_unreadable: 'This file is damaged. Save or export it again.',
  file_quote_unclosed: 'A quotation mark (") in this file is never closed. Fix it and try again.',
  file_has_too_many_rows: `This file has too many rows. Split it into files of up to ${formatInteger(MAX_IMPORT_ROW_COUNT)}.`,
  file_has_too_many_columns: `This file has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Delete those you don't need.`,
  file_expands_too_large:
    'This workbook holds too much data. Save the sheet with your leads as CSV.',
  file_too_complex: 'This file took too long to read. Split it into smaller files.',
  sheet_not_found: 'That sheet is not in this file. Choose another sheet.',
  column_not_found: 'A matched column is not in this file. Match the columns again.',
  assignee_inactive: 'A teammate you chose is no longer active. Choose someone else.',
  invalid_reference: "A tag you chose hasn't synced or no longer exists. Remove it and try again.",
};

const CHAT_MESSAGES = {
  ...UPLOAD_MESSAGES,
  lead_not_found: "This lead hasn't synced yet, or it has been deleted or reassigned.",
  file_too_large: `This file is larger than ${MAX_UPLOAD_MEGABYTES} MB. Export the chat again and choose Without media.`,
  file_empty: 'This file is empty. Export the chat again.',
  file_legacy_xls: NOT_A_CHAT_MESSAGE,
  file_format_unsupported: NOT_A_CHAT_MESSAGE,
  file_unreadable: 'This file is damaged. Export the chat again.',
  file_expands_too_large: LONG_CHAT_MESSAGE,
  file_too_complex: LONG_CHAT_MESSAGE,
  chat_has_no_messages: NOT_A_CHAT_MESSAGE,
  chat_has_too_many_messages: LONG_CHAT_MESSAGE,
  chat_time_format_unsupported:
    "This chat's times can't be read. Switch the phone to 24-hour time and export it again.",
  chat_has_future_messages:
    "Some messages would be dated in the future. Check the date order and your phone's time zone.",
  sender_not_found: 'That sender is not in this chat. Choose your name again.',
  lead_sender_required: 'This chat has several other people. Choose which one is the lead.',
};

export const IMPORT_RESULT_MESSAGES = {
  import_not_found: `This import is no longer available. Imports are kept for ${IMPORT_RETENTION_DAYS} days.`,
  import_running: 'This import is still running. Undo it once it has finished.',
  failed_rows_not_found: 'This import has no failed rows.',
};

function buildRowMessages(rowNumber) {
  return {
    file_unreadable: `Contact ${rowNumber} in this file is damaged. Export the contacts again.`,
    file_quote_unclosed: `A quotation mark (") in row ${rowNumber} is never closed. Fix it and try again.`,
  };
}

export function getLeadFileErrorMessage(error) {
  const rowNumber = error.details?.rowNumber;
  const rowMessages = rowNumber ? buildRowMessages(rowNumber) : {};
  return getErrorMessage(error, { ...LEAD_FILE_MESSAGES, ...rowMessages });
}

export function getChatErrorMessage(error) {
  return getErrorMessage(error, CHAT_MESSAGES);
}

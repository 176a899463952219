import { MAX_CHAT_MESSAGE_COUNT, MAX_TEXT_LENGTH } from '@leadlark/domain/limits';
import { timestampField } from '@leadlark/domain/schemas/fields';
import { removeDirectionMarks, sanitizeText } from '@leadlark/domain/text';
import { parseString } from 'whatsapp-chat-parser';
import { convertWallTime, detectDateOrder, getCountryDateOrder } from './dateText.js';
import { ImportFileError } from './importFileError.js';
import { decodeTextFile } from './textFile.js';
import { assertUncompressedSize, isZipArchive, listZipEntries } from './zipArchive.js';

const MAX_CHAT_BYTES = 10 * 1024 * 1024;

const LINE_DATE_PATTERN =
  /(?<=^[\u200E\u200F]*\[?)\d{1,4}[-/.] ?\d{1,2}[-/.] ?\d{1,4}(?=[,.]?\s\D{0,6}\d{1,2}[:.]\d\d)/gm;
const LINE_TIME_PATTERN =
  /^[\u200E\u200F]*\[?\d{1,4}[-/.] ?\d{1,2}[-/.] ?\d{1,4}[,.]?\s(?<prefix>[^\d\n]{0,12})(?<hour>\d{1,2})[:.]\d\d/gm;
// Unlike "à" or "um", a word in another script or one of these can mean morning or afternoon.
const DAY_PERIOD_PATTERN = /(?!\p{Script=Latin})\p{L}|[ap]\.? ?m|ÖÖ|ÖS|vorm|nachm/iu;
const BODY_PART_PATTERN = new RegExp(`.{1,${MAX_TEXT_LENGTH}}`, 'gsu');
const EDITED_SUFFIX_PATTERN = /<This message was edited>$/;
const ANDROID_PLACEHOLDER_PATTERN =
  /^(<[^<>\n]+>|null|This message was deleted|You deleted this message|Missed (voice|video) call)$/;
// Android's, then iOS's with and without media. A caption can accompany each.
const ATTACHMENT_PATTERN =
  /^.+\.\w+ \(file attached\)$|<attached: [^<>]+>$|^.+\.\w+( • .+)? document omitted$/m;

async function extractChatFile(buffer) {
  const textEntries = (await listZipEntries(buffer)).filter(
    ({ path }) => /\.txt$/i.test(path) && !path.startsWith('__MACOSX/'),
  );
  // An export with media can also contain text files that were sent as documents.
  const entry = textEntries.find(({ path }) => /_chat|WhatsApp/.test(path)) ?? textEntries[0];
  if (!entry) {
    throw new ImportFileError('chat_has_no_messages', 'ZIP archive contains no .txt file');
  }
  assertUncompressedSize([entry], MAX_CHAT_BYTES);
  return entry.readContent();
}

/** whatsapp-chat-parser ignores a day period before the time, so 下午9:00 would become 09:00. */
function assertReadableTimes(text) {
  const times = Array.from(text.matchAll(LINE_TIME_PATTERN), match => match.groups);
  const is24HourClock = times.some(({ hour }) => Number(hour) > 12);
  if (!is24HourClock && times.length > 0 && DAY_PERIOD_PATTERN.test(times[0].prefix)) {
    throw new ImportFileError(
      'chat_time_format_unsupported',
      'times use a 12-hour clock with the day period before the hour',
    );
  }
}

function parseEntries(text, dateOrder) {
  return parseString(text, { daysFirst: dateOrder === 'day_first' });
}

function countBackwardSteps(entries) {
  return entries.filter((entry, index) => index > 0 && entry.date < entries[index - 1].date).length;
}

/** Returns the order that the chat proves, or null when both readings are possible. */
function detectChatDateOrder(text) {
  const dateTexts = text.match(LINE_DATE_PATTERN) ?? [];
  if (/^\d{4}/.test(dateTexts[0])) {
    return 'month_first';
  }
  const provenOrder = detectDateOrder(dateTexts);
  if (provenOrder) {
    return provenOrder;
  }
  const dayFirstCount = countBackwardSteps(parseEntries(text, 'day_first'));
  const monthFirstCount = countBackwardSteps(parseEntries(text, 'month_first'));
  if (dayFirstCount === monthFirstCount) {
    return null;
  }
  return dayFirstCount < monthFirstCount ? 'day_first' : 'month_first';
}

function cleanChatText(text) {
  return removeDirectionMarks(sanitizeText(text)).trim();
}

/** Returns the text that a person wrote, or '' for a notice or a media placeholder. */
function extractBody({ message }) {
  // iOS starts its own text with U+200E and attributes it to a sender. A location has a link.
  if (message.startsWith('\u200E') && !message.includes('https://')) {
    return '';
  }
  const body = cleanChatText(message)
    .replace(EDITED_SUFFIX_PATTERN, '')
    .replace(ATTACHMENT_PATTERN, '')
    .trim();
  return ANDROID_PLACEHOLDER_PATTERN.test(body) ? '' : body;
}

/** Returns no message for a placeholder, and several for a text longer than MAX_TEXT_LENGTH. */
function convertEntry(entry, timeZone) {
  // whatsapp-chat-parser puts the chat's wall time in the Date's local fields.
  const { date } = entry;
  const at = convertWallTime(
    date,
    [date.getHours(), date.getMinutes(), date.getSeconds()],
    timeZone,
  );
  if (!timestampField.required().isValidSync(at)) {
    throw new ImportFileError('file_unreadable', `message time ${at} is out of range`);
  }
  const bodies = extractBody(entry).match(BODY_PART_PATTERN) ?? [];
  return bodies.map(body => ({ sender: cleanChatText(entry.author), body, at }));
}

/** Android exports omit seconds. A millisecond each keeps one minute's messages in order. */
function separateEqualTimes(messages) {
  const countsByTime = new Map();
  return messages.map(message => {
    const offsetMs = countsByTime.get(message.at) ?? 0;
    countsByTime.set(message.at, offsetMs + 1);
    return { ...message, at: new Date(Date.parse(message.at) + offsetMs).toISOString() };
  });
}

/**
 * Reads WhatsApp's "Export chat" file (.txt or .zip).
 * Returns `{ messages: [{ sender, body, at }], omittedCount, dateOrder, isDateOrderAmbiguous }`.
 */
export async function readWhatsAppChat(buffer, { timeZone, country, dateOrder: chosenOrder }) {
  const text = decodeTextFile(isZipArchive(buffer) ? await extractChatFile(buffer) : buffer);
  assertReadableTimes(text);
  const detectedOrder = detectChatDateOrder(text);
  const dateOrder = detectedOrder ?? chosenOrder ?? getCountryDateOrder(country);

  const entries = parseEntries(text, dateOrder).filter(entry => entry.author !== null);
  if (entries.length > MAX_CHAT_MESSAGE_COUNT) {
    throw new ImportFileError(
      'chat_has_too_many_messages',
      `message count must be at most ${MAX_CHAT_MESSAGE_COUNT}, received ${entries.length}`,
      { maxMessageCount: MAX_CHAT_MESSAGE_COUNT },
    );
  }
  const messagesByEntry = entries.map(entry => convertEntry(entry, timeZone));
  const messages = separateEqualTimes(messagesByEntry.flat());
  if (messages.length === 0) {
    throw new ImportFileError('chat_has_no_messages', 'file contains no WhatsApp text message');
  }
  return {
    messages,
    omittedCount: messagesByEntry.filter(entryMessages => entryMessages.length === 0).length,
    dateOrder,
    isDateOrderAmbiguous: detectedOrder === null,
  };
}

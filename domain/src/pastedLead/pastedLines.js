// Patterns with \p{L} use the RegExp constructor, because Babel expands each one in a literal to 10 kB.
import { normalizeNumericText, removeDirectionMarks } from '../text.js';

/** Copying several messages prefixes each: `[13/04, 10:15 am] Asha: ` or `13/04/26, 10:15 - Asha: `. */
const CHAT_PREFIX =
  /^(?:\[[\d\s,:./apm-]{8,30}\]|\d[\d/.]{5,9},\s[\d\s:.apm]{4,14}\s-)\s([^:]+):\s*/i;
const FORWARDING_NOTICE = /^\W*forwarded( many times| message)?\W*$/i;
const BOLD_MARKUP = new RegExp(String.raw`\*(\p{L}[^*]*)\*`, 'gu');
/** Separates the fields of `Name: Asha, Mobile: 98000 00001 | Pune`. */
const FIELD_SEPARATOR = new RegExp(String.raw`\||[,;]\s(?=[\p{L} .-]{1,20}:\s)`, 'u');
/** Separates the fields of `Name:Asha Mobile:9800000001`, where only a space precedes the label. */
const INLINE_LABEL = /(:\s*[^\s:][^:]*?)\s(?=(?:mob(?:ile)?|phone|e-?mail)(?: no\.?| id)?\s?:)/gi;
/** A copied table has each label on the line above its value. */
const LABEL_LINE = /^ *((?:full )?name|mobile|phone|e-?mail) *:? *(?:\r?\n|\t)(?!.*:)/gim;
const LABELED_VALUE = new RegExp(
  String.raw`^[^\p{L}\p{N}]*(\p{L}[\p{L}\p{M} .'’_-]{0,24}?)\s*(?::-?|=|[-–]\s)\s*(.+)$`,
  'u',
);

function parseLine(text) {
  const [, label = '', value = text] = LABELED_VALUE.exec(text) ?? [];
  return { text, label: label.toLowerCase().replaceAll('_', ' '), value };
}

/**
 * Returns the lines of pastedText as `{ text, label, value }`, and the senders that WhatsApp's prefixes
 * name. A line without a label has an empty label, and its text as the value.
 */
export function splitPastedText(pastedText) {
  const cleanText = removeDirectionMarks(pastedText)
    .replace(/\p{Nd}|\p{Zs}/gu, character => normalizeNumericText(character))
    .replace(LABEL_LINE, '$1: ');
  const rawLines = cleanText.split(/\r\n|[\r\n]/).map(line => line.trim());
  const senders = rawLines.map(line => CHAT_PREFIX.exec(line)?.[1]).filter(Boolean);
  const lines = rawLines
    .map(line => line.replace(CHAT_PREFIX, '').replace(BOLD_MARKUP, '$1'))
    .flatMap(line => line.split(FIELD_SEPARATOR))
    .flatMap(line => line.replace(INLINE_LABEL, '$1|').split('|'))
    .map(line => line.trim())
    .filter(line => line !== '' && !FORWARDING_NOTICE.test(line))
    .map(parseLine);
  return { lines, senders };
}

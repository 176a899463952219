import { findEmail, findPhone, isContactLabel } from './contactDetails.js';
import { splitPastedText } from './pastedLines.js';
import { findName, isNameLabel } from './personName.js';

function replaceWithTabs(text, substrings) {
  return substrings.filter(Boolean).reduce((result, part) => result.replace(part, '\t'), text);
}

/** Whether line says nothing beyond extractedTexts. Any other line goes into the notes whole. */
function isLineExtracted({ text, label, value }, extractedTexts) {
  const content = isNameLabel(label) || isContactLabel(label) ? value : text;
  return !/[\p{L}\p{N}]/u.test(replaceWithTabs(content, extractedTexts));
}

/**
 * Reads a message, a portal's alert or a signature. Returns `{ name, phone, email, notes }`, with an
 * empty string for what it does not find. phone is in E.164.
 */
export function parsePastedLead(pastedText, defaultCountry) {
  const { lines, senders } = splitPastedText(pastedText);
  const { phone = '', numberText } = findPhone({ lines, senders }, defaultCountry) ?? {};
  const email = findEmail(lines) ?? '';
  const linesWithoutDetails = lines.map(({ text, label, value }) => ({
    label,
    text: replaceWithTabs(text, [email, numberText]),
    value: replaceWithTabs(value, [email, numberText]),
  }));
  const name = findName({ lines: linesWithoutDetails, senders }) ?? '';
  const notes = lines
    .filter(line => !isLineExtracted(line, [email, numberText, name]))
    .map(line => line.text)
    .join('\n');
  return { name, phone, email, notes };
}

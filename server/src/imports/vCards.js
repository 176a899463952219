import iconv from 'iconv-lite';
import { decode as decodeQuotedPrintable } from 'libqp';
import VCard from 'vcf';
import { ImportFileError } from './importFileError.js';

export const VCARD_HEADERS = ['Name', 'Phone', 'Email', 'Company', 'Job title', 'Address', 'Notes'];

// Concatenated files can have a byte order mark, or no line break, between two cards.
const CARD_BOUNDARY_PATTERN = /(?<=^|END:VCARD)\uFEFF?(?=BEGIN:VCARD)/im;

export function isVCardText(text) {
  return /^\s*BEGIN:VCARD/i.test(text);
}

/** vcf needs CRLF, and knows folded lines but not the soft line breaks of quoted-printable. */
function normalizeLines(cardText) {
  const lines = [];
  let isContinuation = false;
  for (const line of cardText.split('\n')) {
    const logicalLine = isContinuation ? lines.pop().slice(0, -1) + line : line;
    isContinuation = line.endsWith('=') && /^[^:]*QUOTED-PRINTABLE/i.test(logicalLine);
    lines.push(logicalLine);
  }
  return lines.filter(line => line.trim() !== '').join('\r\n');
}

function hasType(property, type) {
  return [property.type].flat().includes(type);
}

function decodeValue(property) {
  const value = property.valueOf() ?? '';
  if (!/quoted-printable/i.test(property.encoding) && !hasType(property, 'quoted-printable')) {
    return value;
  }
  const charset = iconv.encodingExists(property.charset) ? property.charset : 'utf-8';
  return iconv.decode(decodeQuotedPrintable(value), charset);
}

function unescapeText(text) {
  return text.replace(/\\(.)/g, (match, character) => (/n/i.test(character) ? '\n' : character));
}

function readText(property) {
  return unescapeText(decodeValue(property)).trim();
}

function readComponents(property) {
  return decodeValue(property)
    .split(/(?<!\\);/)
    .map(component => unescapeText(component).trim());
}

function joinNonEmpty(values, separator) {
  return values.filter(Boolean).join(separator);
}

function readStructuredName(property) {
  const [familyName, givenName, middleName, prefix, suffix] = readComponents(property);
  return joinNonEmpty([prefix, givenName, middleName, familyName, suffix], ' ');
}

function convertCard(card) {
  const getProperties = name => [card.get(name) ?? []].flat();
  const readStructuredText = name =>
    getProperties(name)
      .map(property => joinNonEmpty(readComponents(property), ', '))
      .join('; ');

  const company = readStructuredText('org');
  const names = [
    ...getProperties('fn').map(readText),
    ...getProperties('n').map(readStructuredName),
  ];
  // Mobile numbers come first, because the first number is the one used for WhatsApp.
  const phones = getProperties('tel')
    .toSorted((first, second) => hasType(second, 'cell') - hasType(first, 'cell'))
    .map(readText);

  return [
    names.find(Boolean) ?? company,
    joinNonEmpty(phones, ', '),
    joinNonEmpty(getProperties('email').map(readText), ', '),
    company,
    readStructuredText('title'),
    readStructuredText('adr'),
    joinNonEmpty(getProperties('note').map(readText), '\n'),
  ];
}

function parseCard(cardText, index) {
  try {
    return new VCard().parse(normalizeLines(cardText));
  } catch {
    const rowNumber = index + 1;
    const message = `vCard ${rowNumber} lacks a valid VERSION or END line`;
    throw new ImportFileError('file_unreadable', message, { rowNumber });
  }
}

/** Returns one row per card, with the columns of VCARD_HEADERS. */
export function parseVCards(text) {
  return text
    .trim()
    .split(CARD_BOUNDARY_PATTERN)
    .map((cardText, index) => convertCard(parseCard(cardText, index)));
}

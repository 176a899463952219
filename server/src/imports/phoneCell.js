import { normalizePhoneNumber } from '@leadlark/domain/phoneNumbers';

const SCIENTIFIC_NOTATION_PATTERN = /^(\d)(?:[.,](\d+))?E\+?(\d+)$/i;
const NUMBER_SEPARATOR_PATTERN =
  /:::|[,;/&|\n]|\bor\b|(?<=\d)\s+(?=\+)|(?<=\d{5} ?\d{5})[\s-]+(?=\d{5} ?\d{5})/i;
// Facebook writes "p:", vCard 4 "tel:", and tools that treat the number as a float add ".0".
const DECORATION_PATTERN = /^(p|tel):|(?<=^\+?\d{7,})[.,]0+$/gi;

function removeDecoration(text) {
  return text.trim().replace(DECORATION_PATTERN, '');
}

/** Returns the digits, or null when the notation has dropped some, as in 9.198E+11. */
function expandScientificNotation([, firstDigit, otherDigits = '', exponent]) {
  return otherDigits.length === Number(exponent) ? firstDigit + otherDigits : null;
}

/** Returns `{ phone, remainingText }` for the first valid number of a cell, or `{ errorCode }`. */
export function parsePhoneCell(cellText, country) {
  if (cellText === '') {
    return { errorCode: 'phone_missing' };
  }
  const scientificMatch = SCIENTIFIC_NOTATION_PATTERN.exec(cellText);
  const text = scientificMatch
    ? expandScientificNotation(scientificMatch)
    : removeDecoration(cellText);
  if (text === null) {
    return { errorCode: 'phone_shortened' };
  }

  const parts = text.split(NUMBER_SEPARATOR_PATTERN).map(removeDecoration).filter(Boolean);
  for (const part of parts) {
    const phone = normalizePhoneNumber(part, country);
    if (phone) {
      // A part with letters holds a remark or an extension, so it is kept too.
      const remainingParts = parts.filter(other => other !== part || /\p{L}/u.test(part));
      return { phone, remainingText: remainingParts.join(', ') };
    }
  }
  // The separators can also be the punctuation of a single number, as in 020/26000001.
  const phone = normalizePhoneNumber(parts.join(' '), country);
  return phone ? { phone, remainingText: '' } : { errorCode: 'phone_invalid' };
}

export function isPhoneCell(cell, country) {
  const { phone, errorCode } = parsePhoneCell(String(cell), country);
  return phone !== undefined || errorCode === 'phone_shortened';
}

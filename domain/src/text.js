/** Code points of the digit zero in the Arabic, Indic, Thai and full-width scripts. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x0e50,
  0xff10,
];

const REGIONAL_DIGIT_RANGES = ZERO_CODE_POINTS.map(
  zero => `${String.fromCodePoint(zero)}-${String.fromCodePoint(zero + 9)}`,
);
const REGIONAL_DIGITS = new RegExp(`[${REGIONAL_DIGIT_RANGES.join('')}]`, 'g');

function convertDigitToAscii(digit) {
  const codePoint = digit.codePointAt(0);
  return String(codePoint - ZERO_CODE_POINTS.findLast(zero => zero <= codePoint));
}

/** Converts regional digits to ASCII and removes the invisible marks that copied numbers carry. */
export function normalizeNumericText(text) {
  return text
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .replace(REGIONAL_DIGITS, convertDigitToAscii)
    .replace(/[^\S ]/g, ' ');
}

/** Keeps U+200C and U+200D, which Indic names and emoji need. */
export function removeDirectionMarks(text) {
  return text.replace(/[\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, '');
}

/** Removes NUL and replaces unpaired surrogates, which PostgreSQL and URL encoding refuse. */
export function sanitizeText(text) {
  return text
    .replaceAll('\0', '')
    .replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, match =>
      match.length === 2 ? match : '\uFFFD',
    );
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

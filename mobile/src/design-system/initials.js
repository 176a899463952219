// Hermes has no Intl.Segmenter. The alternatives are a flag, and a pictograph with its
// variation selectors, skin tones and joined pictographs.
const EMOJI_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|\u200D\p{Extended_Pictographic})*/u;
const LETTER_PATTERN = /\p{L}/u;

/**
 * Returns the first letter of the first and last words of `name`, without vowel signs. A name with
 * no letter gives its first emoji, or an empty string.
 */
export function getInitials(name) {
  const letters = name
    .split(/\s+/)
    .map(word => word.match(LETTER_PATTERN)?.[0])
    .filter(Boolean);
  if (letters.length === 0) {
    return name.match(EMOJI_PATTERN)?.[0] ?? '';
  }
  const lastLetter = letters.length > 1 ? letters[letters.length - 1] : '';
  return `${letters[0]}${lastLetter}`.toUpperCase();
}

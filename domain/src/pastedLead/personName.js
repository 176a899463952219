// Patterns with \p{L} use the RegExp constructor, because Babel expands each one in a literal to 10 kB.
import { MAX_NAME_LENGTH } from '../limits.js';
import { isContactLabel } from './contactDetails.js';

const NAME_LABEL =
  /^((full|customer|client|lead|contact|buyer|sender)(['’]s)? )?name$|^(customer|client|buyer|contact person|नाम)$/;
/** Less reliable than NAME_LABEL, because the sender of an alert is the portal. */
const SENDER_LABEL = 'from';
const SIGN_OFF = /^((thanks (and|&)|best|kind|warm|with) )?regards\W*$|^(thanks|sincerely)\W*$/i;
const NAME_CHARACTERS = new RegExp(String.raw`^\p{L}(?:[\p{L}\p{M} .'’&-]|\u200C|\u200D)*$`, 'u');
const CAPITALIZED_WORDS = new RegExp(String.raw`^\p{Lu}\S*( \p{Lu}\S*)+$`, 'u');
const TEXT_WITHIN_PUNCTUATION = new RegExp(String.raw`[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}])?`, 'u');
const MAX_UNLABELED_WORD_COUNT = 4;
/** Words that show that a short phrase is a greeting, a heading or a request. */
const NON_NAME_WORD =
  /\b(hi+|hello|hey|namaste|dear|sir|madam|good|ok|yes|thanks?|regards|new|name|lead|enquiry|inquiry|customer|buyer|user|someone|details|call|contact|number|no|mobile|mob|phone|ph|tel|whatsapp|email|please|pls|need|needs|want|wants|interested|looking|price|quote|urgent|i|we|he|she|my|me|is|for|from)\b(?!\.)|नमस्ते|चाहिए/i;

/** An optional title or initials, then up to three capitalized words. */
const PROPER_NAME = String.raw`((?:(?:Mr|Mrs|Ms|Dr|\p{Lu})\. ?){0,3}\p{Lu}[\p{L}'’-]{1,30}(?: \p{Lu}[\p{L}'’-]{1,30}){0,2})`;
const SENTENCE_PATTERNS = [
  new RegExp(
    String.raw`\b(?:[Mm]y name is|[Tt]his is|[Ii] am|[Ii]['’]m|[Mm]yself) ${PROPER_NAME}`,
    'u',
  ),
  new RegExp(String.raw`${PROPER_NAME} (?:here\b|is interested|is looking|has [ei]nquired)`, 'u'),
  new RegExp(String.raw`\bmy name is (\p{L}+(?: (?!and\b|from\b|i\b)\p{L}+)?)`, 'iu'),
  /मेरा नाम (.{2,40}?) है/,
  new RegExp(String.raw`\b((?:Mr|Mrs|Ms|Dr)\.? \p{Lu}\p{L}+(?: \p{Lu}\p{L}+)?) ?\t`, 'u'),
];

export function isNameLabel(label) {
  return NAME_LABEL.test(label) || label === SENDER_LABEL;
}

function trimPunctuation(text) {
  return TEXT_WITHIN_PUNCTUATION.exec(text)?.[0] ?? '';
}

function isPlausibleName(text) {
  return (
    NAME_CHARACTERS.test(text) &&
    text.split(' ').length <= MAX_UNLABELED_WORD_COUNT &&
    !NON_NAME_WORD.test(text)
  );
}

function getFirstPhrase(text) {
  return text.trim().split(/[,\t]| [-–] /)[0];
}

/** In descending order of reliability. */
function listUnlabeledCandidates({ lines, senders }) {
  const texts = lines.map(line => line.text);
  const linesWithDetails = lines.filter(line => line.label === '' && line.text.includes('\t'));
  const leadingTexts = texts
    .slice(0, 2)
    .filter((text, index) => !isContactLabel(lines[index].label));
  return [
    ...SENTENCE_PATTERNS.flatMap(pattern => texts.map(text => pattern.exec(text)?.[1] ?? '')),
    ...texts.filter((text, index) => index > 0 && SIGN_OFF.test(texts[index - 1])),
    ...lines.filter(line => line.label === SENDER_LABEL).map(line => line.value),
    ...linesWithDetails.map(line => line.text),
    ...senders.slice(0, 1),
    ...leadingTexts.filter(text => CAPITALIZED_WORDS.test(text)),
    ...leadingTexts,
  ];
}

/** In lines, tabs must have replaced the phone number and the email address. */
export function findName({ lines, senders }) {
  const labeledNames = lines
    .filter(line => NAME_LABEL.test(line.label))
    .map(line => trimPunctuation(line.value.split(/[\t(]/)[0]));
  const unlabeledNames = listUnlabeledCandidates({ lines, senders })
    .map(text => trimPunctuation(getFirstPhrase(text)))
    .filter(isPlausibleName);
  return [...labeledNames, ...unlabeledNames].find(
    name => name !== '' && name.length <= MAX_NAME_LENGTH,
  );
}

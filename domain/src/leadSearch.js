import { getCountryCallingCode } from 'libphonenumber-js/max';
import { normalizePhoneNumber } from './phoneNumbers.js';
import { normalizeNumericText } from './text.js';

const NON_ASCII_PHRASES = /[\u0080-\uFFFF][\u0080-\uFFFF ]*/g;
/** Other combining marks stay, because they are the vowel signs of Indic scripts. */
const LATIN_ACCENTS = /[\u0300-\u036F]/g;
/** iOS replaces a typed apostrophe with U+2019, and copied phone numbers contain U+2011. */
const TYPOGRAPHIC_APOSTROPHES = /[\u2018\u2019]/g;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015]/g;

const PHONE_TEXT = /^[\d+()./ -]+$/;
/** Matches `+91 0` and `+52 1`: a calling code, which is captured, and a digit that E.164 omits. */
const CALLING_CODE_WITH_PREFIX = /^((?:\+|00)\d{1,3})[ (-]+0|^((?:\+|00)52) ?1/;
/** With fewer digits, a number without its trunk prefix would match unrelated numbers. */
const MIN_NATIONAL_DIGIT_COUNT = 8;

function normalizeNonAsciiPhrase(phrase) {
  return normalizeNumericText(phrase)
    .normalize('NFD')
    .replace(LATIN_ACCENTS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .replace(TYPOGRAPHIC_DASHES, '-');
}

/** This runs for every lead at start-up, so the slow steps see only the parts that need them. */
function normalizeSearchText(text) {
  return text.toLowerCase().replace(NON_ASCII_PHRASES, normalizeNonAsciiPhrase);
}

/** An entry omits tag names, so it stays valid until its lead changes. */
export function buildSearchEntry(lead) {
  return { lead, text: normalizeSearchText(`${lead.name} ${lead.email ?? ''} ${lead.notes}`) };
}

/** Splits query into words, keeping the consecutive digit groups of a phone number together. */
function splitQuery(query) {
  const terms = [];
  for (const word of normalizeSearchText(query).match(/\S+/g) ?? []) {
    const lastIndex = terms.length - 1;
    if (lastIndex >= 0 && PHONE_TEXT.test(terms[lastIndex]) && PHONE_TEXT.test(word)) {
      terms[lastIndex] += ` ${word}`;
    } else {
      terms.push(word);
    }
  }
  return terms;
}

/** Returns the substrings of an E.164 number that term, a whole or partial number, can stand for. */
function listPhoneFragments(term, defaultCountry) {
  const digits = term.replace(CALLING_CODE_WITH_PREFIX, '$1$2').replace(/[^\d+]/g, '');
  const fragments = [digits, normalizePhoneNumber(term, defaultCountry)];
  if (digits.startsWith('00')) {
    fragments.push(`+${digits.slice(2)}`);
  } else if (digits.startsWith('0') && digits.length >= MIN_NATIONAL_DIGIT_COUNT) {
    fragments.push(digits.slice(1));
  } else if (digits.startsWith('0')) {
    fragments.push(`+${getCountryCallingCode(defaultCountry)}${digits.slice(1)}`);
  }
  return fragments.filter(Boolean);
}

// The two functions below run for every lead on every keystroke. On Hermes, their loops are faster
// than some() and every(), which need a closure for each lead.

/** container is a string or an array. */
function includesAny(container, values) {
  for (let index = 0; index < values.length; index++) {
    if (container.includes(values[index])) {
      return true;
    }
  }
  return false;
}

function matchesAll(entry, predicates) {
  for (let index = 0; index < predicates.length; index++) {
    if (!predicates[index](entry)) {
      return false;
    }
  }
  return true;
}

function createWordPredicate(word, tags) {
  const tagIds = tags
    .filter(tag => normalizeSearchText(tag.name).includes(word))
    .map(tag => tag.id);
  if (tagIds.length === 0) {
    return entry => entry.text.includes(word);
  }
  return entry => entry.text.includes(word) || includesAny(entry.lead.tagIds, tagIds);
}

function createTermPredicate(term, { tags, defaultCountry }) {
  if (!PHONE_TEXT.test(term)) {
    return createWordPredicate(term, tags);
  }
  const fragments = listPhoneFragments(term, defaultCountry);
  // The digit groups may also be separate numbers in the notes, such as `400` and `5`.
  const wordPredicates = term.split(' ').map(word => createWordPredicate(word, tags));
  return entry => includesAny(entry.lead.phone, fragments) || matchesAll(entry, wordPredicates);
}

/**
 * Returns the leads of the entries that match every term of query in their name, email, notes, tag
 * names or phone number. context is `{ tags, defaultCountry }`.
 */
export function searchLeads(entries, query, context) {
  let matchingEntries = entries;
  for (const term of splitQuery(query)) {
    matchingEntries = matchingEntries.filter(createTermPredicate(term, context));
  }
  return matchingEntries.map(entry => entry.lead);
}

import { findPhoneNumbersInText } from 'libphonenumber-js/max';
import { normalizePhoneNumber } from '../phoneNumbers.js';

const PHONE_LABEL = /\b(phone|ph|mobile|mob|m|cell|contact|tel|whatsapp)\b|मोबाइल|फ़?ोन/i;
const EMAIL_LABEL = /\b(e-?mail|mail|e)\b/i;
/** A portal's alert also contains its own helpline, and ids that look like phone numbers. */
const UNRELATED_NUMBER_PREFIX =
  /\b(id|ref|reference|order|consumer|account|helpline|support|care|toll.?free)\W*((no|number|at|on)\W*)?$/i;
const INTERNATIONAL_NUMBER = /\+\d[\d ()-]{8,20}\d/g;
const EMAIL_ADDRESS = /\w[\w.+-]{0,63}@(?:[a-z\d-]+\.)+[a-z]{2,}/gi;
const AUTOMATED_ADDRESS = /^(no-?reply|do-?not-?reply|alerts?|notifications?|support)@/i;

export function isContactLabel(label) {
  return PHONE_LABEL.test(label) || EMAIL_LABEL.test(label);
}

/** Returns lines with those whose label matches labelPattern first. */
function prioritizeLines(lines, labelPattern) {
  return [...lines.filter(line => labelPattern.test(line.label)), ...lines];
}

function listPhones(text, defaultCountry) {
  const numberTexts = findPhoneNumbersInText(text, defaultCountry)
    .filter(({ number }) => number.getType() !== 'TOLL_FREE')
    .map(({ startsAt, endsAt }) => text.slice(startsAt, endsAt));
  // The library's search misses the retired prefixes that normalizePhoneNumber accepts.
  return [...numberTexts, ...(text.match(INTERNATIONAL_NUMBER) ?? [])]
    .filter(numberText => !UNRELATED_NUMBER_PREFIX.test(text.slice(0, text.indexOf(numberText))))
    .map(numberText => ({ numberText, phone: normalizePhoneNumber(numberText, defaultCountry) }))
    .filter(({ phone }) => phone !== null);
}

/** Returns `{ phone, numberText }`, in E.164 and as written, or undefined. */
export function findPhone({ lines, senders }, defaultCountry) {
  const texts = [...prioritizeLines(lines, PHONE_LABEL).map(line => line.text), ...senders];
  return texts.flatMap(text => listPhones(text, defaultCountry))[0];
}

export function findEmail(lines) {
  return prioritizeLines(lines, EMAIL_LABEL)
    .flatMap(line => line.text.match(EMAIL_ADDRESS) ?? [])
    .find(address => !AUTOMATED_ADDRESS.test(address));
}

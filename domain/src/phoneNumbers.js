import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { normalizeNumericText } from './text.js';

/** WhatsApp still shows the mobile prefix 1 that Mexico retired in 2019. */
const RETIRED_MEXICAN_PREFIX = /^\+521(\d{10})$/;

function parseValidNumber(text, defaultCountry) {
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  if (phoneNumber === undefined) {
    return null;
  }
  if (RETIRED_MEXICAN_PREFIX.test(phoneNumber.number)) {
    return parseValidNumber(phoneNumber.number.replace(RETIRED_MEXICAN_PREFIX, '+52$1'));
  }
  return phoneNumber.isValid() ? phoneNumber.number : null;
}

/** Returns the E.164 form of text, or null. defaultCountry is an ISO 3166-1 alpha-2 code. */
export function normalizePhoneNumber(text, defaultCountry) {
  return parseValidNumber(normalizeNumericText(text), defaultCountry);
}

/** Formats an E.164 number for display: `+91 98000 00001`. */
export function formatPhoneNumber(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Whether normalizePhoneNumber accepts country as defaultCountry. */
export function isKnownCountry(country) {
  return isSupportedCountry(country);
}

import { normalizeNumericText } from './text.js';

const MAX_AMOUNT = 999_999_999_999.99;
const LAKH = 100_000;
const CRORE = 10_000_000;

const UNIT_MULTIPLIERS = new Map([
  ...['k', 'thousand'].map(unit => [unit, 1000]),
  ...['l', 'lac', 'lacs', 'lakh', 'lakhs'].map(unit => [unit, LAKH]),
  ...['m', 'mn', 'million'].map(unit => [unit, 1_000_000]),
  ...['cr', 'crore', 'crores'].map(unit => [unit, CRORE]),
]);

const CURRENCY_SYMBOLS = { INR: '₹', USD: '$', EUR: '€', GBP: '£', BRL: 'R$', NGN: '₦' };
const CURRENCY_MARKERS =
  /r?\$|[₹€£₦]|^(rs\.?|inr|usd|eur|gbp|aed)|(rs\.?|rupees|inr|usd|eur|gbp|aed|\/-)$/g;

/** Each notation captures the integer part and the optional fraction. */
const NUMBER_NOTATIONS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/, // 1250.50 or 1250,50
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d{1,2}))?$/, // 2,50,000.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.250,50
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/, // 1.250.000
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{1,2}))?$/, // 1 250,50
];

function parseNumber(text) {
  for (const notation of NUMBER_NOTATIONS) {
    const match = notation.exec(text);
    if (match) {
      const [, integerPart, fraction = '0'] = match;
      return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
    }
  }
  return null;
}

/**
 * Converts typed text such as `₹2,50,000`, `2.5 lakh` or `1.250,50` to a decimal string with two
 * fraction digits. Returns null for anything else, including ranges and the ambiguous `1.250`.
 */
export function parseAmount(text) {
  const amountText = normalizeNumericText(text).trim().toLowerCase().replace(CURRENCY_MARKERS, '');
  const match = /^([^a-z]+)([a-z]*)$/.exec(amountText.trim());
  if (!match) {
    return null;
  }
  const [, numberText, unit] = match;
  const number = parseNumber(numberText.trim());
  const multiplier = unit === '' ? 1 : UNIT_MULTIPLIERS.get(unit);
  if (number === null || multiplier === undefined || number * multiplier > MAX_AMOUNT) {
    return null;
  }
  return (number * multiplier).toFixed(2);
}

export function getCurrencyPrefix(currency) {
  return CURRENCY_SYMBOLS[currency] ?? `${currency} `;
}

/** Formats without Intl, whose Indian digit grouping depends on the phone's locale data. */
export function formatMoney(amount, currency) {
  const [integerPart, fraction] = Number(amount).toFixed(2).split('.');
  const groupBoundary = currency === 'INR' ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  const fractionText = fraction === '00' ? '' : `.${fraction}`;
  return `${getCurrencyPrefix(currency)}${integerPart.replace(groupBoundary, ',')}${fractionText}`;
}

const INDIAN_ABBREVIATIONS = [
  { multiplier: CRORE, suffix: ' Cr' },
  { multiplier: LAKH, suffix: ' L' },
];
const INTERNATIONAL_ABBREVIATIONS = [
  { multiplier: 1_000_000_000, suffix: 'B' },
  { multiplier: 1_000_000, suffix: 'M' },
  { multiplier: 1000, suffix: 'K' },
];

/** Formats for narrow spaces: `₹2.5 L`, `$250K`. */
export function formatCompactMoney(amount, currency) {
  const abbreviations = currency === 'INR' ? INDIAN_ABBREVIATIONS : INTERNATIONAL_ABBREVIATIONS;
  const abbreviation = abbreviations.find(({ multiplier }) => Number(amount) >= multiplier);
  if (!abbreviation) {
    return formatMoney(Math.round(Number(amount)), currency);
  }
  const scaledAmount = Number((Number(amount) / abbreviation.multiplier).toFixed(2));
  return `${getCurrencyPrefix(currency)}${scaledAmount}${abbreviation.suffix}`;
}

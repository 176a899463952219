import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumbers.js';

const CASES = [
  ['a trunk prefix', '098000 00001', '+919800000001'],
  ['a country code without a plus', '919800000001', '+919800000001'],
  ['an international prefix', '0091 98000 00001', '+919800000001'],
  ['a trunk prefix after the country code', '+91 098000 00001', '+919800000001'],
  ['surrounding direction marks', '\u202A+91 98000 00001\u202C', '+919800000001'],
  ['interior direction marks', '+91\u200E 98000\u200E00001', '+919800000001'],
  ['a narrow no-break space', '98000\u202F00001', '+919800000001'],
  ['Devanagari digits', '९८००० ००००१', '+919800000001'],
  ['Bengali digits', '৯৮০০০ ০০০০১', '+919800000001'],
  ["Mexico's retired mobile prefix", '+52 1 55 5000 0001', '+525550000001'],
  ['too few digits', '98000001', null],
  ['no digits', 'call me', null],
];

for (const [description, text, expectedPhone] of CASES) {
  test(`normalizes a number with ${description} to ${expectedPhone}`, () => {
    assert.equal(normalizePhoneNumber(text, 'IN'), expectedPhone);
  });
}

test('reads a national number in the default country', () => {
  assert.equal(normalizePhoneNumber('020 7946 0958', 'GB'), '+442079460958');
});

test('formats a number in groups', () => {
  assert.equal(formatPhoneNumber('+919800000001'), '+91 98000 00001');
});

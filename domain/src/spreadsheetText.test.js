import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { escapeFormula, unescapeFormula } from './spreadsheetText.js';

test('prefixes an apostrophe to text that starts like a formula', () => {
  assert.deepEqual(['=2+3', '+91', '-Site', '@Home'].map(escapeFormula), [
    "'=2+3",
    "'+91",
    "'-Site",
    "'@Home",
  ]);
});

test('leaves other text unchanged', () => {
  assert.equal(escapeFormula("'Asha' = friend"), "'Asha' = friend");
});

test('unescapeFormula reverses escapeFormula for any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom("'", '=', '+', 'a') });

  fc.assert(
    fc.property(textArbitrary, text => assert.equal(unescapeFormula(escapeFormula(text)), text)),
    { seed: 1 },
  );
});

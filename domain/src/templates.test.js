import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillTemplate, findUnknownPlaceholders } from './templates.js';
import { buildLead } from './testing/recordFactories.js';

function fillForName(body, name) {
  return fillTemplate(body, {
    lead: buildLead({ name }),
    userName: 'Olivia',
    organizationName: 'Acme Solar',
  });
}

test('fills every placeholder', () => {
  assert.equal(
    fillForName('{name}|{first_name}|{phone}|{my_name}|{organization}', 'Asha Verma'),
    'Asha Verma|Asha|+919800000001|Olivia|Acme Solar',
  );
});

test('fills a placeholder that the keyboard capitalized', () => {
  assert.equal(fillForName('Hi {Name}', 'Asha'), 'Hi Asha');
});

test('keeps a title with the first name', () => {
  assert.equal(fillForName('Hi {first_name}', 'Dr. Meera Rao'), 'Hi Dr. Meera');
});

test('does not expand a placeholder or replacement pattern inside a value', () => {
  assert.equal(fillForName('Hi {name}', '$& {phone}'), 'Hi $& {phone}');
});

test('lists each unknown placeholder once', () => {
  assert.deepEqual(findUnknownPlaceholders('{name} {city} {city}'), ['{city}']);
});

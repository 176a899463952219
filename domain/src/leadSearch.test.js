import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSearchEntry, searchLeads } from './leadSearch.js';
import { buildLead, buildTag } from './testing/recordFactories.js';

const TAG = buildTag({ name: 'Café roof' });
const OTHER_LEAD = buildLead({ id: 'other', name: 'Bo Lin', phone: '+917319854321' });

function findLeadIds(leadFields, query) {
  const entries = [buildLead({ id: 'target', ...leadFields }), OTHER_LEAD].map(buildSearchEntry);
  return searchLeads(entries, query, { tags: [TAG], defaultCountry: 'IN' }).map(lead => lead.id);
}

const MATCHING_CASES = [
  ['part of a name in another case', { name: 'Asha Verma' }, 'VERM'],
  ['words in any order', { name: 'Asha Verma' }, ' verma  asha '],
  ['words in different fields', { name: 'Asha Verma', notes: 'South roof' }, 'south asha'],
  ['an email', { email: 'asha@solar.example' }, '@solar.example'],
  ['an accented name without accents', { name: 'Renée' }, 'renee'],
  ['a plain name with accents', { name: 'Renee' }, 'RENÉE'],
  ['a typographic apostrophe with a plain one', { name: 'D’Souza' }, "d'souza"],
  ['a Devanagari name', { name: 'आशा वर्मा' }, 'आशा'],
  ['a tag name', { tagIds: [TAG.id] }, 'cafe'],
  ['a tag name together with a name', { name: 'Asha', tagIds: [TAG.id] }, 'roof asha'],
  ['separate numbers in the notes', { notes: '5 kW on 400 sq ft' }, '400 5'],
  ['regular-expression characters literally', { notes: 'Plot [a.*' }, '[a.*'],
  ['a name together with a phone', { name: 'Asha', phone: '+919800000001' }, '098000 00001 asha'],
];

for (const [description, leadFields, query] of MATCHING_CASES) {
  test(`matches ${description}`, () => {
    assert.deepEqual(findLeadIds(leadFields, query), ['target']);
  });
}

const QUERIES_BY_PHONE = {
  '+919800000001': [
    '098000 00001',
    '919800000001',
    '0091 98000 00001',
    '+91 098000 00001',
    '+9109800000001',
    '\u202A+91 98000 00001\u202C',
    '+91\u200E 98000\u200E00001',
    '९८००० ००००१',
    '(980) 000-0001',
    '98000\u201100001',
    '98000 00',
    '0980',
    '+91 980',
    '+91 (0) 980',
    '0091 980',
    '00001',
  ],
  '+525550000001': ['+52 1 55 5000 0001', '+52 1 55 50'],
  '+447400123456': ['07400 123456'],
};

for (const [phone, queries] of Object.entries(QUERIES_BY_PHONE)) {
  for (const query of queries) {
    test(`matches the phone ${phone} with ${query}`, () => {
      assert.deepEqual(findLeadIds({ phone }, query), ['target']);
    });
  }
}

test('returns every lead for a blank query', () => {
  assert.deepEqual(findLeadIds({}, '  '), ['target', 'other']);
});

test('requires every word to match', () => {
  assert.deepEqual(findLeadIds({ name: 'Asha Verma' }, 'asha lin'), []);
});

test('distinguishes Devanagari names that differ in a vowel sign', () => {
  assert.deepEqual(findLeadIds({ name: 'रीमा' }, 'रमा'), []);
});

test('matches no phone with punctuation alone', () => {
  assert.deepEqual(findLeadIds({}, '(-)'), []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyPastedLead } from './applyPastedLead.js';

const EMPTY_FORM = { name: '', phone: '', email: '', notes: '' };
const PASTED_TEXT = 'Name: Meera Rao\nPhone: 9800000001\nNeeds 3 kW';

test('fills an empty form', () => {
  assert.deepEqual(applyPastedLead(EMPTY_FORM, PASTED_TEXT, 'IN'), {
    name: 'Meera Rao',
    phone: '+91 98000 00001',
    email: '',
    notes: 'Needs 3 kW',
  });
});

test('keeps a typed name and moves the whole text into the notes', () => {
  assert.deepEqual(applyPastedLead({ ...EMPTY_FORM, name: 'Rao & Sons' }, PASTED_TEXT, 'IN'), {
    name: 'Rao & Sons',
    phone: '+91 98000 00001',
    email: '',
    notes: 'Name: Meera Rao\nPhone: 9800000001\nNeeds 3 kW',
  });
});

test('appends to typed notes', () => {
  const { notes } = applyPastedLead({ ...EMPTY_FORM, notes: 'Met at the fair' }, PASTED_TEXT, 'IN');

  assert.equal(notes, 'Met at the fair\n\nNeeds 3 kW');
});

test('adds nothing when the same text is pasted twice', () => {
  const filledForm = applyPastedLead(EMPTY_FORM, PASTED_TEXT, 'IN');

  assert.equal(applyPastedLead(filledForm, PASTED_TEXT, 'IN').notes, 'Needs 3 kW');
});

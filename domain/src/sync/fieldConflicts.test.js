import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLead } from '../testing/recordFactories.js';
import { applyFieldValues } from './fieldConflicts.js';

test('an earlier edit that replaces a value gets a later edit time than that value', () => {
  const lead = buildLead({ notes: 'Old', fieldUpdatedAt: { notes: '2026-04-10T12:00:00.000Z' } });

  const updatedLead = applyFieldValues(lead, { notes: 'New' }, '2026-04-09T12:00:00.000Z');

  assert.equal(updatedLead.fieldUpdatedAt.notes, '2026-04-10T12:00:00.001Z');
});

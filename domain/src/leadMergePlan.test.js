import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listDifferingFields, planLeadMerge } from './leadMergePlan.js';
import { buildLead } from './testing/recordFactories.js';

function buildPair(olderFields, newerFields) {
  return [buildLead({ id: 'older', ...olderFields }), buildLead({ id: 'newer', ...newerFields })];
}

test('listDifferingFields omits equal fields and tags', () => {
  const leads = buildPair({ name: 'Asha', tagIds: ['rooftop'] }, { email: 'asha@example.com' });

  assert.deepEqual(listDifferingFields(leads), ['name', 'email']);
});

describe('the values of planLeadMerge', () => {
  const defaultCases = [
    ["the older lead's value", 'name', 'Asha', 'Asha V', 'Asha'],
    ['a value over none', 'email', null, 'asha@example.com', 'asha@example.com'],
    ['a specific source over other', 'source', 'other', 'website', 'website'],
    ['the higher priority', 'priority', 'low', 'hot', 'hot'],
    ['the later status', 'status', 'contacted', 'proposal', 'proposal'],
    ['an open status over lost', 'status', 'lost', 'new', 'new'],
    ['both notes', 'notes', '3 kW', 'South roof', '3 kW\n\nSouth roof'],
    ['the only notes', 'notes', '', 'South roof', 'South roof'],
    ['each tag once', 'tagIds', ['a', 'b'], ['b', 'c'], ['a', 'b', 'c']],
    ['the distinct leads of both', 'distinctLeadIds', ['a'], ['b'], ['a', 'b']],
  ];
  for (const [description, field, olderValue, newerValue, expectedValue] of defaultCases) {
    test(`default to ${description}`, () => {
      const leads = buildPair({ [field]: olderValue }, { [field]: newerValue });

      assert.deepEqual(planLeadMerge(leads, {}).values[field], expectedValue);
    });
  }

  test('follow a choice of the empty value', () => {
    const leads = buildPair({ email: null }, { email: 'asha@example.com' });

    assert.equal(planLeadMerge(leads, { email: 0 }).values.email, null);
  });

  test('do not combine notes beyond the length limit', () => {
    const leads = buildPair({ notes: '3 kW' }, { notes: 'x'.repeat(9995) });

    assert.equal(planLeadMerge(leads, {}).values.notes, '3 kW');
  });
});

describe('the target of planLeadMerge', () => {
  test('is the older lead when the statuses are equal', () => {
    assert.equal(planLeadMerge(buildPair(), {}).target.id, 'older');
  });

  test('is the lead whose status is chosen', () => {
    const leads = buildPair({ status: 'proposal' }, { status: 'lost' });

    assert.equal(planLeadMerge(leads, { status: 1 }).target.id, 'newer');
  });

  test('is the lead that converted first when both are converted', () => {
    const leads = buildPair(
      { status: 'converted', convertedAt: '2026-03-01T00:00:00.000Z' },
      { status: 'converted', convertedAt: '2026-02-01T00:00:00.000Z' },
    );

    assert.equal(planLeadMerge(leads, {}).target.id, 'newer');
  });
});

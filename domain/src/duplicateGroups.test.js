import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDuplicateGroups } from './duplicateGroups.js';
import { buildLead } from './testing/recordFactories.js';

function listIds(leads) {
  return leads.map(lead => lead.id);
}

test('groups the leads that share a phone number, oldest first', () => {
  const leads = [
    buildLead({ id: 'newer', createdAt: '2026-02-01T00:00:00.000Z' }),
    buildLead({ id: 'unrelated', phone: '+919800000002' }),
    buildLead({ id: 'older', createdAt: '2026-01-01T00:00:00.000Z' }),
  ];

  const groupedIds = findDuplicateGroups(leads).map(group => listIds(group.leads));

  assert.deepEqual(groupedIds, [['older', 'newer']]);
});

test('lists the group with the newest lead first', () => {
  const leads = [
    buildLead({ phone: '+919800000001' }),
    buildLead({ phone: '+919800000001' }),
    buildLead({ phone: '+919800000002' }),
    buildLead({ phone: '+919800000002', createdAt: '2026-06-01T00:00:00.000Z' }),
  ];

  const phones = findDuplicateGroups(leads).map(group => group.phone);

  assert.deepEqual(phones, ['+919800000002', '+919800000001']);
});

test('omits a pair when one lead marks the other as distinct', () => {
  const leads = [buildLead({ id: 'first' }), buildLead({ distinctLeadIds: ['first'] })];

  assert.deepEqual(findDuplicateGroups(leads), []);
});

test('pairs a third lead with one of two distinct leads', () => {
  const leads = [
    buildLead({ id: 'first', distinctLeadIds: ['second'] }),
    buildLead({ id: 'second', distinctLeadIds: ['first'] }),
    buildLead({ id: 'third' }),
  ];

  const [group] = findDuplicateGroups(leads);

  assert.deepEqual(listIds(group.nextPair), ['first', 'third']);
});

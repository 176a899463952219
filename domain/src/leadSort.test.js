import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLeadSorter } from './leadSort.js';
import { buildFollowUp, buildLead } from './testing/recordFactories.js';

const JANUARY_LEAD = buildLead({
  name: 'January',
  priority: 'hot',
  createdAt: '2026-01-01T00:00:00.000Z',
});
const OTHER_LEADS = [
  buildLead({ name: 'March', priority: 'high', createdAt: '2026-03-01T00:00:00.000Z' }),
  buildLead({ name: 'April', priority: 'high', createdAt: '2026-04-01T00:00:00.000Z' }),
  buildLead({ name: 'February', priority: 'hot', createdAt: '2026-02-01T00:00:00.000Z' }),
];
const LEADS = [JANUARY_LEAD, ...OTHER_LEADS];

function listNames(leads) {
  return leads.map(lead => lead.name);
}

test('sorts by creation with the newest first', () => {
  const leads = createLeadSorter()(LEADS, 'created');

  assert.deepEqual(listNames(leads), ['April', 'March', 'February', 'January']);
});

test('sorts by priority, then by newest', () => {
  const leads = createLeadSorter()(LEADS, 'priority');

  assert.deepEqual(listNames(leads), ['February', 'January', 'April', 'March']);
});

test('sorts by earliest follow-up, with the leads that have none last', () => {
  const nextFollowUpsByLeadId = new Map([
    [JANUARY_LEAD.id, buildFollowUp({ dueAt: '2026-05-01T00:00:00.000Z' })],
    [OTHER_LEADS[0].id, buildFollowUp({ dueAt: '2026-05-02T00:00:00.000Z' })],
  ]);

  const leads = createLeadSorter()(LEADS, 'next_follow_up', nextFollowUpsByLeadId);

  assert.deepEqual(listNames(leads), ['January', 'March', 'April', 'February']);
});

test('returns the edited lead when it reuses an order', () => {
  const sortLeads = createLeadSorter();
  sortLeads(LEADS, 'priority');

  const leads = sortLeads([{ ...JANUARY_LEAD, name: 'Renamed' }, ...OTHER_LEADS], 'priority');

  assert.deepEqual(listNames(leads), ['February', 'Renamed', 'April', 'March']);
});

test('sorts again when a key changes', () => {
  const sortLeads = createLeadSorter();
  sortLeads(LEADS, 'priority');

  const leads = sortLeads([{ ...JANUARY_LEAD, priority: 'low' }, ...OTHER_LEADS], 'priority');

  assert.deepEqual(listNames(leads), ['February', 'April', 'March', 'January']);
});

test('sorts again when the last lead is removed', () => {
  const sortLeads = createLeadSorter();
  sortLeads(LEADS, 'created');

  const leads = sortLeads(LEADS.slice(0, -1), 'created');

  assert.deepEqual(listNames(leads), ['April', 'March', 'January']);
});

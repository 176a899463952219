import { AGENT_ID, buildTag, buildTeam, OWNER_ID } from '@leadlark/domain/testing/recordFactories';
import { describeActivity, getActorName } from './describeActivity.js';

const tag = buildTag();
const context = {
  membersByUserId: new Map(buildTeam().map(member => [member.userId, member])),
  categoriesById: new Map(),
  tagsById: new Map([[tag.id, tag]]),
  currency: 'INR',
  now: '2026-04-13T06:30:00.000Z',
};

test.each([
  ['lead_created', { source: 'walk_in' }, { title: 'Lead added', text: 'Source: Walk-in' }],
  ['status_changed', { from: 'new', to: 'proposal' }, { title: 'Moved from New to Proposal' }],
  [
    'status_changed',
    { from: 'new', to: 'lost', lostReason: 'No roof' },
    { title: 'Marked as lost', text: 'No roof' },
  ],
  ['status_changed', { from: 'lost', to: 'contacted' }, { title: 'Reopened as Contacted' }],
  ['assigned', { from: null, to: AGENT_ID }, { title: 'Assigned to Anita Agent' }],
  [
    'assigned',
    { from: OWNER_ID, to: null },
    { title: 'Left unassigned', text: 'Previously with Olivia Owner' },
  ],
  ['call', { outcome: 'no_answer', note: 'Twice' }, { title: 'Call: No answer', text: 'Twice' }],
  ['message', { direction: 'out', channel: 'sms' }, { title: 'Message sent by SMS' }],
  ['message', { direction: 'in', channel: 'whatsapp' }, { title: 'Reply received by WhatsApp' }],
  ['followup_done', { type: 'meeting' }, { title: 'Follow-up done: Meeting' }],
  ['deleted', {}, { title: 'Lead deleted' }],
  ['restored', {}, { title: 'Lead restored' }],
  [
    'merged',
    { name: 'Asha', phone: '+919800000001' },
    { title: 'Duplicate merged in', text: 'Asha, +91 98000 00001' },
  ],
  [
    'enquiry',
    { name: 'Asha', email: null, message: 'Need 3 kW' },
    { title: 'New enquiry from Asha', text: 'Need 3 kW' },
  ],
  ['unknown_kind', {}, { title: 'Lead updated' }],
])('describes %s with %j', (kind, detail, expectedDescription) => {
  expect(describeActivity({ kind, detail }, context)).toEqual(expectedDescription);
});

describe('a conflict', () => {
  function describeConflictActivity(detail) {
    const defaults = { entity: 'lead', reason: 'concurrent_edit', keptValues: {} };
    return describeActivity({ kind: 'conflict', detail: { ...defaults, ...detail } }, context);
  }

  test('shows ids and amounts as text', () => {
    const { conflictingFields } = describeConflictActivity({
      overwrittenValues: { tagIds: [tag.id], assigneeId: AGENT_ID, value: '250000.00' },
      keptValues: { tagIds: [], assigneeId: null, value: null },
    });

    expect(conflictingFields).toEqual([
      { label: 'Tags', overwrittenText: 'Rooftop', keptText: 'Empty' },
      { label: 'Assignee', overwrittenText: 'Anita Agent', keptText: 'Unassigned' },
      { label: 'Value', overwrittenText: '₹2,50,000', keptText: 'Empty' },
    ]);
  });

  test('explains a late follow-up without its internal fields', () => {
    const description = describeConflictActivity({
      entity: 'followUp',
      reason: 'lead_reassigned',
      overwrittenValues: { leadId: 'lead-id', dueAt: '2026-04-14T04:30:00.000Z' },
    });

    expect(description).toEqual({
      title: 'Edit not applied',
      text: 'It arrived after the lead was reassigned.',
      conflictingFields: [{ label: 'Time', overwrittenText: 'Tomorrow, 10:00', keptText: null }],
    });
  });
});

test('names the website form as the actor of an activity without a user', () => {
  expect(getActorName({ userId: null }, context.membersByUserId)).toBe('Website form');
});

import { filterLeads } from '@leadlark/domain/leadFilter';
import { buildFollowUp, buildLead } from '@leadlark/domain/testing/recordFactories';
import { BUILT_IN_VIEWS } from './builtInViews.js';

const NOW = '2026-04-10T10:00:00.000Z';
const UPCOMING_FOLLOW_UP = buildFollowUp({ dueAt: '2026-04-11T10:00:00.000Z' });
const LEADS = [
  buildLead({ id: 'hot', priority: 'hot', lastContactAt: NOW }),
  buildLead({ id: 'unassigned', assigneeId: null, lastContactAt: NOW }),
  buildLead({ id: 'uncontacted' }),
  buildLead({ id: 'unscheduled', lastContactAt: NOW }),
  buildLead({ id: 'overdue', status: 'converted', lastContactAt: NOW }),
  buildLead({ id: 'lost', status: 'lost', priority: 'hot', assigneeId: null }),
];
const NEXT_FOLLOW_UPS = new Map([
  ['hot', UPCOMING_FOLLOW_UP],
  ['unassigned', UPCOMING_FOLLOW_UP],
  ['uncontacted', UPCOMING_FOLLOW_UP],
  ['overdue', buildFollowUp({ dueAt: '2026-04-09T10:00:00.000Z' })],
]);

test.each([
  ['Hot', 'hot'],
  ['Unassigned', 'unassigned'],
  ['Never contacted', 'uncontacted'],
  ['No follow-up', 'unscheduled'],
  ['Overdue', 'overdue'],
])('the view "%s" matches only the lead %s', (name, expectedId) => {
  const { filter } = BUILT_IN_VIEWS.find(view => view.name === name);

  const leads = filterLeads(LEADS, filter, { nextFollowUpsByLeadId: NEXT_FOLLOW_UPS, now: NOW });

  expect(leads.map(lead => lead.id)).toEqual([expectedId]);
});

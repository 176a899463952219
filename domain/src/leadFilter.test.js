import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  areLeadFiltersEqual,
  EMPTY_LEAD_FILTER,
  filterLeads,
  resolveLeadFilter,
} from './leadFilter.js';
import {
  buildCategory,
  buildFollowUp,
  buildLead,
  buildMembership,
  buildTag,
} from './testing/recordFactories.js';

const NOW = '2026-04-10T10:00:00.000Z';
const LEADS = [
  buildLead({ id: 'a', priority: 'hot', source: 'referral', assigneeId: null }),
  buildLead({
    id: 'b',
    status: 'contacted',
    priority: 'hot',
    tagIds: ['loan'],
    lastContactAt: NOW,
  }),
  buildLead({ id: 'c', status: 'proposal', categoryId: 'home', lastContactAt: NOW }),
];
const CONTEXT = {
  now: NOW,
  nextFollowUpsByLeadId: new Map([
    ['a', buildFollowUp({ dueAt: '2026-04-10T10:01:00.000Z' })],
    ['b', buildFollowUp({ dueAt: '2026-04-10T09:59:00.000Z' })],
  ]),
};
const REFERENCES = {
  tagsById: new Map([
    ['loan', buildTag()],
    ['duplicate', buildTag({ deleted: true, mergedIntoId: 'loan' })],
    ['deleted', buildTag({ deleted: true })],
  ]),
  categoriesById: new Map([['deleted', buildCategory({ deleted: true })]]),
  membersByUserId: new Map([
    ['departed', buildMembership({ active: false, departed: true })],
    ['inactive', buildMembership({ active: false })],
  ]),
};

function buildFilter(lists) {
  return { ...EMPTY_LEAD_FILTER, ...lists };
}

const FILTER_CASES = [
  [{}, ['a', 'b', 'c']],
  [{ statuses: ['new', 'proposal'] }, ['a', 'c']],
  [{ statuses: ['new', 'proposal'], priorities: ['hot'] }, ['a']],
  [{ sources: ['referral'] }, ['a']],
  [{ categoryIds: ['home'] }, ['c']],
  [{ tagIds: ['expo', 'loan'] }, ['b']],
  [{ assigneeIds: [null] }, ['a']],
  [{ conditions: ['never_contacted'] }, ['a']],
  [{ conditions: ['overdue'] }, ['b']],
  [{ conditions: ['no_follow_up'] }, ['c']],
  [{ conditions: ['no_follow_up', 'overdue'] }, ['b', 'c']],
];

for (const [lists, expectedIds] of FILTER_CASES) {
  test(`filters by ${JSON.stringify(lists)}`, () => {
    const leadIds = filterLeads(LEADS, buildFilter(lists), CONTEXT).map(lead => lead.id);

    assert.deepEqual(leadIds, expectedIds);
  });
}

test('treats filters with the same values in another order as equal', () => {
  const first = buildFilter({ statuses: ['new', 'lost'] });
  const second = buildFilter({ statuses: ['lost', 'new'] });

  assert.equal(areLeadFiltersEqual(first, second), true);
});

test('resolves a merged tag to the tag that replaced it', () => {
  const filter = resolveLeadFilter(buildFilter({ tagIds: ['duplicate'] }), REFERENCES);

  assert.deepEqual(filter.tagIds, ['loan']);
});

test('removes deleted tags, deleted categories and departed members from a filter', () => {
  const lists = { tagIds: ['deleted'], categoryIds: ['deleted'], assigneeIds: ['departed'] };

  assert.deepEqual(resolveLeadFilter(buildFilter(lists), REFERENCES), EMPTY_LEAD_FILTER);
});

test('keeps null and deactivated members in assigneeIds', () => {
  const filter = resolveLeadFilter(buildFilter({ assigneeIds: [null, 'inactive'] }), REFERENCES);

  assert.deepEqual(filter.assigneeIds, [null, 'inactive']);
});

import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestTeam } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { buildItem, buildLeadItem } from '../support/outboxItems.js';
import { applyItems, createLead, listIds, pullAllPages, pullPage } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
let team;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

test('returns a lead in the wire format, without server-only fields', async () => {
  const [tagId] = await applyItems(server, team.owner, [
    buildItem('tag', 'upsert', { name: 'Roof' }),
  ]);
  const leadId = await createLead(server, team.agent, {
    value: '250000',
    tagIds: [tagId],
    updatedAt: '2026-04-05T06:30:00.120Z',
  });

  const { changes } = await pullPage(server, team.agent);

  assert.deepEqual(changes.lead, [
    {
      id: leadId,
      orgId: team.orgId,
      name: 'Asha Verma',
      phone: '+919800000001',
      email: null,
      source: 'other',
      categoryId: null,
      tagIds: [tagId],
      priority: 'medium',
      status: 'new',
      lostReason: null,
      assigneeId: team.agent.userId,
      createdBy: team.agent.userId,
      value: '250000.00',
      notes: '',
      distinctLeadIds: [],
      firstContactAt: null,
      lastContactAt: null,
      convertedAt: null,
      convertedBy: null,
      lostAt: null,
      createdAt: '2026-04-05T06:30:00.120Z',
      updatedAt: '2026-04-05T06:30:00.120Z',
      deleted: false,
      deletedAt: null,
      mergedIntoId: null,
      erased: false,
      fieldUpdatedAt: {},
    },
  ]);
});

test('returns an empty list for every entity when nothing has changed', async () => {
  const firstPage = await pullPage(server, team.owner);

  const page = await pullPage(server, team.owner, firstPage);

  assert.deepEqual(page, {
    changes: {
      lead: [],
      followUp: [],
      message: [],
      activity: [],
      category: [],
      tag: [],
      template: [],
      savedView: [],
      membership: [],
      organization: [],
    },
    removedLeadIds: [],
    cursor: firstPage.snapshotAt,
    snapshotAt: firstPage.snapshotAt,
    hasMore: false,
    resetReason: null,
  });
});

test('returns each row of one transaction once when a page holds one row', async () => {
  const firstPage = await pullPage(server, team.owner);
  const leadIds = await applyItems(server, team.owner, [buildLeadItem(), buildLeadItem()]);

  const pages = await pullAllPages(server, team.owner, firstPage, { limit: 1 });

  assert.equal(pages.length, 4);
  assert.deepEqual(listIds(pages.flatMap(page => page.changes.lead)), leadIds);
});

test('ends a page after 2,000 rows', async () => {
  for (const itemCount of [500, 500]) {
    await applyItems(
      server,
      team.owner,
      Array.from({ length: itemCount }, () => buildLeadItem()),
    );
  }

  const page = await pullPage(server, team.owner);

  assert.equal(Object.values(page.changes).flat().length, 2000);
  assert.equal(page.hasMore, true);
});

test('ends a page after 1 MB of text', async () => {
  const notes = 'आ'.repeat(10_000);
  await applyItems(
    server,
    team.owner,
    Array.from({ length: 50 }, () => buildLeadItem({ notes })),
  );

  const pages = await pullAllPages(server, team.owner);

  assert.deepEqual(
    pages.map(page => page.changes.lead.length),
    [34, 16],
  );
});

for (const since of [
  '0000-01-01T00:00:00Z',
  '2020-01-01T05:30+05:30',
  '2020-01-01T00:00:00.123456789Z',
]) {
  test(`accepts since=${since} without snapshotAt`, async () => {
    const page = await pullPage(server, team.owner, { cursor: since });

    assert.equal(page.resetReason, null);
    assert.equal(page.changes.membership.length, 4);
  });
}

for (const query of [
  'since=yesterday',
  'since=2027-02-30T00:00:00Z',
  'snapshotAt=1',
  'limit=2001',
]) {
  test(`rejects ${query}`, async () => {
    const response = await server.request('GET', `/sync?${query}`, team.owner);

    assertApiError(response, 400, 'validation_failed');
  });
}

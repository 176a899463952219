import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { changeMember, createTestTeam } from '../support/accounts.js';
import {
  buildCallItem,
  buildFollowUpItem,
  buildItem,
  buildLeadItem,
  buildLeadUpdateItem,
  getTimeMinutesAgo,
} from '../support/outboxItems.js';
import {
  applyItems,
  createLead,
  listIds,
  pullActivities,
  pullPage,
  pullRecords,
  sendItem,
  sendItems,
} from '../support/syncClient.js';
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

test('a repeated item changes nothing', async () => {
  const item = buildLeadItem();
  await applyItems(server, team.agent, [item]);
  const firstPage = await pullPage(server, team.agent);

  const result = await sendItem(server, team.agent, item);

  const page = await pullPage(server, team.agent, firstPage);
  assert.deepEqual(result, { id: item.id, status: 'ok' });
  assert.equal(page.cursor, firstPage.cursor);
});

test('a repeated item returns its stored conflict status without a second Activity', async () => {
  const leadId = await createLead(server, team.agent);
  const item = buildLeadUpdateItem(leadId, { name: 'Asha V', updatedAt: getTimeMinutesAgo(5) });
  await sendItem(server, team.agent, item);

  const result = await sendItem(server, team.agent, item);

  assert.equal(result.status, 'conflict');
  assert.equal((await pullActivities(server, team.agent, 'conflict')).length, 1);
});

test('an item id that is repeated in one batch, in any case, is applied once', async () => {
  const item = buildLeadItem();

  await applyItems(server, team.agent, [item, buildLeadItem({}, { id: item.id.toUpperCase() })]);

  assert.deepEqual(listIds(await pullRecords(server, team.agent, 'lead')), [item.payload.id]);
});

test("another user's item with the same id is applied", async () => {
  const item = buildLeadItem();
  await applyItems(server, team.agent, [item]);

  await applyItems(server, team.otherAgent, [buildLeadItem({}, { id: item.id })]);

  assert.equal((await pullRecords(server, team.owner, 'lead')).length, 2);
});

test('a rejected item can succeed when it is retried', async () => {
  const item = buildItem('tag', 'upsert', { name: 'Rooftop' });
  const firstResult = await sendItem(server, team.agent, item);
  await changeMember(server, team.owner, team.agent, { role: 'manager' }).expect(200);

  const result = await sendItem(server, team.agent, item);

  assert.deepEqual([firstResult.status, result.status], ['rejected', 'ok']);
});

test('invalid items do not fail the others in their batch', async () => {
  const items = [buildLeadItem(), null, buildLeadItem({ phone: '98000001' }), buildLeadItem()];

  const results = await sendItems(server, team.agent, items);

  assert.deepEqual(
    results.map(result => result.status),
    ['ok', 'rejected', 'rejected', 'ok'],
  );
});

test('rejects a batch of 501 items', async () => {
  const items = Array.from({ length: 501 }, () => buildLeadItem());

  const response = await server.request('POST', '/sync/outbox', team.agent).send({ items });

  assert.deepEqual(response.body.error.details.fields, {
    items: 'items.length must be at most 500, received 501',
  });
});

test("corrects event times for a device's clock that is years behind", async () => {
  const earliestTime = getTimeMinutesAgo(60);
  const item = buildLeadItem({ updatedAt: '2020-01-01T09:00:00.000Z' });

  await sendItem(server, team.agent, item, { sentAt: '2020-01-01T10:00:00.000Z' });

  const [{ createdAt }] = await pullRecords(server, team.agent, 'lead');
  assert.ok(earliestTime <= createdAt && createdAt <= getTimeMinutesAgo(60), createdAt);
});

test('limits an event time in the future to the current time', async () => {
  await createLead(server, team.agent, { updatedAt: '2100-01-01T00:00:00.000Z' });

  const [{ createdAt }] = await pullRecords(server, team.agent, 'lead');
  assert.ok(createdAt <= new Date().toISOString(), createdAt);
});

test('does not shift dueAt for clock skew', async () => {
  const leadId = await createLead(server, team.agent);
  const item = buildFollowUpItem(leadId, { dueAt: '2040-03-01T04:30:00.000Z' });

  await sendItem(server, team.agent, item, { sentAt: '2020-01-01T10:00:00.000Z' });

  const [followUp] = await pullRecords(server, team.agent, 'followUp');
  assert.equal(followUp.dueAt, '2040-03-01T04:30:00.000Z');
});

test('dates an offline conversion and its Activity at the time of the edit', async () => {
  const leadId = await createLead(server, team.agent, { updatedAt: '2026-04-01T06:30:00.000Z' });

  await applyItems(server, team.agent, [
    buildLeadUpdateItem(leadId, { status: 'converted', updatedAt: '2026-04-05T06:30:00.000Z' }),
  ]);

  const [lead] = await pullRecords(server, team.agent, 'lead');
  const [activity] = await pullActivities(server, team.agent, 'status_changed');
  assert.equal(lead.convertedAt, '2026-04-05T06:30:00.000Z');
  assert.equal(activity.at, '2026-04-05T06:30:00.000Z');
});

test('rejects an Activity whose kind is not call', async () => {
  const leadId = await createLead(server, team.agent);

  const result = await sendItem(server, team.agent, buildCallItem(leadId, { kind: 'assigned' }));

  assert.equal(result.error.code, 'validation_failed');
});

test('two devices that create the same tag name get one tag', async () => {
  const [tagId] = await applyItems(server, team.owner, [
    buildItem('tag', 'upsert', { name: 'Roof' }),
  ]);
  const [aliasId] = await applyItems(server, team.manager, [
    buildItem('tag', 'upsert', { name: 'roof' }),
  ]);

  await createLead(server, team.manager, { tagIds: [aliasId] });

  const [lead] = await pullRecords(server, team.owner, 'lead');
  assert.deepEqual(lead.tagIds, [tagId]);
});

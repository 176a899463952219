import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestTeam } from '../support/accounts.js';
import { buildItem } from '../support/outboxItems.js';
import { applyItems, createLead, pullRecords } from '../support/syncClient.js';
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

async function pullFieldValues(entity, id, fields) {
  const records = await pullRecords(server, team.owner, entity);
  const record = records.find(candidate => candidate.id === id);
  return Object.fromEntries(fields.map(field => [field, record[field]]));
}

const CASES = [
  {
    entity: 'lead',
    initialValues: { name: 'Asha Verma', phone: '+919800000001' },
    changes: {
      name: 'Renée D’Souza',
      phone: '+919800000002',
      email: 'renee@example.com',
      source: 'referral',
      priority: 'hot',
      status: 'lost',
      lostReason: 'Price',
      value: '1250.50',
      notes: 'आशा said "10% off" \\ 🙏',
    },
  },
  {
    entity: 'followUp',
    initialValues: { dueAt: '2040-01-09T04:30:00.000Z' },
    changes: {
      dueAt: '2040-01-10T05:00:00.000Z',
      type: 'meeting',
      note: 'Site visit',
      state: 'done',
    },
  },
  { entity: 'category', initialValues: { name: 'Home' }, changes: { name: 'Shop', color: 'teal' } },
  { entity: 'tag', initialValues: { name: 'Roof' }, changes: { name: 'Rooftop' } },
  {
    entity: 'template',
    initialValues: { title: 'Hello', body: 'Hi' },
    changes: { title: 'Greeting', body: 'Hi {name}' },
  },
  {
    entity: 'savedView',
    initialValues: { name: 'Hot', filter: {}, sort: 'created' },
    changes: { name: 'Urgent', sort: 'priority' },
  },
];

for (const { entity, initialValues, changes } of CASES) {
  test(`stores the changed fields of a ${entity}`, async () => {
    const leadId = await createLead(server, team.owner);
    const [id] = await applyItems(server, team.owner, [
      buildItem(entity, 'upsert', { leadId, ...initialValues }),
    ]);

    await applyItems(server, team.owner, [buildItem(entity, 'upsert', { id, ...changes })]);

    assert.deepEqual(await pullFieldValues(entity, id, Object.keys(changes)), changes);
  });
}

test('stores the changed fields of the organization', async () => {
  const changes = {
    name: 'Acme UK',
    defaultCountry: 'GB',
    currency: 'GBP',
    timeZone: 'Europe/London',
  };

  await applyItems(server, team.owner, [
    buildItem('organization', 'upsert', { id: team.orgId, ...changes }),
  ]);

  assert.deepEqual(
    await pullFieldValues('organization', team.orgId, Object.keys(changes)),
    changes,
  );
});

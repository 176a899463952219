import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { createTestOwner } from '../support/accounts.js';
import { assertInputsAreHandled } from '../support/fuzzAssertions.js';
import {
  createInvalidFormArbitrary,
  createInvalidJsonArbitrary,
  createMutatedBodyArbitrary,
  extremeValueArbitrary,
  invalidTextArbitrary,
} from '../support/invalidInput.js';
import {
  buildCallItem,
  buildFollowUpItem,
  buildItem,
  buildLeadItem,
  buildMessageItem,
  buildSavedViewItem,
  getTimeMinutesAgo,
} from '../support/outboxItems.js';
import { registerInstallation } from '../support/pushClient.js';
import { applyItems, createLead } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const PUSH_TOKEN = 'installation-0001';

let server;
let owner;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await registerInstallation(server, await createTestOwner(server), PUSH_TOKEN);
});
after(() => server.close());

const JSON_ENDPOINTS = [
  ['POST', '/sync/outbox', { items: [buildLeadItem()], sentAt: '2027-01-07T09:30:00.000Z' }],
  ['POST', '/leads/duplicate-check', { phone: '+919800000001' }],
  ['POST', '/push-tokens', { token: 'installation-0002' }],
  ['POST', `/push-tokens/${PUSH_TOKEN}/acknowledgements`, { messageIds: [randomUUID()] }],
  [
    'PATCH',
    '/notification-settings',
    { timeZone: 'Europe/London', summaryTime: '08:30', dailySummaryEnabled: true },
  ],
];

for (const [method, path, validBody] of JSON_ENDPOINTS) {
  test(`${method} ${path} handles invalid bodies`, () =>
    assertInputsAreHandled(server, createInvalidJsonArbitrary(validBody), body =>
      server.request(method, path, owner).type('json').send(body),
    ));
}

test('GET /sync handles invalid queries', () => {
  const validQuery = {
    since: '2027-01-07T09:30:00Z',
    snapshotAt: '2027-01-07T09:30:00Z',
    limit: 10,
  };
  const timeArbitrary = fc.date({ noInvalidDate: true }).map(date => date.toISOString());
  const extremeQueryArbitrary = fc.dictionary(
    fc.constantFrom(...Object.keys(validQuery)),
    fc.oneof(extremeValueArbitrary, timeArbitrary),
  );
  return assertInputsAreHandled(
    server,
    fc.oneof(createInvalidFormArbitrary(validQuery), extremeQueryArbitrary),
    query => server.request('GET', '/sync', owner).query(query),
  );
});

for (const [method, path] of [
  ['GET', '/push-tokens/:token/messages'],
  ['DELETE', '/push-tokens/:token'],
]) {
  test(`${method} ${path} handles invalid tokens`, () =>
    assertInputsAreHandled(server, invalidTextArbitrary, token =>
      server.request(
        method,
        path.replace(':token', encodeURIComponent(token.toWellFormed())),
        owner,
      ),
    ));
}

const ITEM_BUILDERS = {
  lead: () =>
    buildLeadItem({
      email: 'asha@example.com',
      source: 'call',
      priority: 'hot',
      status: 'lost',
      lostReason: 'Price',
      value: '100',
      notes: 'Roof',
      categoryId: null,
      assigneeId: null,
      tagIds: [],
      distinctLeadIds: [],
    }),
  merge: leadId => buildItem('lead', 'merge', { id: leadId, mergedIntoId: leadId }),
  followUp: leadId =>
    buildFollowUpItem(leadId, { type: 'call', note: 'Quote', state: 'done', suggested: false }),
  message: leadId =>
    buildMessageItem(leadId, { direction: 'in', channel: 'sms', at: getTimeMinutesAgo(5) }),
  call: leadId =>
    buildCallItem(leadId, { detail: { outcome: 'busy', note: 'Later' }, at: getTimeMinutesAgo(5) }),
  category: () => buildItem('category', 'upsert', { name: 'Home', color: 'teal' }),
  tag: () => buildItem('tag', 'upsert', { name: 'Roof' }),
  template: () => buildItem('template', 'upsert', { title: 'Hello', body: 'Hi {name}' }),
  savedView: () => buildSavedViewItem({ filter: { statuses: ['new'], assigneeIds: [null] } }),
  organization: () =>
    buildItem('organization', 'upsert', {
      id: owner.orgId,
      name: 'Acme',
      defaultCountry: 'IN',
      currency: 'INR',
      timeZone: 'UTC',
    }),
};

/** Copies of record with one invalid field, at any depth. */
function createDeepMutationArbitrary(record) {
  const nestedArbitraries = Object.entries(record)
    .filter(([, value]) => value?.constructor === Object)
    .map(([key, value]) =>
      createDeepMutationArbitrary(value).map(mutation => ({ ...record, [key]: mutation })),
    );
  return fc.oneof(createMutatedBodyArbitrary(record), ...nestedArbitraries);
}

for (const [name, buildValidItem] of Object.entries(ITEM_BUILDERS)) {
  const sendSingleItem = item =>
    server
      .request('POST', '/sync/outbox', owner)
      .send({ items: [item] })
      .expect(200);

  test(`the outbox handles invalid ${name} items for new records`, async () => {
    const leadId = await createLead(server, owner);
    // Each run needs new ids, or it would be answered as a repeated item.
    const itemArbitrary = fc
      .constant(leadId)
      .map(buildValidItem)
      .chain(createDeepMutationArbitrary);

    await assertInputsAreHandled(server, itemArbitrary, sendSingleItem);
  });

  test(`the outbox handles invalid ${name} items for a stored record`, async () => {
    const storedItem = buildValidItem(await createLead(server, owner));
    await applyItems(server, owner, [storedItem]);
    const itemArbitrary = fc
      .constant(storedItem)
      .map(item => ({ ...item, id: randomUUID(), previousValues: item.payload, bulk: null }))
      .chain(createDeepMutationArbitrary);

    await assertInputsAreHandled(server, itemArbitrary, sendSingleItem);
  });
}

import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestAccount } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { changeSettings } from '../support/pushClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
let account;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await createTestAccount(server);
});
after(() => server.close());

async function getSettings() {
  const { body } = await server.request('GET', '/notification-settings', account).expect(200);
  return body.settings;
}

test('returns the defaults for a new user', async () => {
  assert.deepEqual(await getSettings(), {
    timeZone: 'Asia/Kolkata',
    summaryTime: '09:00',
    dailySummaryEnabled: true,
    assignmentAlertsEnabled: true,
    assignmentEmailsEnabled: true,
  });
});

test('keeps both of two concurrent changes', async () => {
  await Promise.all([
    changeSettings(server, account, { summaryTime: '07:45' }).expect(200),
    changeSettings(server, account, { dailySummaryEnabled: false }).expect(200),
  ]);

  const settings = await getSettings();
  assert.deepEqual([settings.summaryTime, settings.dailySummaryEnabled], ['07:45', false]);
});

test('accepts the alias Asia/Calcutta', async () => {
  await changeSettings(server, account, { timeZone: 'Asia/Calcutta' }).expect(200);

  assert.equal((await getSettings()).timeZone, 'Asia/Calcutta');
});

for (const changes of [
  { timeZone: 'Asia/Pune' },
  { summaryTime: '24:00' },
  { dailySummaryEnabled: 'yes' },
  { timeZone: null },
]) {
  test(`rejects ${JSON.stringify(changes)}`, async () => {
    assertApiError(await changeSettings(server, account, changes), 400, 'validation_failed');
  });
}

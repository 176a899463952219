import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import {
  createTestAccount,
  createTestOwner,
  createTestTeam,
  logIn,
  refreshSession,
} from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { pullPage } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const NEW_PASSWORD = 'new-password-77';

function renameAccount(account, displayName) {
  return server.request('PATCH', '/account', account).send({ displayName });
}

function changePassword(account, currentPassword = account.password) {
  return server
    .request('POST', '/account/password', account)
    .send({ currentPassword, newPassword: NEW_PASSWORD });
}

describe('PATCH /account', () => {
  test('changes displayName', async () => {
    const account = await createTestAccount(server);

    await renameAccount(account, ' Asha Menon ');

    const { body } = await server.request('GET', '/account', account);
    assert.equal(body.user.displayName, 'Asha Menon');
  });

  test("syncs the new name in each of the user's organizations", async () => {
    const { owner, agent } = await createTestTeam(server);
    const readers = [owner, await createTestOwner(server, { account: agent })];
    const previousPulls = await Promise.all(readers.map(reader => pullPage(server, reader)));

    await renameAccount(agent, 'Arjun Mehta');

    const pulls = await Promise.all(
      readers.map((reader, index) => pullPage(server, reader, previousPulls[index])),
    );
    assert.deepEqual(
      pulls.map(({ changes }) => changes.membership[0].displayName),
      ['Arjun Mehta', 'Arjun Mehta'],
    );
  });

  test('rejects a blank displayName', async () => {
    const account = await createTestAccount(server);

    assertApiError(await renameAccount(account, '  '), 400, 'validation_failed');
  });
});

describe('POST /account/password', () => {
  test('sets the new password', async () => {
    const account = await createTestAccount(server);

    await changePassword(account);

    await logIn(server, { email: account.email, password: NEW_PASSWORD }).expect(200);
  });

  test('keeps the current session', async () => {
    const account = await createTestAccount(server);

    await changePassword(account).expect(204);

    await refreshSession(server, account).expect(200);
  });

  test('ends the other sessions', async () => {
    const account = await createTestAccount(server);
    const { body: otherSession } = await logIn(server, account);

    await changePassword(account);

    assertApiError(await refreshSession(server, otherSession), 401, 'invalid_refresh_token');
  });

  test('rejects a wrong currentPassword', async () => {
    const account = await createTestAccount(server);

    assertApiError(await changePassword(account, 'wrong-password'), 403, 'incorrect_password');
  });
});

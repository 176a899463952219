import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import {
  changeMember,
  createTestAccount,
  createTestMember,
  createTestOwner,
  createTestTeam,
  logIn,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { readTableChecksums } from '../support/databaseSnapshot.js';
import { submitForm } from '../support/pageClient.js';
import { pullPage } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

function deleteAccount(account, password = account.password) {
  return server.request('DELETE', '/account', account).send({ password });
}

function submitDeletionForm({ email, password }) {
  return submitForm(server, '/delete-account', { email, password });
}

describe('DELETE /account', () => {
  test('revokes the access token', async () => {
    const account = await createTestAccount(server);

    await deleteAccount(account);

    assertApiError(await server.request('GET', '/account', account), 401, 'invalid_token');
  });

  test('frees the email for an account that inherits nothing', async () => {
    const { agent } = await createTestTeam(server);

    await deleteAccount(agent);

    const newAccount = await createTestAccount(server, { email: agent.email });
    await server.request('GET', '/organizations', newAccount).expect({ organizations: [] });
  });

  test('syncs a departed membership that keeps the name and drops the email', async () => {
    const { owner, agent } = await createTestTeam(server);
    await changeMember(server, owner, agent, { active: false });
    const previousPull = await pullPage(server, owner);

    await deleteAccount(agent);

    const { changes } = await pullPage(server, owner, previousPull);
    const [{ displayName, email, departed }] = changes.membership;
    assert.deepEqual([displayName, email, departed], ['Arjun Shah', null, true]);
  });

  test('deletes an organization that has no other active member', async () => {
    const owner = await createTestOwner(server);
    await changeMember(server, owner, await createTestMember(server, owner), { active: false });

    await deleteAccount(owner);

    const { rowCount } = await server.pool.query('SELECT FROM organizations WHERE id = $1', [
      owner.orgId,
    ]);
    assert.equal(rowCount, 0);
  });

  test('names the organizations whose ownership must be transferred first', async () => {
    const { orgId, owner } = await createTestTeam(server);

    const { body } = await deleteAccount(owner).expect(409);

    assert.deepEqual(body.error.details, { organizations: [{ id: orgId, name: 'Acme Solar' }] });
  });

  test('deletes nothing while one organization needs a transfer', async () => {
    const account = await createTestOwner(server, { name: 'Rao Consulting' });
    await createTestMember(server, await createTestOwner(server, { account }));
    const previousChecksums = await readTableChecksums(server.pool);

    await deleteAccount(account);

    assert.deepEqual(await readTableChecksums(server.pool), previousChecksums);
  });

  test('rejects a wrong password', async () => {
    const account = await createTestAccount(server);

    assertApiError(await deleteAccount(account, 'wrong-password'), 403, 'incorrect_password');
  });
});

describe('the account deletion page', () => {
  test('is linked from the privacy policy', async () => {
    await server.request('GET', '/privacy').expect(200, /href="\/delete-account"/);
  });

  test('shows the form without a login', async () => {
    await server.request('GET', '/delete-account').expect(200, /Delete my account/);
  });

  test('deletes the account', async () => {
    const owner = await createTestOwner(server);

    await submitDeletionForm(owner);

    assertApiError(await logIn(server, owner), 401, 'invalid_credentials');
  });

  test('reports a wrong password', async () => {
    const { email } = await createTestAccount(server);

    const response = await submitDeletionForm({ email, password: 'wrong-password' });

    assert.match(response.text, /That email and password do not match an account\./);
  });

  test('keeps the typed email as text', async () => {
    const response = await submitDeletionForm({ email: '"><b>asha', password: TEST_PASSWORD });

    assert.match(response.text, /value="&#34;&gt;&lt;b&gt;asha"/);
  });

  test('names the organization that needs a transfer, as text', async () => {
    const owner = await createTestOwner(server, { name: 'Rao <& Sons>' });
    await createTestMember(server, owner);

    const response = await submitDeletionForm(owner);

    assert.match(response.text, /Other people still work in Rao &lt;&amp; Sons&gt;\./);
  });
});

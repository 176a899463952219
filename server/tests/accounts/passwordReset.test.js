import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createTestAccount, createTestEmail, logIn, refreshSession } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { requestResetToken, submitForm } from '../support/pageClient.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const NEW_PASSWORD = 'new-password-77';

function requestReset(email) {
  return server.request('POST', '/auth/reset').send({ email });
}

function openResetLink(token) {
  return server.request('GET', '/reset-password').query({ token });
}

function submitPassword(token, password = NEW_PASSWORD) {
  return submitForm(server, '/reset-password', { token, password });
}

async function createAccountWithResetToken() {
  const account = await createTestAccount(server);
  return { account, token: await requestResetToken(server, account) };
}

async function listResetJobs() {
  const { rows } = await server.pool.query(
    `SELECT id FROM graphile_worker.jobs
     WHERE task_identifier = 'send_password_reset_email'`,
  );
  return rows;
}

describe('POST /auth/reset', () => {
  test('gives the same response for a known and an unknown email', async () => {
    const { email } = await createTestAccount(server);

    const responses = await Promise.all([requestReset(email), requestReset(createTestEmail())]);

    assert.deepEqual(
      responses.map(({ status, text }) => `${status} ${text}`),
      ['202 {}', '202 {}'],
    );
  });

  test('sends nothing to an unknown email', async () => {
    const email = createTestEmail();

    await requestReset(email);
    await waitUntil(async () => (await listResetJobs()).length === 0);

    assert.equal(
      server.mailer.sentMessages.some(({ to }) => to === email),
      false,
    );
  });

  test('sends the email after an SMTP outage', async context => {
    const { email } = await createTestAccount(server);
    const rejectMail = () => Promise.reject(new Error('connect ECONNREFUSED'));
    context.mock.method(server.mailer, 'sendMail', rejectMail, { times: 1 });

    await requestReset(email);

    const message = await waitUntil(() =>
      server.mailer.sentMessages.find(({ to }) => to === email),
    );
    assert.equal(message.subject, 'Reset your Leadlark password');
  });
});

describe('the reset page', () => {
  test('sets the new password', async () => {
    const { account, token } = await createAccountWithResetToken();

    await submitPassword(token);

    await logIn(server, { email: account.email, password: NEW_PASSWORD }).expect(200);
  });

  test('revokes all refresh tokens', async () => {
    const { account, token } = await createAccountWithResetToken();

    await submitPassword(token);

    assertApiError(await refreshSession(server, account), 401, 'invalid_refresh_token');
  });

  test("revokes the user's other reset links", async () => {
    const { account, token } = await createAccountWithResetToken();
    const otherToken = await requestResetToken(server, account);

    await submitPassword(token);

    await openResetLink(otherToken).expect(410);
  });

  test('keeps the link valid when it is only opened', async () => {
    const { token } = await createAccountWithResetToken();

    await openResetLink(token);

    await submitPassword(token).expect(200);
  });

  test('accepts one of two concurrent submissions', async () => {
    const { token } = await createAccountWithResetToken();

    const responses = await Promise.all([submitPassword(token), submitPassword(token)]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 410]);
  });

  for (const [age, expectedStatus] of [
    ['59 minutes', 200],
    ['60 minutes', 410],
  ]) {
    test(`responds with ${expectedStatus} for a link that is ${age} old`, async () => {
      const { account, token } = await createAccountWithResetToken();
      await server.pool.query(
        'UPDATE password_reset_tokens SET expires_at = expires_at - $2::interval WHERE user_id = $1',
        [account.userId, age],
      );

      await submitPassword(token).expect(expectedStatus);
    });
  }

  test('shows the error of a short password at its field', async () => {
    const { token } = await createAccountWithResetToken();

    const response = await submitPassword(token, 'short');

    assert.match(response.text, /class="field-error">Use at least 8 characters\./);
  });

  test('keeps the token out of the log', async () => {
    const { token } = await createAccountWithResetToken();

    const response = await openResetLink(token);
    await waitUntil(() => server.logger.lines.join().includes(response.get('X-Request-Id')));

    assert.equal(server.logger.lines.join().includes(token), false);
  });
});

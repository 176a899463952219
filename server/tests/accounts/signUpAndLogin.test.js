import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createTestAccount, createTestEmail, logIn, TEST_PASSWORD } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

function signUp(overrides) {
  return server
    .request('POST', '/auth/signup')
    .send({ email: createTestEmail(), password: TEST_PASSWORD, ...overrides });
}

describe('POST /auth/signup', () => {
  test('returns an access token for the new user', async () => {
    const { body: session } = await signUp({ displayName: 'Asha Rao' }).expect(201);

    const response = await server.request('GET', '/account', session);

    assert.equal(response.body.user.displayName, 'Asha Rao');
  });

  test('returns the public fields of the user only', async () => {
    const { body } = await signUp();

    assert.deepEqual(Object.keys(body.user), ['id', 'email', 'displayName', 'createdAt']);
  });

  test('stores the email trimmed and in lower case', async () => {
    const { body } = await signUp({ email: '  Asha.Rao@Example.COM ' });

    assert.equal(body.user.email, 'asha.rao@example.com');
  });

  test("defaults displayName to the email's local part", async () => {
    const { body } = await signUp({ email: 'meera@example.com' });

    assert.equal(body.user.displayName, 'meera');
  });

  test('limits the default displayName to 120 characters', async () => {
    const { body } = await signUp({ email: `${'a'.repeat(200)}@example.com` });

    assert.equal(body.user.displayName.length, 120);
  });

  test('rejects an email that differs from an existing one in case only', async () => {
    const { email } = await createTestAccount(server);

    assertApiError(await signUp({ email: email.toUpperCase() }), 409, 'email_taken');
  });

  test('creates one account for two concurrent requests', async () => {
    const email = createTestEmail();

    const responses = await Promise.all([signUp({ email }), signUp({ email })]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  });

  test('names every invalid field', async () => {
    const { body } = await signUp({ email: 'asha', password: '1234567' }).expect(400);

    assert.deepEqual(Object.keys(body.error.details.fields).sort(), ['email', 'password']);
  });

  test('rejects a password of 25 characters and 75 bytes', async () => {
    assertApiError(await signUp({ password: 'क'.repeat(25) }), 400, 'validation_failed');
  });
});

describe('POST /auth/login', () => {
  test('accepts the email in any case', async () => {
    const account = await createTestAccount(server);

    const response = await logIn(server, { ...account, email: account.email.toUpperCase() });

    assert.deepEqual(response.body.user, account.user);
  });

  test('rejects a wrong password', async () => {
    const { email } = await createTestAccount(server);

    const response = await logIn(server, { email, password: 'wrong-password' });

    assertApiError(response, 401, 'invalid_credentials');
  });

  test('rejects an unknown email with the same error', async () => {
    const response = await logIn(server, { email: createTestEmail(), password: TEST_PASSWORD });

    assertApiError(response, 401, 'invalid_credentials');
  });

  test('compares the characters after a NUL', async () => {
    const { email } = await createTestAccount(server, { password: 'password\0first' });

    const response = await logIn(server, { email, password: 'password\0other' });

    assertApiError(response, 401, 'invalid_credentials');
  });
});

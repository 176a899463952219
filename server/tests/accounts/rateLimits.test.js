import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  createInviteCode,
  createTestAccount,
  createTestEmail,
  createTestOwner,
  joinOrganization,
  logIn,
} from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { submitForm } from '../support/pageClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer({ config: { trustProxy: 'loopback' } });
});
after(() => server.close());

async function repeatRequest(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return responses.map(({ status }) => status);
}

function logInFrom(clientAddress, credentials) {
  return logIn(server, credentials).set('X-Forwarded-For', clientAddress);
}

function failLogin(clientAddress, { email }) {
  return logInFrom(clientAddress, { email, password: 'wrong-password' });
}

test('refuses the correct password after 10 failed logins', async () => {
  const account = await createTestAccount(server);
  await repeatRequest(10, () => failLogin('192.0.2.1', account));

  assertApiError(await logInFrom('192.0.2.1', account), 429, 'rate_limited');
});

test('sets Retry-After', async () => {
  const account = await createTestAccount(server);
  await repeatRequest(10, () => failLogin('192.0.2.2', account));

  await logInFrom('192.0.2.2', account).expect('Retry-After', /^(8\d\d|900)$/);
});

test('checks only 10 of 30 parallel wrong passwords', async () => {
  const account = await createTestAccount(server);

  const statuses = await repeatRequest(30, () => failLogin('192.0.2.3', account));

  assert.equal(statuses.filter(status => status === 401).length, 10);
});

test('does not count successful logins', async () => {
  const account = await createTestAccount(server);
  await repeatRequest(10, () => logInFrom('192.0.2.4', account));

  await logInFrom('192.0.2.4', account).expect(200);
});

test('lets a team of 50 behind one address log in after three failures each', async () => {
  const statuses = await repeatRequest(50, async () => {
    const account = await createTestAccount(server);
    await repeatRequest(3, () => failLogin('192.0.2.5', account));
    return logInFrom('192.0.2.5', account);
  });

  assert.deepEqual(new Set(statuses), new Set([200]));
});

test('does not lock a user out for failures at another address', async () => {
  const account = await createTestAccount(server);
  await repeatRequest(110, () => failLogin('192.0.2.6', account));

  await logInFrom('192.0.2.7', account).expect(200);
});

test('limits an address that fails for 300 different emails', async () => {
  await repeatRequest(300, () => failLogin('192.0.2.8', { email: createTestEmail() }));

  assertApiError(await failLogin('192.0.2.8', { email: createTestEmail() }), 429, 'rate_limited');
});

test('counts an IPv6 /64 network as one address', async () => {
  const account = await createTestAccount(server);
  await repeatRequest(10, index => failLogin(`2001:db8::${index}`, account));

  assertApiError(await logInFrom('2001:db8::ffff', account), 429, 'rate_limited');
});

test('shares the count between servers on one database', async context => {
  const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
  context.after(() => otherServer.close());
  const account = await createTestAccount(server);
  await repeatRequest(10, () => failLogin('127.0.0.1', account));

  assertApiError(await logIn(otherServer, account), 429, 'rate_limited');
});

test('counts wrong passwords on the account deletion page as failed logins', async () => {
  const account = await createTestAccount(server);
  const fields = { email: account.email, password: 'wrong-password' };
  await repeatRequest(10, () => submitForm(server, '/delete-account', fields));

  assertApiError(await logIn(server, account), 429, 'rate_limited');
});

test('refuses a valid invite code after 10 wrong ones', async () => {
  const inviteCode = await createInviteCode(server, await createTestOwner(server));
  const account = await createTestAccount(server);
  await repeatRequest(10, () => joinOrganization(server, account, '000000'));

  assertApiError(await joinOrganization(server, account, inviteCode), 429, 'rate_limited');
});

test('refuses the sixth reset request for one email', async () => {
  const email = createTestEmail();

  const statuses = await repeatRequest(6, () =>
    server.request('POST', '/auth/reset').send({ email }),
  );

  assert.deepEqual(statuses.sort(), [202, 202, 202, 202, 202, 429]);
});

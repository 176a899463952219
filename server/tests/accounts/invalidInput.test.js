import { after, before, test } from 'node:test';
import fc from 'fast-check';
import {
  createTestAccount,
  createTestEmail,
  createTestMember,
  createTestOwner,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { assertInputsAreHandled } from '../support/fuzzAssertions.js';
import {
  createInvalidFormArbitrary,
  createInvalidJsonArbitrary,
  invalidTextArbitrary,
} from '../support/invalidInput.js';
import { requestResetToken, submitForm } from '../support/pageClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

// Each function returns the well-formed body that the generator mutates.
const JSON_ENDPOINTS = {
  'POST /auth/signup': () => ({
    email: createTestEmail(),
    password: TEST_PASSWORD,
    displayName: 'Asha',
  }),
  'POST /auth/login': ({ owner }) => ({ email: owner.email, password: owner.password }),
  'POST /auth/refresh': ({ owner }) => ({ refreshToken: owner.refreshToken }),
  'POST /auth/logout': ({ agent }) => ({ refreshToken: agent.refreshToken }),
  'POST /auth/reset': () => ({ email: createTestEmail() }),
  'PATCH /account': () => ({ displayName: 'Asha' }),
  'POST /account/password': () => ({ currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD }),
  // With the right password, the first run would end the session that the others need.
  'DELETE /account': () => ({ password: 'wrong-password' }),
  'POST /organizations': () => ({ name: 'Acme Solar', timeZone: 'Asia/Kolkata' }),
  'POST /organizations/join': () => ({ inviteCode: '000000' }),
  'POST /invite-codes': () => ({}),
  'PATCH /memberships/:id': () => ({ role: 'manager', active: true }),
  'POST /organization/transfer': ({ owner }) => ({ membershipId: owner.membership.id }),
  'POST /organization/leave': () => ({}),
  'DELETE /organization': () => ({}),
};

async function createFixture() {
  const owner = await createTestOwner(server);
  return { owner, agent: await createTestMember(server, owner) };
}

for (const [endpoint, buildBody] of Object.entries(JSON_ENDPOINTS)) {
  test(`${endpoint} handles any body`, async () => {
    const fixture = await createFixture();
    const [method, path] = endpoint.replace(':id', fixture.agent.membership.id).split(' ');

    await assertInputsAreHandled(server, createInvalidJsonArbitrary(buildBody(fixture)), body =>
      server.request(method, path, fixture.owner).type('json').send(body),
    );
  });
}

test('PATCH /memberships/:id handles any id', async () => {
  const owner = await createTestOwner(server);
  const idArbitrary = fc.oneof(
    invalidTextArbitrary.map(text => encodeURIComponent(text.slice(0, 500).toWellFormed())),
    fc.constantFrom('%', '%ED%A0%80'),
  );

  await assertInputsAreHandled(server, idArbitrary, id =>
    server.request('PATCH', `/memberships/${id}`, owner).send({ active: false }),
  );
});

for (const headerName of ['Authorization', 'X-Org-Id', 'Content-Type', 'Content-Encoding']) {
  test(`the API handles any ${headerName} header`, async () => {
    const owner = await createTestOwner(server);
    const prefixArbitrary = fc.constantFrom('', 'Bearer ', 'application/json; charset=', 'gzip');

    await assertInputsAreHandled(server, fc.tuple(prefixArbitrary, fc.string()), parts =>
      server
        .request('POST', '/invite-codes', owner)
        .type('json')
        .set(headerName, parts.join(''))
        .send('{}'),
    );
  });
}

for (const path of [
  '/health',
  '/account',
  '/organizations',
  '/reset-password',
  '/delete-account',
  '/privacy',
]) {
  test(`GET ${path} handles any query`, async () => {
    const account = await createTestAccount(server);

    await assertInputsAreHandled(server, createInvalidFormArbitrary({ token: 'unknown' }), query =>
      server.request('GET', `${path}?${query}`, account),
    );
  });
}

test('POST /reset-password handles any form', async () => {
  const account = await createTestAccount(server);
  let token = await requestResetToken(server, account);

  await assertInputsAreHandled(
    server,
    createInvalidFormArbitrary({ password: TEST_PASSWORD }),
    async form => {
      const response = await submitForm(server, '/reset-password', `token=${token}&${form}`);
      if (response.ok) {
        token = await requestResetToken(server, account);
      }
      return response;
    },
  );
});

test('POST /delete-account handles any form', async () => {
  const { owner } = await createFixture();
  const formArbitrary = createInvalidFormArbitrary({
    email: owner.email,
    password: owner.password,
  });

  await assertInputsAreHandled(server, formArbitrary, form =>
    submitForm(server, '/delete-account', form),
  );
});

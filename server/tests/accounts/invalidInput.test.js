import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import {
  createTestAccount,
  createTestEmail,
  createTestMember,
  createTestOwner,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { readTableChecksums } from '../support/databaseSnapshot.js';
import {
  createInvalidFormArbitrary,
  createInvalidJsonArbitrary,
  FUZZ_PARAMETERS,
  invalidTextArbitrary,
} from '../support/invalidInput.js';
import { startTestServer } from '../support/testServer.js';
import { requestResetToken, submitForm } from './helpers.js';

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

/** Asserts that no input causes a 5xx status, and that a refused request writes nothing. */
async function assertHandlesInput(inputArbitrary, sendRequest) {
  const property = fc.asyncProperty(inputArbitrary, async input => {
    // A 429 response would hide the code behind the rate limit.
    await server.pool.query('DELETE FROM rate_limits');
    const previousChecksums = await readTableChecksums(server.pool);

    const { status } = await sendRequest(input);

    assert.ok(status < 500, `status must be below 500, received ${status}`);
    if (status >= 400) {
      assert.deepEqual(await readTableChecksums(server.pool), previousChecksums);
    }
  });
  await fc.assert(property, FUZZ_PARAMETERS);
}

for (const [endpoint, buildBody] of Object.entries(JSON_ENDPOINTS)) {
  test(`${endpoint} handles any body`, async () => {
    const fixture = await createFixture();
    const [method, path] = endpoint.replace(':id', fixture.agent.membership.id).split(' ');

    await assertHandlesInput(createInvalidJsonArbitrary(buildBody(fixture)), body =>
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

  await assertHandlesInput(idArbitrary, id =>
    server.request('PATCH', `/memberships/${id}`, owner).send({ active: false }),
  );
});

for (const headerName of ['Authorization', 'X-Org-Id', 'Content-Type', 'Content-Encoding']) {
  test(`the API handles any ${headerName} header`, async () => {
    const owner = await createTestOwner(server);
    const prefixArbitrary = fc.constantFrom('', 'Bearer ', 'application/json; charset=', 'gzip');

    await assertHandlesInput(fc.tuple(prefixArbitrary, fc.string()), parts =>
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

    await assertHandlesInput(createInvalidFormArbitrary({ token: 'unknown' }), query =>
      server.request('GET', `${path}?${query}`, account),
    );
  });
}

test('POST /reset-password handles any form', async () => {
  const account = await createTestAccount(server);
  let token = await requestResetToken(server, account);

  await assertHandlesInput(createInvalidFormArbitrary({ password: TEST_PASSWORD }), async form => {
    const response = await submitForm(server, '/reset-password', `token=${token}&${form}`);
    if (response.ok) {
      token = await requestResetToken(server, account);
    }
    return response;
  });
});

test('POST /delete-account handles any form', async () => {
  const { owner } = await createFixture();
  const formArbitrary = createInvalidFormArbitrary({
    email: owner.email,
    password: owner.password,
  });

  await assertHandlesInput(formArbitrary, form => submitForm(server, '/delete-account', form));
});

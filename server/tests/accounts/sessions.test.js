import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import jwt from 'jsonwebtoken';
import { createAccountTasks, DELETE_EXPIRED_TOKENS_TASK } from '../../src/jobs/accountTasks.js';
import { hashToken } from '../../src/services/randomTokens.js';
import { createTestAccount, logIn, refreshSession } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function rotateTokens(tokens) {
  const { body } = await refreshSession(server, tokens).expect(200);
  return body;
}

function ageRefreshToken({ refreshToken }, interval) {
  return server.pool.query(
    'UPDATE refresh_tokens SET expires_at = expires_at - $2::interval WHERE token_hash = $1',
    [hashToken(refreshToken), interval],
  );
}

describe('access tokens', () => {
  test('last 15 minutes', async () => {
    const { accessToken } = await createTestAccount(server);

    const { exp, iat } = jwt.decode(accessToken);

    assert.equal(exp - iat, 900);
  });

  const invalidTokenBuilders = {
    missing: () => undefined,
    expired: claims => jwt.sign({ ...claims, exp: claims.iat - 1 }, server.config.jwtSecret),
    unsigned: claims => jwt.sign(claims, null, { algorithm: 'none' }),
    'signed with another secret': claims => jwt.sign(claims, 'another-secret'),
  };
  for (const [description, buildToken] of Object.entries(invalidTokenBuilders)) {
    test(`are rejected when ${description}`, async () => {
      const account = await createTestAccount(server);
      const accessToken = buildToken(jwt.decode(account.accessToken));

      const response = await server.request('GET', '/account', { accessToken });

      assertApiError(response, 401, 'invalid_token');
    });
  }
});

describe('POST /auth/refresh', () => {
  test('returns a valid access token', async () => {
    const tokens = await rotateTokens(await createTestAccount(server));

    await server.request('GET', '/account', tokens).expect(200);
  });

  test('continues the session after a lost response', async () => {
    const account = await createTestAccount(server);
    await rotateTokens(account);

    const retriedTokens = await rotateTokens(account);

    await refreshSession(server, retriedTokens).expect(200);
  });

  test('rejects a token whose successor has been used', async () => {
    const account = await createTestAccount(server);
    await rotateTokens(await rotateTokens(account));

    assertApiError(await refreshSession(server, account), 401, 'invalid_refresh_token');
  });

  test('rejects a token whose sibling has been used', async () => {
    const account = await createTestAccount(server);
    const lostTokens = await rotateTokens(account);
    await rotateTokens(await rotateTokens(account));

    assertApiError(await refreshSession(server, lostTokens), 401, 'invalid_refresh_token');
  });

  test('revokes the token family on reuse', async () => {
    const account = await createTestAccount(server);
    const latestTokens = await rotateTokens(await rotateTokens(account));

    await refreshSession(server, account);

    assertApiError(await refreshSession(server, latestTokens), 401, 'invalid_refresh_token');
  });

  test("keeps the user's other sessions on reuse", async () => {
    const account = await createTestAccount(server);
    const { body: otherSession } = await logIn(server, account);
    await rotateTokens(await rotateTokens(account));

    await refreshSession(server, account);

    await refreshSession(server, otherSession).expect(200);
  });

  for (const [age, expectedStatus] of [
    ['59 days', 200],
    ['60 days', 401],
  ]) {
    test(`responds with ${expectedStatus} for a token that is ${age} old`, async () => {
      const account = await createTestAccount(server);
      await ageRefreshToken(account, age);

      await refreshSession(server, account).expect(expectedStatus);
    });
  }
});

describe('POST /auth/logout', () => {
  function logOut({ refreshToken }) {
    return server.request('POST', '/auth/logout').send({ refreshToken });
  }

  test('revokes the refresh token', async () => {
    const account = await createTestAccount(server);

    await logOut(account);

    assertApiError(await refreshSession(server, account), 401, 'invalid_refresh_token');
  });

  test('revokes the access token', async () => {
    const account = await createTestAccount(server);

    await logOut(account);

    assertApiError(await server.request('GET', '/account', account), 401, 'invalid_token');
  });

  test('responds with 204 for an unknown token', async () => {
    await logOut({ refreshToken: 'unknown' }).expect(204);
  });
});

test('the clean-up job deletes expired sessions and keeps the others', async () => {
  const account = await createTestAccount(server);
  const { body: currentSession } = await logIn(server, account);
  await ageRefreshToken(account, '60 days');

  await createAccountTasks(server.dependencies)[DELETE_EXPIRED_TOKENS_TASK]();

  const { rows } = await server.pool.query('SELECT id FROM sessions WHERE user_id = $1', [
    account.userId,
  ]);
  assert.deepEqual(rows, [{ id: jwt.decode(currentSession.accessToken).sid }]);
});

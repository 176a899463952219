import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { buildErrorResponse, createInMemoryServer } from '../../../dev/fakes/inMemoryServer.js';
import { createApi } from './createApi.js';

async function createApiWithExpiredToken() {
  const server = createInMemoryServer();
  server.registerHandler('POST /auth/refresh', () => ({
    body: { accessToken: 'new-access', refreshToken: 'new-refresh' },
  }));
  server.registerHandler('GET /account', ({ accessToken, orgId }) =>
    accessToken === 'new-access' ? { body: { orgId } } : buildErrorResponse(401, 'invalid_token'),
  );
  const { services, controls } = createFakeServices({ server });
  const onSessionExpired = jest.fn();
  const api = createApi({
    apiUrl: 'https://leadlark.test',
    services,
    getActiveOrgId: () => 'org-1',
    onSessionExpired,
  });
  await api.tokenManager.saveTokens({ accessToken: 'expired-access', refreshToken: 'old-refresh' });
  const countRefreshes = () =>
    server.requests.filter(({ route }) => route === 'POST /auth/refresh').length;
  return { ...api, server, services, controls, onSessionExpired, countRefreshes };
}

test('repeats a request with X-Org-Id and a new token after a 401', async () => {
  const { apiClient } = await createApiWithExpiredToken();

  expect((await apiClient.get('/account')).data).toEqual({ orgId: 'org-1' });
});

test('stores the rotated refresh token in the keychain', async () => {
  const { apiClient, services } = await createApiWithExpiredToken();

  await apiClient.get('/account');

  expect(await services.keychain.getRefreshToken()).toBe('new-refresh');
});

test('refreshes once for concurrent requests', async () => {
  const { apiClient, countRefreshes } = await createApiWithExpiredToken();

  await Promise.all([apiClient.get('/account'), apiClient.get('/account')]);

  expect(countRefreshes()).toBe(1);
});

test.each(['POST /auth/refresh', 'GET /account'])(
  'ends the session when %s keeps answering 401',
  async route => {
    const { apiClient, server, onSessionExpired } = await createApiWithExpiredToken();
    server.registerHandler(route, () => buildErrorResponse(401, 'invalid_token'));

    await expect(apiClient.get('/account')).rejects.toMatchObject({ code: 'session_expired' });

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  },
);

test('keeps the session when the refresh gets a 503', async () => {
  const { apiClient, server, onSessionExpired } = await createApiWithExpiredToken();
  server.registerHandler('POST /auth/refresh', () => buildErrorResponse(503, 'unavailable'));

  await expect(apiClient.get('/account')).rejects.toMatchObject({ status: 503 });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('keeps the session while the keychain is locked', async () => {
  const { apiClient, controls, onSessionExpired } = await createApiWithExpiredToken();
  controls.setKeychainLocked(true);

  await expect(apiClient.get('/account')).rejects.toThrow('not allowed');

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('discards a refresh that completes after sign-out', async () => {
  const { apiClient, server, services, tokenManager } = await createApiWithExpiredToken();
  server.registerHandler('POST /auth/refresh', async () => {
    await tokenManager.revokeTokens();
    return { body: { accessToken: 'new-access', refreshToken: 'new-refresh' } };
  });

  await expect(apiClient.get('/account')).rejects.toMatchObject({ code: 'session_expired' });

  expect(await services.keychain.getRefreshToken()).toBeNull();
});

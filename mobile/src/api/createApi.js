import axios from 'axios';
import { convertAxiosError } from './ApiError.js';
import { createSessionExpiredError, createTokenManager } from './tokenManager.js';

/** Android's HTTP client has no timeout of its own, and a stalled request would block the outbox. */
const REQUEST_TIMEOUT_MS = 30_000;

/**
 * Returns publicClient for the /auth endpoints and apiClient for the others. Both reject with
 * ApiError. apiClient sends the active organization's id unless the request sets X-Org-Id itself.
 */
export function createApi({ apiUrl, services, getActiveOrgId, onSessionExpired }) {
  const options = { baseURL: apiUrl, adapter: services.httpAdapter, timeout: REQUEST_TIMEOUT_MS };

  const publicClient = axios.create(options);
  publicClient.interceptors.response.use(null, error => Promise.reject(convertAxiosError(error)));

  const { keychain } = services;
  const tokenManager = createTokenManager({ keychain, publicClient, onSessionExpired });

  const apiClient = axios.create(options);
  apiClient.interceptors.request.use(async config => {
    if (!config.headers.has('X-Org-Id') && getActiveOrgId()) {
      config.headers.set('X-Org-Id', getActiveOrgId());
    }
    const accessToken = await tokenManager.getAccessToken();
    config.headers.set('Authorization', `Bearer ${accessToken}`);
    return { ...config, accessToken };
  });
  apiClient.interceptors.response.use(null, async error => {
    if (error.response?.status !== 401) {
      throw convertAxiosError(error);
    }
    if (error.config.isRetry) {
      await onSessionExpired();
      throw createSessionExpiredError();
    }
    tokenManager.invalidateAccessToken(error.config.accessToken);
    return apiClient.request({ ...error.config, isRetry: true });
  });

  return { publicClient, apiClient, tokenManager };
}

import axios from 'axios';
import { createAccountRequests } from './accountRequests.js';
import { createRecordRequests } from './recordRequests.js';

/**
 * The HTTP client of the seed and the tests. An actor is any object with `accessToken`, and with
 * `orgId` for the endpoints of an organization.
 */
export function createApiClient({ apiUrl, httpAdapter = 'http' }) {
  const httpClient = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    proxy: false,
    validateStatus: null,
  });

  /** Sends route, for example 'POST /invite-codes', and returns the response body. */
  async function sendRequest(actor, route, { body, query } = {}) {
    const [method, url] = route.split(' ');
    const headers = actor && {
      Authorization: `Bearer ${actor.accessToken}`,
      'X-Org-Id': actor.orgId,
    };
    const { status, data } = await httpClient.request({
      method,
      url,
      headers,
      data: body,
      params: query,
    });
    if (status >= 400) {
      const error = new Error(`${route} responded with ${status}: ${JSON.stringify(data)}`);
      throw Object.assign(error, { status, code: data.error?.code });
    }
    return data;
  }

  return {
    sendRequest,
    ...createAccountRequests(sendRequest),
    ...createRecordRequests(sendRequest),
  };
}

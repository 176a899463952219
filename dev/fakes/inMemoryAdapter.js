import { AxiosError } from 'axios';

function parseRequest({ method, url, params = {}, data, headers }) {
  return {
    route: `${method.toUpperCase()} ${url}`,
    query: params,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    accessToken: headers.get('Authorization')?.replace('Bearer ', '') ?? null,
    orgId: headers.get('X-Org-Id') ?? null,
  };
}

/** Returns an axios adapter that gets `{ status, body }` from handleRequest instead of a network. */
export function createInMemoryAdapter(handleRequest) {
  return async function sendRequest(config) {
    const request = parseRequest(config);
    const { status = 200, body } = await handleRequest(request);
    // Serializing keeps the app from sharing objects with the server, and drops undefined values.
    const response = { status, data: JSON.stringify(body) ?? '', headers: {}, config, request };
    if (config.validateStatus && !config.validateStatus(status)) {
      const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
      throw new AxiosError(
        `Request failed with status code ${status}`,
        code,
        config,
        request,
        response,
      );
    }
    return response;
  };
}

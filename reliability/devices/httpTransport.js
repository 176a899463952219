import { getAdapter } from 'axios';

const httpAdapter = getAdapter('http');

/** Sends a device's request to the server at apiUrl. pageSize limits the rows of a pull. */
export function sendHttpRequest(config, { apiUrl, pageSize }) {
  const params = config.url === '/sync' ? { ...config.params, limit: pageSize } : config.params;
  return httpAdapter({ ...config, params, baseURL: apiUrl, proxy: false, maxRedirects: 0 });
}

// React Native's URL class accepts invalid input, so a pattern checks the scheme, host and port.
const API_URL_PATTERN = /^https?:\/\/([a-z\d-]+(\.[a-z\d-]+)*|\[[a-f\d:]+\])(:\d{1,5})?\/?$/;

/**
 * Returns the origin in `value`, or throws. babel.config.cjs calls this before a release bundle is
 * built, and index.js at start-up.
 */
export function parseApiUrl(value, { allowHttp }) {
  if (!value) {
    throw new Error('API_URL is not set. See docs/phone-builds.md.');
  }
  const apiUrl = value.trim().toLowerCase();
  if (!API_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL must be an origin such as https://crm.example.com, received "${value}"`,
    );
  }
  if (!allowHttp && !apiUrl.startsWith('https:')) {
    throw new Error(`API_URL must use https: in a release build, received "${value}"`);
  }
  return apiUrl.replace(/\/$/, '');
}

export const ENVIRONMENT_PATH = '/environment.json';
export const MAIL_PATH = '/mail.json';

export async function fetchJson(url) {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} responded with status ${response.status}`);
  }
  return response.json();
}

/** Each value of the `device` query parameter has its own storage, keychain and notifications. */
export function getDeviceName() {
  return new URLSearchParams(window.location.search).get('device') ?? '1';
}

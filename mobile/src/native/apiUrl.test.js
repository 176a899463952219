import { parseApiUrl } from './apiUrl.js';

test.each([
  ['https://crm.example.com', 'https://crm.example.com'],
  [' https://CRM.example.com:8443/ ', 'https://crm.example.com:8443'],
  ['https://[::1]:8443', 'https://[::1]:8443'],
])('parses "%s" as %s', (value, expectedUrl) => {
  expect(parseApiUrl(value, { allowHttp: false })).toBe(expectedUrl);
});

test('accepts http: when allowHttp is true', () => {
  expect(parseApiUrl('http://localhost:4000', { allowHttp: true })).toBe('http://localhost:4000');
});

test('rejects http: when allowHttp is false', () => {
  expect(() => parseApiUrl('http://crm.example.com', { allowHttp: false })).toThrow(
    'API_URL must use https: in a release build, received "http://crm.example.com"',
  );
});

test.each([undefined, ''])('reports %p as not set', value => {
  expect(() => parseApiUrl(value, { allowHttp: true })).toThrow('API_URL is not set');
});

test.each([
  'crm.example.com',
  'ftp://crm.example.com',
  'https://',
  'https://crm example.com',
  'https://user:password@crm.example.com',
  'https://crm.example.com/api',
])('rejects %s, which is not an HTTP origin', value => {
  expect(() => parseApiUrl(value, { allowHttp: true })).toThrow('API_URL must be an origin');
});

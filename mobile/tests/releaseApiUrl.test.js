import { runNode } from './projectFiles.js';

const TRANSFORM_SCRIPT = "require('@babel/core').transformFileSync('index.js').code";

function transformEntryPointForRelease(apiUrl) {
  return runNode(['--print', TRANSFORM_SCRIPT], { API_URL: apiUrl, BABEL_ENV: 'production' });
}

test('a release build inlines API_URL', () => {
  expect(transformEntryPointForRelease('https://crm.example.com')).toContain(
    '"https://crm.example.com"',
  );
});

test('a release build fails without API_URL', () => {
  expect(() => transformEntryPointForRelease('')).toThrow('Error: API_URL is not set');
});

test('a release build fails with an http: API_URL', () => {
  expect(() => transformEntryPointForRelease('http://crm.example.com')).toThrow(
    'Error: API_URL must use https:',
  );
});

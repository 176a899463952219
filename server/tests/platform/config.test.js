import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from '../../src/config/loadConfig.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://leadlark:secret@127.0.0.1/leadlark',
  PUBLIC_URL: 'https://crm.example.com/',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Leadlark <support@example.com>',
  TRUST_PROXY: '1',
};
const HTTPS_PROBLEM = 'Either TLS_CERT_FILE with TLS_KEY_FILE, or TRUST_PROXY, is required';

test('lists every missing variable', () => {
  assert.throws(() => loadConfig({ JWT_SECRET: '' }), {
    problems: [
      'DATABASE_URL is required',
      'PUBLIC_URL is required',
      'JWT_SECRET is required',
      'SMTP_URL is required',
      'MAIL_FROM is required',
      HTTPS_PROBLEM,
    ],
  });
});

const INVALID_CASES = [
  [{ JWT_SECRET: 'x'.repeat(31) }, 'JWT_SECRET must be at least 32 characters'],
  [{ PUBLIC_URL: 'http://crm.example.com' }, 'PUBLIC_URL must be a URL that starts with https://'],
  [{ PUBLIC_URL: 'https://example.com/crm' }, 'PUBLIC_URL must not have a path'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL must be a URL that starts with smtp:// or smtps://'],
  [{ MAIL_FROM: 'Leadlark' }, 'MAIL_FROM must contain an email address'],
  [{ PORT: 'eighty' }, 'PORT must be an integer from 0 to 65535'],
  [{ TRUST_PROXY: 'false' }, HTTPS_PROBLEM],
  [
    { TRUST_PROXY: 'nginx' },
    'TRUST_PROXY must be a hop count or a comma-separated list of addresses and subnets',
  ],
  [{ TLS_CERT_FILE: 'certificate.pem' }, HTTPS_PROBLEM],
];
for (const [overrides, expectedProblem] of INVALID_CASES) {
  test(`rejects ${JSON.stringify(overrides)}`, () => {
    assert.throws(() => loadConfig({ ...VALID_ENVIRONMENT, ...overrides }), {
      problems: [expectedProblem],
    });
  });
}

test('names a TLS file that cannot be read', () => {
  const environment = {
    ...VALID_ENVIRONMENT,
    TLS_CERT_FILE: 'missing.pem',
    TLS_KEY_FILE: 'missing.key',
  };

  assert.throws(() => loadConfig(environment), /TLS_CERT_FILE.*missing\.pem/);
});

test('reads a numeric TRUST_PROXY as a hop count', () => {
  assert.equal(loadConfig(VALID_ENVIRONMENT).trustProxy, 1);
});

test('removes the trailing slash of PUBLIC_URL', () => {
  assert.equal(loadConfig(VALID_ENVIRONMENT).publicUrl, 'https://crm.example.com');
});

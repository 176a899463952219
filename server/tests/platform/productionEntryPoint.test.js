import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import selfsigned from 'selfsigned';
import supertest from 'supertest';
import { startMailReceiver } from '../../../dev/backend/mailReceiver.js';
import { createTemporaryDatabase } from '../../../dev/database/createTemporaryDatabase.js';
import { createTestEmail, TEST_PASSWORD } from '../support/accounts.js';
import { waitUntil } from '../support/waitUntil.js';

const ENTRY_POINT_PATH = fileURLToPath(new URL('../../index.js', import.meta.url));

let mailReceiver;
let certificate;
let tlsDirectory;
let database;

before(async () => {
  certificate = await selfsigned.generate([{ name: 'commonName', value: '127.0.0.1' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  tlsDirectory = await mkdtemp(join(tmpdir(), 'leadlark-tls-'));
  await writeFile(join(tlsDirectory, 'certificate.pem'), certificate.cert);
  await writeFile(join(tlsDirectory, 'key.pem'), certificate.private);
  mailReceiver = await startMailReceiver();
  database = await createTemporaryDatabase();
});

after(async () => {
  await mailReceiver.close();
  await rm(tlsDirectory, { recursive: true });
  await database.drop();
});

function spawnServer(context, overrides) {
  const child = spawn(process.execPath, [ENTRY_POINT_PATH], {
    env: {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'https://crm.example.com',
      JWT_SECRET: 'x'.repeat(32),
      SMTP_URL: mailReceiver.url,
      MAIL_FROM: 'Leadlark <support@example.com>',
      TLS_CERT_FILE: join(tlsDirectory, 'certificate.pem'),
      TLS_KEY_FILE: join(tlsDirectory, 'key.pem'),
      HOST: '127.0.0.1',
      PORT: '0',
      ...overrides,
    },
  });
  context.after(() => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
    });
  }
  return {
    child,
    exitCode: once(child, 'close').then(([code]) => code),
    getOutput: () => output,
    waitForUrl: () =>
      waitUntil(() => output.match(/Listening on (\S+)/)?.[1], { timeoutMs: 60_000 }),
  };
}

test('serves TLS and emails a reset link through SMTP', async context => {
  const client = supertest.agent(await spawnServer(context).waitForUrl()).ca(certificate.cert);
  const email = createTestEmail();
  await client.post('/auth/signup').send({ email, password: TEST_PASSWORD }).expect(201);

  await client.post('/auth/reset').send({ email });

  const message = await waitUntil(() => mailReceiver.messages.find(({ to }) => to === email));
  assert.match(message.text, /^https:\/\/crm\.example\.com\/reset-password\?token=[\w-]{43}$/m);
});

test('completes a request in progress after SIGTERM, then exits with 0', async context => {
  const { child, exitCode, getOutput, waitForUrl } = spawnServer(context);
  const request = https.request(`${await waitForUrl()}/auth/signup`, {
    method: 'POST',
    ca: certificate.cert,
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');

  child.kill('SIGTERM');
  await waitUntil(() => getOutput().includes('Received SIGTERM'));
  request.end(JSON.stringify({ email: createTestEmail(), password: TEST_PASSWORD }));
  const [response] = await once(request, 'response');
  response.resume();

  assert.deepEqual([response.statusCode, await exitCode], [201, 0]);
});

test('exits with the list of missing variables', async context => {
  const { exitCode, getOutput } = spawnServer(context, { JWT_SECRET: '', SMTP_URL: '' });

  assert.equal(await exitCode, 1);
  assert.equal(
    getOutput(),
    'Invalid configuration:\n  - JWT_SECRET is required\n  - SMTP_URL is required\n',
  );
});

test('exits with one line, without the password, when it cannot connect', async context => {
  const databaseUrl = new URL(database.url);
  databaseUrl.pathname += '_missing';
  databaseUrl.password = 'secret-password';
  const { exitCode, getOutput } = spawnServer(context, { DATABASE_URL: databaseUrl.href });

  await exitCode;

  assert.match(getOutput(), /^Cannot connect to PostgreSQL at .* DATABASE_URL .*\n$/);
  assert.doesNotMatch(getOutput(), /secret-password/);
});

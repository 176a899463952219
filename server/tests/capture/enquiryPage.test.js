import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestOwner } from '../support/accounts.js';
import { createCaptureToken } from '../support/captureClient.js';
import { pullActiveLeads } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
let owner;
let path;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await createTestOwner(server, { name: 'Rao & <Sons>' });
  ({ path } = await createCaptureToken(server, owner));
});
after(() => server.close());

function submitForm(fields) {
  return server.request('POST', path).type('form').send(fields);
}

test("shows the organization's name as text", async () => {
  const { text } = await server.request('GET', path).expect(200);

  assert.match(text, /Rao &amp; &lt;Sons&gt;/);
});

test('permits framing by any website', async () => {
  const { headers } = await server.request('GET', `${path}?embed`);

  assert.equal(headers['x-frame-options'], undefined);
  assert.doesNotMatch(headers['content-security-policy'], /frame-ancestors/);
});

test('permits JSON requests from any origin', async () => {
  const { headers } = await server.request('OPTIONS', path).set('Origin', 'https://example.com');

  assert.equal(headers['access-control-allow-origin'], '*');
});

test('confirms a submitted form', async () => {
  const { text } = await submitForm({ name: 'Asha', phone: '9800000001', email: '' }).expect(200);

  assert.match(text, /<h1>Thank you<\/h1>/);
});

test('accepts multipart form data', async () => {
  await server.request('POST', path).field({ name: 'आशा', phone: '9800000001' }).expect(200);

  const [lead] = await pullActiveLeads(server, owner);
  assert.equal(lead.name, 'आशा');
});

test('shows an error beside its field', async () => {
  const { text } = await submitForm({ name: 'Asha', phone: '98000001' }).expect(400);

  assert.match(text, /id="phone-description" class="field-error">Enter a valid phone number/);
});

test('keeps the typed text, escaped, after an error', async () => {
  const { text } = await submitForm({ name: '"Asha"', phone: '', message: '</textarea>' });

  assert.match(text, /value="&#34;Asha&#34;"/);
  assert.match(text, />&lt;\/textarea&gt;<\/textarea>/);
});

test('keeps the typed text when the rate limit is reached', async () => {
  await Promise.all(Array.from({ length: 60 }, () => submitForm({ name: '' })));

  const { text } = await submitForm({ name: 'Asha', phone: '9800000001' }).expect(429);

  assert.match(text, /Too many enquiries.*value="Asha"/s);
});

test('shows a page for an unknown token', async () => {
  const { text } = await server.request('GET', '/capture/unknown%00').expect(404);

  assert.match(text, /This form is closed/);
});

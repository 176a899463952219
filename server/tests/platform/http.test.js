import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { once } from 'node:events';
import http from 'node:http';
import { Manager } from 'socket.io-client';
import { createTestEmail, TEST_PASSWORD } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer({ config: { allowHttp: false, trustProxy: 'loopback' } });
});
after(() => server.close());

function requestThroughProxy(method, path) {
  return server.request(method, path).set('X-Forwarded-Proto', 'https');
}

async function canOpenWebSocket(forwardedProtocol) {
  const manager = new Manager(server.url, {
    autoConnect: false,
    reconnection: false,
    transports: ['websocket'],
    extraHeaders: { 'X-Forwarded-Proto': forwardedProtocol },
  });
  const error = await new Promise(resolve => manager.open(resolve));
  manager.engine.close();
  return !error;
}

describe('HTTPS', () => {
  test('accepts a request that the proxy received by HTTPS', async () => {
    await requestThroughProxy('GET', '/health').expect(200, { status: 'ok' });
  });

  test('refuses a plain HTTP request', async () => {
    assertApiError(await server.request('GET', '/health'), 403, 'https_required');
  });

  test('ignores X-Forwarded-Proto from an untrusted address', async context => {
    const otherServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      config: { allowHttp: false, trustProxy: '192.0.2.1' },
    });
    context.after(() => otherServer.close());

    const response = await otherServer.request('GET', '/health').set('X-Forwarded-Proto', 'https');

    assertApiError(response, 403, 'https_required');
  });

  test('accepts a WebSocket that the proxy received by HTTPS', async () => {
    assert.equal(await canOpenWebSocket('https'), true);
  });

  test('refuses a WebSocket that the proxy received by HTTP', async () => {
    assert.equal(await canOpenWebSocket('http'), false);
  });
});

describe('errors', () => {
  test('carry the request id of the response header', async () => {
    const response = await requestThroughProxy('GET', '/unknown').expect(404);

    assert.equal(response.body.error.requestId, response.get('X-Request-Id'));
  });

  test('report malformed JSON', async () => {
    const response = await requestThroughProxy('POST', '/auth/login').type('json').send('{"a"');

    assertApiError(response, 400, 'malformed_request');
  });

  test('report a body over 2 MB', async () => {
    const response = await requestThroughProxy('POST', '/auth/login').send({
      email: 'x'.repeat(2 * 1024 * 1024),
    });

    assertApiError(response, 413, 'payload_too_large');
  });
});

test('allows no cross-origin request by default', async () => {
  const response = await requestThroughProxy('GET', '/health').set('Origin', 'https://example.com');

  assert.equal(response.get('Access-Control-Allow-Origin'), undefined);
});

test('serves the fonts that the style sheet names', async () => {
  const { text } = await requestThroughProxy('GET', '/assets/pages.css');
  const fontPaths = text.match(/\/assets\/fonts\/[^']+/g);

  const responses = await Promise.all(fontPaths.map(path => requestThroughProxy('GET', path)));

  assert.deepEqual(
    responses.map(({ type }) => type),
    ['font/woff2', 'font/woff2'],
  );
});

test('close() completes a request that is in progress', async () => {
  const closingServer = await startTestServer({ databaseUrl: server.databaseUrl });
  const request = http.request(`${closingServer.url}/auth/signup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');

  const closing = closingServer.close();
  request.end(JSON.stringify({ email: createTestEmail(), password: TEST_PASSWORD }));
  const [response] = await once(request, 'response');
  response.resume();
  await closing;

  assert.equal(response.statusCode, 201);
});

import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, test } from 'node:test';
import axios from 'axios';
import { Server } from 'socket.io';
import { createFakeServices } from '../fakes/createFakeServices.js';

let socketServer;
let serverUrl;

before(async () => {
  const httpServer = http.createServer((_request, response) => response.end('ok'));
  socketServer = new Server(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${httpServer.address().port}`;
});
after(() => socketServer.close());

function sendRequest(services) {
  return axios.get(serverUrl, { adapter: services.httpAdapter, proxy: false });
}

async function connectTestSocket(testContext) {
  const { services, controls } = createFakeServices();
  testContext.after(controls.terminateApp);
  const socket = services.connectSocket(serverUrl, { reconnectionDelay: 1 });
  await once(socket, 'connect');
  return { socket, controls };
}

test('sends a request while airplane mode is off', async () => {
  const { services } = createFakeServices();

  const response = await sendRequest(services);

  assert.equal(response.data, 'ok');
});

test('fails a request with a network error in airplane mode', async () => {
  const { services, controls } = createFakeServices();
  controls.setAirplaneMode(true);

  await assert.rejects(sendRequest(services), { code: 'ERR_NETWORK' });
});

test('disconnects a socket when airplane mode starts', async testContext => {
  const { socket, controls } = await connectTestSocket(testContext);

  controls.setAirplaneMode(true);

  assert.equal(socket.connected, false);
});

test('reconnects a socket when airplane mode ends', async testContext => {
  const { socket, controls } = await connectTestSocket(testContext);
  controls.setAirplaneMode(true);
  await once(socket, 'connect_error');

  controls.setAirplaneMode(false);
  await once(socket, 'connect');

  assert.equal(socket.connected, true);
});

import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil.js';

/**
 * Connects as the actor until the test ends, or rejects with the connection error. `events` records
 * each event as [name, payload], and a disconnection as ['disconnect', reason].
 */
export async function connectTestSocket(testContext, server, { accessToken, orgId }) {
  const socket = io(server.url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { token: accessToken, orgId },
  });
  testContext.after(() => socket.close());

  const events = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  socket.on('disconnect', reason => events.push(['disconnect', reason]));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  async function waitForEvent(expectedName) {
    const [, payload] = await waitUntil(() => events.find(([name]) => name === expectedName));
    return payload;
  }

  return { events, waitForEvent };
}

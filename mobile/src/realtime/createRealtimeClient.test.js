import { EventEmitter } from 'node:events';
import { createRealtimeClient } from './createRealtimeClient.js';

const LONGEST_FIRST_DELAY_MS = 1250;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectTestClient(getAccessToken = async () => 'access-token') {
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
    onAny: jest.fn(),
  });
  const connectSocket = jest.fn(() => socket);
  const tokenManager = { getAccessToken, invalidateAccessToken: jest.fn() };
  const realtime = createRealtimeClient({
    apiUrl: 'https://leadlark.test',
    connectSocket,
    tokenManager,
  });
  realtime.setOrganization('org-1');
  const getCredentials = () => new Promise(connectSocket.mock.calls[0][1].auth);
  return { realtime, socket, getCredentials };
}

test('sends the access token and the organization id in the handshake', async () => {
  expect(await connectTestClient().getCredentials()).toEqual({
    token: 'access-token',
    orgId: 'org-1',
  });
});

test('completes the handshake without a token when the refresh fails', async () => {
  const { getCredentials } = connectTestClient(() => Promise.reject(new Error('offline')));

  expect(await getCredentials()).toEqual({ token: null, orgId: 'org-1' });
});

test.each(['disconnect', 'connect_error'])('reconnects after a %s from the server', eventName => {
  const { socket } = connectTestClient();

  socket.emit(eventName);

  jest.advanceTimersByTime(LONGEST_FIRST_DELAY_MS);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('cancels a pending reconnection when the organization closes', () => {
  const { realtime, socket } = connectTestClient();
  socket.emit('disconnect');

  realtime.setOrganization(null);

  jest.advanceTimersByTime(LONGEST_FIRST_DELAY_MS);
  expect(socket.connect).not.toHaveBeenCalled();
});

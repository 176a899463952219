import { io } from 'socket.io-client';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createInMemoryServer } from '../../../dev/fakes/inMemoryServer.js';
import { createInboxPushGateway } from '../notifications/inboxPushGateway.js';
import { createNativeServices } from './createNativeServices.js';

jest.mock('@notifee/react-native', () =>
  require('./testing/notifeeWithSpies.js').createNotifeeWithSpies(),
);
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));

const { httpAdapter, connectSocket, createPushGateway, ...adapters } = createNativeServices();
const { services: fakes } = createFakeServices({ server: createInMemoryServer() });

test('the phone has every service that the fakes provide', () => {
  expect(Object.keys(createNativeServices()).sort()).toEqual(Object.keys(fakes).sort());
});

test.each(Object.keys(adapters))('%s has the same members as its fake', serviceName => {
  expect(Object.keys(adapters[serviceName]).sort()).toEqual(Object.keys(fakes[serviceName]).sort());
});

test('axios uses XMLHttpRequest', () => {
  expect(httpAdapter).toBe('xhr');
});

test('push uses the inbox gateway', () => {
  expect(createPushGateway).toBe(createInboxPushGateway);
});

test('sockets use socket.io-client', () => {
  expect(connectSocket).toBe(io);
});

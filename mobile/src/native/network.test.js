import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network.js';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('disables the reachability check', () => {
  createNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])(
  'fetchIsOnline returns $expected when isConnected is $isConnected',
  async ({ isConnected, expected }) => {
    NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

    await expect(createNetwork().fetchIsOnline()).resolves.toBe(expected);
  },
);

test('subscribe reports a lost connection', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test("subscribe returns the library's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(createNetwork().subscribe(jest.fn())).toBe(unsubscribe);
});

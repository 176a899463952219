import { Linking } from 'react-native';
import { linking } from './linking.js';

test('openUrl passes the URL unchanged', async () => {
  await linking.openUrl('whatsapp://send?phone=919800000001&text=Hi%20Asha');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'whatsapp://send?phone=919800000001&text=Hi%20Asha',
  );
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(linking.openUrl('whatsapp://send')).rejects.toThrow('No Activity found');
});

test.each([
  ['leadlark://leads/1', 'leadlark://leads/1'],
  [undefined, null],
])('getInitialUrl maps %s to %s', async (initialUrl, expectedUrl) => {
  Linking.getInitialURL.mockResolvedValueOnce(initialUrl);

  await expect(linking.getInitialUrl()).resolves.toBe(expectedUrl);
});

test('subscribe passes the URL of each url event', () => {
  const listener = jest.fn();
  linking.subscribe(listener);
  const [eventName, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'leadlark://leads/1' });

  expect(eventName).toBe('url');
  expect(listener).toHaveBeenCalledWith('leadlark://leads/1');
});

test('unsubscribing removes the subscription', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = linking.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

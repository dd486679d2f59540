import { Linking } from 'react-native';

import { links } from '../links';

test('returns the URL that launched the app only once', async () => {
  Linking.getInitialURL.mockResolvedValue('tercet://leads/1');

  expect(await links.getInitialUrl()).toBe('tercet://leads/1');
  expect(await links.getInitialUrl()).toBeNull();
});

test('passes an incoming URL to the listener', () => {
  const listener = jest.fn();
  links.subscribeToUrls(listener);
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;

  handleEvent({ url: 'tercet://tickets/2' });

  expect(listener).toHaveBeenCalledWith('tercet://tickets/2');
});

test('removes the subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValue(subscription);
  const unsubscribe = links.subscribeToUrls(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(links.openUrl('tel:+15550100')).rejects.toThrow('Unable to open URL');
});

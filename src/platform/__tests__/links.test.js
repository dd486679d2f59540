import { Linking, NativeModules, Platform } from 'react-native';

let links;

beforeEach(() => {
  jest.isolateModules(() => {
    ({ links } = require('../links'));
  });
  jest.replaceProperty(Platform, 'OS', 'ios');
  Linking.getInitialURL.mockResolvedValue('tercet://from-intent');
  NativeModules.TercetLaunchUrl = { getUrl: async () => 'tercet://from-scene' };
});

test.each([
  ['android', 'tercet://from-intent'],
  ['ios', 'tercet://from-scene'],
])('returns the URL that launched the app on %s only once', async (platformName, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  expect(await links.getInitialUrl()).toBe(expectedUrl);
  expect(await links.getInitialUrl()).toBeNull();
});

test('does not return a launch URL that a listener has received', async () => {
  links.subscribeToUrls(jest.fn());
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;

  handleEvent({ url: 'tercet://from-scene' });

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

test('resolves to false when the user cancels the call prompt of iOS', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:5550101'));
  Linking.canOpenURL.mockResolvedValueOnce(true);

  expect(await links.openUrl('tel:5550101')).toBe(false);
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:5550101'));
  Linking.canOpenURL.mockResolvedValueOnce(false);

  await expect(links.openUrl('tel:5550101')).rejects.toThrow('Unable to open URL');
});

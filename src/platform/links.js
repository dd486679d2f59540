import { Linking } from 'react-native';

let isInitialUrlConsumed = false;

export const links = {
  openUrl: (url) => Linking.openURL(url),

  /** Returns the URL that launched the app once, so that a remounted caller does not reopen it. */
  async getInitialUrl() {
    const url = isInitialUrlConsumed ? null : await Linking.getInitialURL();
    isInitialUrlConsumed ||= Boolean(url);
    return url;
  },

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', (event) => listener(event.url));
    return () => subscription.remove();
  },
};

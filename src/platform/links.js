import { Linking } from 'react-native';

export const links = {
  openUrl: (url) => Linking.openURL(url),

  getInitialUrl: () => Linking.getInitialURL(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', (event) => listener(event.url));
    return () => subscription.remove();
  },
};

import { Linking, NativeModules, Platform } from 'react-native';

let isInitialUrlConsumed = false;

/** On iOS, Linking reads the launch options, which hold no URL under the scene life cycle. */
function getLaunchUrl() {
  return Platform.OS === 'ios' ? NativeModules.TercetLaunchUrl.getUrl() : Linking.getInitialURL();
}

/** Resolves to false when the user cancels the system's prompt, which iOS reports as a failure. */
async function openUrl(url) {
  try {
    await Linking.openURL(url);
    return true;
  } catch (error) {
    if (Platform.OS === 'ios' && (await Linking.canOpenURL(url))) {
      return false;
    }
    throw error;
  }
}

export const links = {
  openUrl,
  openSettings: () => Linking.openSettings(),

  /** Returns the URL that launched the app once, so that a remounted caller does not reopen it. */
  async getInitialUrl() {
    const url = isInitialUrlConsumed ? null : await getLaunchUrl();
    isInitialUrlConsumed ||= Boolean(url);
    return url;
  },

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // After a background start, iOS reports the launch URL as an event too.
      isInitialUrlConsumed = true;
      listener(url);
    });
    return () => subscription.remove();
  },
};

import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

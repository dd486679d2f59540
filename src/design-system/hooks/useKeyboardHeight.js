import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { createObservable } from '../../utils/observable';

// KeyboardAvoidingView uses the same events, so the layout changes in one step.
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

const keyboard = createObservable({ height: 0 });
Keyboard.addListener(SHOW_EVENT, ({ endCoordinates: { height } }) =>
  keyboard.updateState({ height }),
);
Keyboard.addListener(HIDE_EVENT, () => keyboard.updateState({ height: 0 }));

/** Returns 0 while the keyboard is closed. On Android the height excludes the navigation bar. */
export function useKeyboardHeight() {
  return useSyncExternalStore(keyboard.subscribe, () => keyboard.getState().height);
}

// The library's own mock never calls onDismiss, so a closed sheet would stay on the screen.
import { useImperativeHandle } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetBackdrop,
} from 'react-native';

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetModal({ ref, onDismiss, children }) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss: onDismiss }));
  return children;
}

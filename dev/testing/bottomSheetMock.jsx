// The library's own mock never calls onDismiss, so a closed sheet would stay on the screen.
import { useEffect, useImperativeHandle } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetBackdrop,
  View as BottomSheetFooter,
} from 'react-native';

const dismissHandlers = new Set();

function dismissAll() {
  dismissHandlers.forEach((onDismiss) => onDismiss());
}

export function useBottomSheetModal() {
  return { dismissAll };
}

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetModal({ ref, onDismiss, footerComponent: Footer, children }) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss: onDismiss }));
  useEffect(() => {
    dismissHandlers.add(onDismiss);
    return () => dismissHandlers.delete(onDismiss);
  }, [onDismiss]);
  return (
    <>
      {children}
      {Footer && <Footer />}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export function useIsTabScreen() {
  return useNavigation().getState()?.type === 'tab';
}

/** The room to leave for the home indicator, unless the tab bar or the keyboard covers it. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const isKeyboardVisible = useIsKeyboardVisible();
  return isTabScreen || isKeyboardVisible ? 0 : insets.bottom;
}

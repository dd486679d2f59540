import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTabScreen() {
  return useNavigation().getState()?.type === 'tab';
}

/** The padding that clears the home indicator, unless the tab bar does. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : insets.bottom;
}

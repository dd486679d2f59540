import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../tokens/layout';

/** The space on each side of the window that keeps content centered, readable and in the safe area. */
export function useSideInset() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.max(insets.left, insets.right, Math.floor((width - sizes.maxContentWidth) / 2));
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** `isShort` holds on a small phone and in landscape. `isNarrow` also holds with large text. */
export function useWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}

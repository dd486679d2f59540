import { createContext, useContext, useRef } from 'react';
import { Dimensions } from 'react-native';

// Below this fraction of the window's height, a view has little visible content after it.
const MAX_POSITION_FRACTION = 0.7;

export const ScrollViewRefContext = createContext(null);

/**
 * Returns `[viewRef, scrollIntoView]` for a view inside a ScrollContent. `scrollIntoView` moves the
 * view towards the top when it is below `maxPositionFraction` of the window's height.
 */
export function useScrollIntoView({ maxPositionFraction = MAX_POSITION_FRACTION } = {}) {
  const scrollRef = useContext(ScrollViewRefContext);
  const viewRef = useRef(null);

  function scrollToView() {
    const scrollView = scrollRef.current;
    viewRef.current?.measureLayout(scrollView.getInnerViewRef(), (_x, y) =>
      scrollView.scrollTo({ y }),
    );
  }

  function scrollIntoView() {
    viewRef.current.measureInWindow((_x, y) => {
      if (y > Dimensions.get('window').height * maxPositionFraction) {
        // New content extends the scroll range on the next frame.
        requestAnimationFrame(scrollToView);
      }
    });
  }

  return [viewRef, scrollIntoView];
}

import { Children, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

const MIN_SWIPE_DISTANCE = 80;

/** Shows one page at a time, and changes page on a horizontal swipe. */
export function PagerView({ ref, initialPage = 0, onPageSelected, style, children }) {
  const [pageIndex, setPageIndex] = useState(initialPage);
  const swipeStartX = useRef(0);
  const pages = Children.toArray(children);
  useImperativeHandle(
    ref,
    () => ({ setPage: setPageIndex, setPageWithoutAnimation: setPageIndex }),
    [],
  );

  function startSwipe({ nativeEvent }) {
    swipeStartX.current = nativeEvent.pageX;
  }

  function endSwipe({ nativeEvent }) {
    const distance = swipeStartX.current - nativeEvent.pageX;
    const position = pageIndex + Math.sign(distance);
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE && pages[position]) {
      setPageIndex(position);
      onPageSelected({ nativeEvent: { position } });
    }
  }

  return (
    <View style={style} onPointerDown={startSwipe} onPointerUp={endSwipe}>
      {pages[pageIndex]}
    </View>
  );
}

import { useImperativeHandle, useRef, useState } from 'react';
import { FloatingButton } from '../components/FloatingButton';

// A smaller movement is not a change of direction.
const MIN_SCROLL_DISTANCE = 8;

/**
 * A list's floating button, which leaves while the user scrolls down, so that it covers no row's
 * action. It returns on a scroll up and at the end, where the list has room for it.
 * @param {object} props.ref Receives `handleScroll(event)`, which does not render the list.
 */
export function ListAddButton({ ref, ...buttonProps }) {
  const [isVisible, setIsVisible] = useState(true);
  const lastOffsetRef = useRef(0);

  useImperativeHandle(ref, () => ({
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const offset = contentOffset.y;
      const remainingDistance = contentSize.height - layoutMeasurement.height - offset;
      const isAtEdge = Math.min(offset, remainingDistance) < MIN_SCROLL_DISTANCE;

      if (isAtEdge || Math.abs(offset - lastOffsetRef.current) >= MIN_SCROLL_DISTANCE) {
        setIsVisible(isAtEdge || offset < lastOffsetRef.current);
        lastOffsetRef.current = offset;
      }
    },
  }));

  return isVisible && <FloatingButton {...buttonProps} />;
}

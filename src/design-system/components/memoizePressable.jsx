import { memo, useCallback, useLayoutEffect, useRef } from 'react';

/** Like `memo`, but a new `onPress` function alone does not render `Component` again. */
export function memoizePressable(Component) {
  const MemoizedComponent = memo(Component);

  return function MemoizedPressable({ onPress, ...props }) {
    const onPressRef = useRef(onPress);
    useLayoutEffect(() => {
      onPressRef.current = onPress;
    });
    const handlePress = useCallback((event) => onPressRef.current(event), []);

    return <MemoizedComponent {...props} onPress={onPress && handlePress} />;
  };
}

import { useRef } from 'react';
import { TextInput } from 'react-native';
import { spacing } from '../tokens/layout';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

// Covers a field's label above its input, and its hint or error below.
const INPUT_MARGIN = spacing.xxl;

/** Returns the nearest offset that shows the input, or its end when it is taller than the viewport. */
function getNearestOffset(viewport, inputY, inputHeight) {
  const maxOffset = inputY - INPUT_MARGIN;
  const minOffset = inputY + inputHeight + INPUT_MARGIN - viewport.height;
  return Math.max(0, minOffset, Math.min(viewport.offset, maxOffset));
}

/**
 * Returns ScrollView props that keep the focused input visible while the keyboard is open. iOS
 * scrolls neither for a multiline input nor when the keyboard shrinks the view.
 */
export function useScrollToFocusedInput() {
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  function scrollToFocusedInput() {
    const scrollView = scrollRef.current;
    if (!isKeyboardVisible || !scrollView) {
      return;
    }

    // The callback does not run for an input outside this view, such as one in a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (_x, y, _width, height) =>
        scrollView.scrollTo({ y: getNearestOffset(viewportRef.current, y, height) }),
    );
  }

  return {
    ref: scrollRef,
    onFocus: scrollToFocusedInput,
    onContentSizeChange: scrollToFocusedInput,
    scrollEventThrottle: 16,

    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },

    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToFocusedInput();
    },
  };
}

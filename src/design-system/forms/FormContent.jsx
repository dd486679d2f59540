import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScrollContent } from '../layout/ScrollContent';
import { sizes } from '../tokens/layout';

// The library positions the caret. This covers the rest of the input, and its hint or error.
const CARET_MARGIN = 64;

// A form without a footer ends with a link and its submit button.
const INLINE_BUTTONS_HEIGHT = 2 * sizes.control;

/**
 * A ScrollContent that keeps the focused input above the keyboard. It adds the keyboard's height
 * to its scroll range, so it belongs in a ScreenFrame and not in a Screen, which shrinks.
 * @param {number} [props.bottomOffset] The height of what lies between the input and the keyboard.
 */
export function FormContent({ bottomOffset = INLINE_BUTTONS_HEIGHT, ...scrollContentProps }) {
  return (
    <ScrollContent
      component={KeyboardAwareScrollView}
      bottomOffset={bottomOffset + CARET_MARGIN}
      {...scrollContentProps}
    />
  );
}

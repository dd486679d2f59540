import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScrollContent } from '../layout/ScrollContent';

// The library positions the caret. This covers the rest of the input, and its hint or error.
const CARET_MARGIN = 64;

/**
 * A ScrollContent that keeps the focused input above the keyboard. It adds the keyboard's height
 * to its scroll range, so it does not belong in a Screen, which shrinks.
 * @param {number} [props.bottomOffset] Further points between the input and the keyboard.
 */
export function FormContent({ bottomOffset = 0, ...scrollContentProps }) {
  return (
    <ScrollContent
      component={KeyboardAwareScrollView}
      bottomOffset={bottomOffset + CARET_MARGIN}
      {...scrollContentProps}
    />
  );
}

import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { layoutStyles } from '../components/Stack';
import { useBottomInset } from '../hooks/useBottomInset';
import { ScreenFooter, ScreenFrame } from './ScreenFrame';

/** The distance in points from the top of the window to the top of the screens. */
export const ScreenOffsetContext = createContext(0);

/**
 * A header, the content and an optional footer for the main action. It shrinks to the area above
 * the keyboard. For inputs that scroll, use FormScreen.
 * @param {object} props
 * @param {string} [props.title]
 * @param {import('react').ReactNode} [props.subtitle]
 * @param {(object | false)[]} [props.actions] IconButton props; false entries are skipped.
 * @param {{ label: string, onPress: Function } | false} [props.addAction] Pass false while the
 *   empty state has that button.
 * @param {import('react').ReactNode} [props.footer]
 */
export function Screen({ footer, children, ...headerProps }) {
  const screenOffset = useContext(ScreenOffsetContext);
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The bottom inset is empty, so the keyboard may cover it.
      keyboardVerticalOffset={screenOffset - bottomInset}
      style={layoutStyles.fill}
    >
      <ScreenFrame {...headerProps}>
        <View style={layoutStyles.fill}>{children}</View>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

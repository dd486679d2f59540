import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createFakePlatform } from '../../../dev/testing/fakePlatform';
import { initializeTranslations } from '../../i18n';
import { PlatformContext } from '../../platform/PlatformContext';
import { ToastHost } from '../components/ToastHost';
import { FormScreen } from '../forms/FormScreen';
import { Screen, ScreenOffsetContext } from '../layout/Screen';

const KEYBOARD_HEIGHT = 300;
const INSETS = { top: 0, right: 0, bottom: 34, left: 0 };

const Stack = createNativeStackNavigator();

initializeTranslations([]);

function renderInStack(element) {
  render(
    <PlatformContext value={createFakePlatform()}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject">
            {() => <SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </PlatformContext>,
  );
}

function getByPropName(propName) {
  return screen.UNSAFE_root.find((element) => propName in element.props);
}

function EmptyForm() {
  return <FormScreen title="Lead" form={useForm()} onSubmit={jest.fn()} />;
}

test('a screen avoids the keyboard from its position in the window, less its bottom inset', () => {
  renderInStack(
    <ScreenOffsetContext value={90}>
      <Screen title="Ticket" />
    </ScreenOffsetContext>,
  );

  const { keyboardVerticalOffset } = getByPropName('keyboardVerticalOffset').props;

  expect(keyboardVerticalOffset).toBe(90 - INSETS.bottom);
});

test("a form's save button is in the view that follows the keyboard", () => {
  renderInStack(<EmptyForm />);

  const stickyView = getByPropName('offset');

  expect(within(stickyView).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a form keeps the caret above a footer that has grown', () => {
  const footerHeight = 250;
  renderInStack(<EmptyForm />);

  fireEvent(screen.getByRole('button', { name: 'Save' }), 'layout', {
    nativeEvent: { layout: { height: footerHeight } },
  });

  const { bottomOffset } = screen.UNSAFE_getByType(KeyboardAwareScrollView).props;
  expect(bottomOffset).toBeGreaterThan(footerHeight - INSETS.bottom);
});

test('raises toasts by the height of the keyboard', () => {
  render(<ToastHost />);
  const getBottomOffset = () => screen.UNSAFE_getByType(Toast).props.bottomOffset;
  const initialOffset = getBottomOffset();

  useKeyboardState.mockImplementationOnce((selectValue) =>
    selectValue({ isVisible: true, height: KEYBOARD_HEIGHT }),
  );
  screen.rerender(<ToastHost />);

  expect(getBottomOffset()).toBe(initialOffset + KEYBOARD_HEIGHT);
});

import { act, render, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import Toast from 'react-native-toast-message';
import { ToastHost } from '../components/ToastHost';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';

const KEYBOARD_HEIGHT = 300;

function showKeyboard() {
  const endCoordinates = { height: KEYBOARD_HEIGHT };
  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
}

/** Lays out a view of height 400 at offset 200 around a focused input. Returns its `scrollTo`. */
function layOutScrollView({ y, height }) {
  const measureLayout = (_ancestor, onSuccess) => onSuccess(0, y, 320, height);
  TextInput.State = { currentlyFocusedInput: () => ({ measureLayout }) };
  const scrollView = { scrollTo: jest.fn(), getInnerViewRef: jest.fn() };
  const scrollProps = renderHook(useScrollToFocusedInput).result.current;

  scrollProps.ref.current = scrollView;
  scrollProps.onScroll({ nativeEvent: { contentOffset: { y: 200 } } });
  scrollProps.onLayout({ nativeEvent: { layout: { height: 400 } } });
  return scrollView.scrollTo;
}

afterEach(() => {
  act(() => DeviceEventEmitter.emit('keyboardWillHide'));
});

test.each([
  ['scrolls down to an input under the keyboard', { y: 700, height: 48 }, 380],
  ['scrolls up to an input above the viewport', { y: 100, height: 48 }, 68],
  ['keeps the offset for a visible input', { y: 300, height: 48 }, 200],
  ['scrolls to the end of an input taller than the viewport', { y: 100, height: 500 }, 232],
])('%s', (_behaviour, inputLayout, expectedOffset) => {
  showKeyboard();

  expect(layOutScrollView(inputLayout)).toHaveBeenCalledWith({ y: expectedOffset });
});

test('does not scroll while the keyboard is closed', () => {
  expect(layOutScrollView({ y: 700, height: 48 })).not.toHaveBeenCalled();
});

test('raises toasts by the height of the keyboard', () => {
  render(<ToastHost />);
  const getBottomOffset = () => screen.UNSAFE_getByType(Toast).props.bottomOffset;
  const initialOffset = getBottomOffset();

  showKeyboard();

  expect(getBottomOffset()).toBe(initialOffset + KEYBOARD_HEIGHT);
});

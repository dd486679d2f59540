import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../components/Button';

const FIRST_TAP = { pageX: 100, pageY: 700 };
let startTime = 0;

/** Taps a button, replaces it with another and taps that. Returns the second one's press count. */
function tapTwice({ delayMs, ...position }, buttonProps) {
  const onPress = jest.fn();
  const tapButton = (nativeEvent) => fireEvent.press(screen.getByRole('button'), { nativeEvent });
  startTime += 10_000;

  render(<Button label="Mark won" onPress={jest.fn()} />);
  tapButton({ ...FIRST_TAP, timestamp: startTime });
  screen.rerender(<Button label="Reopen" onPress={onPress} {...buttonProps} />);
  tapButton({ ...position, timestamp: startTime + delayMs });
  return onPress.mock.calls.length;
}

test('ignores a second tap on the control that replaced the first', () => {
  expect(tapTwice({ delayMs: 220, pageX: 108, pageY: 694 })).toBe(0);
});

test.each([
  ['after a pause', { delayMs: 400, ...FIRST_TAP }],
  ['on the next row', { delayMs: 150, pageX: 100, pageY: 744 }],
  ['from a screen reader', { delayMs: 150 }],
])('accepts a second press %s', (_description, secondTap) => {
  expect(tapTwice(secondTap)).toBe(1);
});

test('accepts a second tap on a repeatable control', () => {
  expect(tapTwice({ delayMs: 150, ...FIRST_TAP }, { isRepeatable: true })).toBe(1);
});

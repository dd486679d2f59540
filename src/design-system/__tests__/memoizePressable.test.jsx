import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoizePressable } from '../components/memoizePressable';

const Label = jest.fn(({ onPress }) => <Text onPress={onPress}>Save</Text>);
const MemoizedLabel = memoizePressable(Label);

beforeEach(() => {
  Label.mockClear();
});

test('does not render again for a new onPress', () => {
  render(<MemoizedLabel onPress={jest.fn()} />);

  screen.rerender(<MemoizedLabel onPress={jest.fn()} />);

  expect(Label).toHaveBeenCalledTimes(1);
});

test('calls the latest onPress', () => {
  const latestOnPress = jest.fn();
  render(<MemoizedLabel onPress={jest.fn()} />);
  screen.rerender(<MemoizedLabel onPress={latestOnPress} />);

  fireEvent.press(screen.getByText('Save'));

  expect(latestOnPress).toHaveBeenCalledTimes(1);
});

test('passes no handler without an onPress', () => {
  render(<MemoizedLabel />);

  expect(Label.mock.lastCall[0].onPress).toBeUndefined();
});

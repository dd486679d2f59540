import { act, render, screen } from '@testing-library/react-native';
import { Button } from '../components/Button';

beforeEach(() => {
  jest.useFakeTimers();
  render(<Button label="Save" onPress={jest.fn()} />);
  screen.rerender(<Button label="Save" onPress={jest.fn()} isLoading />);
});

afterEach(() => {
  jest.useRealTimers();
});

test('is disabled, without a spinner, when loading starts', () => {
  expect(screen.getByRole('button')).toBeDisabled();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('shows a spinner when loading continues', () => {
  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ListAddButton } from '../layout/ListAddButton';

jest.mock('../components/FloatingButton', () => ({ FloatingButton: 'View' }));

test.each([
  ['hides on a scroll down', [200], 0],
  ['returns on a scroll up', [200, 150], 1],
  ['stays hidden after a small movement', [200, 198], 0],
  ['returns at the end of the list', [200, 1400], 1],
])('%s', (_name, offsets, expectedCount) => {
  const ref = createRef();
  const sizes = { contentSize: { height: 2000 }, layoutMeasurement: { height: 600 } };
  render(<ListAddButton ref={ref} testID="add" />);

  for (const offset of offsets) {
    act(() =>
      ref.current.handleScroll({ nativeEvent: { ...sizes, contentOffset: { y: offset } } }),
    );
  }

  expect(screen.queryAllByTestId('add')).toHaveLength(expectedCount);
});

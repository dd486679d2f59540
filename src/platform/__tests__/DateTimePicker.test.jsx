import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 2, 10);
const LATER_DATE = new Date(2027, 2, 24);

const onConfirm = jest.fn();
const onDismiss = jest.fn();

function buildPicker(props) {
  return (
    <DateTimePicker
      mode="date"
      value={INITIAL_DATE}
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onDismiss={onDismiss}
      {...props}
    />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('confirms the date selected in the system dialog', () => {
    render(buildPicker());

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATER_DATE);

    expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
  });

  test('reports a dismissal to the latest onDismiss', () => {
    const latestOnDismiss = jest.fn();
    render(buildPicker());
    screen.rerender(buildPicker({ onDismiss: latestOnDismiss }));

    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(latestOnDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when the parent renders again', () => {
    render(buildPicker());

    screen.rerender(buildPicker({ value: LATER_DATE, onConfirm: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(buildPicker({ mode: 'time' }));

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  function selectDate(date) {
    fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, date);
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('confirms the selected date', () => {
    render(buildPicker());
    selectDate(LATER_DATE);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[LATER_DATE]]);
  });

  test('discards the selected date on cancel', () => {
    render(buildPicker());
    selectDate(LATER_DATE);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('confirms minimumDate when value is earlier', () => {
    render(buildPicker({ minimumDate: LATER_DATE }));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
  });
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimeDialog } from './AndroidDateTimeDialog.jsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const DATE_OPTIONS = {
  value: new Date(2027, 0, 8),
  minimumDate: new Date(2027, 0, 1),
  maximumDate: new Date(2027, 0, 31),
};

function renderDialog() {
  const props = { ...DATE_OPTIONS, mode: 'date', onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<AndroidDateTimeDialog {...props} />);
  const [libraryOptions] = DateTimePickerAndroid.open.mock.lastCall;
  return { props, libraryOptions };
}

beforeEach(() => jest.clearAllMocks());

test('opens the system dialog with weeks that start on Monday', () => {
  const { libraryOptions } = renderDialog();

  expect(libraryOptions).toEqual({
    ...DATE_OPTIONS,
    mode: 'date',
    firstDayOfWeek: 1,
    onValueChange: expect.any(Function),
    onDismiss: expect.any(Function),
    onError: expect.any(Function),
  });
});

test('passes the selected date to the latest onConfirm', () => {
  const { props, libraryOptions } = renderDialog();
  const onConfirm = jest.fn();
  screen.rerender(<AndroidDateTimeDialog {...props} onConfirm={onConfirm} />);

  libraryOptions.onValueChange({}, new Date(2027, 0, 9));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 9));
});

test('calls onCancel when the user dismisses the dialog', () => {
  const { props, libraryOptions } = renderDialog();

  libraryOptions.onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when a callback prop changes', () => {
  const { props } = renderDialog();

  screen.rerender(<AndroidDateTimeDialog {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog on unmount', () => {
  renderDialog();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test('does not call onCancel after unmount', () => {
  const { props, libraryOptions } = renderDialog();
  screen.unmount();

  libraryOptions.onDismiss();

  expect(props.onCancel).not.toHaveBeenCalled();
});

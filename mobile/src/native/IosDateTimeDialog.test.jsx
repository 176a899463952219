import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { IosDateTimeDialog } from './IosDateTimeDialog.jsx';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DATE_OPTIONS = {
  value: new Date(2027, 0, 8),
  minimumDate: new Date(2027, 0, 1),
  maximumDate: new Date(2027, 0, 31),
};

function renderDialog(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <IosDateTimeDialog
      mode="date"
      colorScheme="dark"
      {...DATE_OPTIONS}
      {...callbacks}
      {...props}
    />,
  );
  const [pickerProps] = DateTimePicker.mock.lastCall;
  return { ...callbacks, pickerProps };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test("shows a calendar in the app's color scheme for mode date", () => {
  const { pickerProps } = renderDialog();

  expect(pickerProps).toEqual({
    ...DATE_OPTIONS,
    mode: 'date',
    display: 'inline',
    themeVariant: 'dark',
    accentColor: '#A78BFA',
    onValueChange: expect.any(Function),
  });
});

test('shows a spinner for mode time', () => {
  const { pickerProps } = renderDialog({ mode: 'time' });

  expect(pickerProps).toMatchObject({ mode: 'time', display: 'spinner' });
});

test('Done confirms the last selected date once', () => {
  const { onConfirm, pickerProps } = renderDialog();
  act(() => pickerProps.onValueChange({}, new Date(2027, 0, 9)));

  pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 0, 9)]]);
});

test.each([
  ['minimumDate', new Date(2026, 11, 25)],
  ['maximumDate', new Date(2027, 1, 10)],
])('Done confirms %s when value is beyond it', (limitName, value) => {
  const { onConfirm } = renderDialog({ value });

  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(DATE_OPTIONS[limitName]);
});

test('Cancel calls onCancel', () => {
  const { onCancel } = renderDialog();

  pressButton('Cancel');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

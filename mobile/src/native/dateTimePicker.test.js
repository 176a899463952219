import { Platform } from 'react-native';
import { AndroidDateTimeDialog } from './AndroidDateTimeDialog.jsx';
import { dateTimePicker } from './dateTimePicker.js';
import { IosDateTimeDialog } from './IosDateTimeDialog.jsx';

jest.mock('@react-native-community/datetimepicker', () => ({}));

test("Dialog is the current platform's component", () => {
  expect(dateTimePicker.Dialog).toBe(
    Platform.select({ android: AndroidDateTimeDialog, ios: IosDateTimeDialog }),
  );
});

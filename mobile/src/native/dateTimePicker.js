import { Platform } from 'react-native';
import { AndroidDateTimeDialog } from './AndroidDateTimeDialog.jsx';
import { IosDateTimeDialog } from './IosDateTimeDialog.jsx';

export const dateTimePicker = {
  Dialog: Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeDialog,
};

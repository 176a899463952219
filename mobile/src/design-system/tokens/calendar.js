import { fontFamilies } from './typography.js';

/** Returns the `theme` prop of react-native-calendars for a calendar inside a Card. */
export function createCalendarTheme(colors, tones) {
  return {
    calendarBackground: colors.surface,
    monthTextColor: colors.textPrimary,
    textSectionTitleColor: colors.textTertiary,
    dayTextColor: colors.textPrimary,
    textDisabledColor: colors.textTertiary,
    textInactiveColor: colors.textTertiary,
    todayTextColor: tones.violet.text,
    todayBackgroundColor: tones.violet.background,
    selectedDayTextColor: colors.textOnPrimary,
    selectedDayBackgroundColor: colors.primary,
    dotColor: colors.textAccent,
    todayDotColor: colors.textAccent,
    disabledDotColor: colors.textTertiary,
    selectedDotColor: colors.textOnPrimary,
    arrowColor: colors.textAccent,
    textMonthFontFamily: fontFamilies.titleSemiBold,
    textMonthFontSize: 18,
    textMonthFontWeight: 'normal',
    textDayHeaderFontFamily: fontFamilies.semiBold,
    textDayHeaderFontSize: 12,
    textDayHeaderFontWeight: 'normal',
    textDayFontFamily: fontFamilies.medium,
    textDayFontSize: 14,
    textDayFontWeight: 'normal',
  };
}

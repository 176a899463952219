import { useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SheetHost } from './components/sheet/SheetHost.jsx';
import { ToastHost } from './components/ToastHost.jsx';
import {
  DateTimePickerContext,
  HapticsContext,
  RaisedToastContext,
  ThemeContext,
} from './contexts.js';
import { darkTheme, lightTheme } from './theme.js';

/** Must be inside GestureHandlerRootView and SafeAreaProvider. */
export function DesignSystemProvider({
  themePreference = 'system',
  haptics,
  dateTimePicker,
  children,
}) {
  const systemColorScheme = useColorScheme();
  const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;
  const isDark = colorScheme === 'dark';
  const [isRaised, setIsRaised] = useState(false);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <HapticsContext value={haptics}>
        <DateTimePickerContext value={dateTimePicker}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <RaisedToastContext value={{ isRaised, setIsRaised }}>
            <SheetHost overlay={<ToastHost />}>{children}</SheetHost>
          </RaisedToastContext>
        </DateTimePickerContext>
      </HapticsContext>
    </ThemeContext>
  );
}

import { useSelector } from 'react-redux';
import { DesignSystemProvider } from '../design-system/DesignSystemProvider.jsx';
import { useRuntime } from './RuntimeContext.js';

export function AppThemeProvider({ children }) {
  const { dateTimePicker, haptics } = useRuntime().services;
  const themePreference = useSelector(state => state.preferences.theme);

  return (
    <DesignSystemProvider
      themePreference={themePreference}
      haptics={haptics}
      dateTimePicker={dateTimePicker}
    >
      {children}
    </DesignSystemProvider>
  );
}

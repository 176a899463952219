import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createFakeDateTimePicker } from '../../../../dev/fakes/dateTimePicker.js';
import { createFakeHaptics } from '../../../../dev/fakes/haptics.js';
import { DesignSystemProvider } from '../DesignSystemProvider.jsx';

/** Returns the controls of the fake haptics and the fake date and time picker. */
export function renderWithDesignSystem(element, { themePreference = 'light' } = {}) {
  const haptics = createFakeHaptics();
  const dateTimePicker = createFakeDateTimePicker();

  function Providers({ children }) {
    return (
      <GestureHandlerRootView>
        <DesignSystemProvider
          themePreference={themePreference}
          haptics={haptics.service}
          dateTimePicker={dateTimePicker.service}
        >
          {children}
        </DesignSystemProvider>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  return { ...haptics.controls, ...dateTimePicker.controls };
}

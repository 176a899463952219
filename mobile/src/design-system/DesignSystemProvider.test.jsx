import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { ThemedText } from './components/ThemedText.jsx';
import { renderWithDesignSystem } from './testing/renderWithDesignSystem.jsx';

test.each([
  ['system', 'dark', '#F4F2F9'],
  ['system', 'light', '#0F1117'],
  ['dark', 'light', '#F4F2F9'],
  ['light', 'dark', '#0F1117'],
])(
  'the %s preference on a %s device gives %s text',
  (themePreference, deviceScheme, expectedColor) => {
    jest.mocked(useColorScheme).mockReturnValue(deviceScheme);

    renderWithDesignSystem(<ThemedText>Leads</ThemedText>, { themePreference });

    expect(screen.getByText('Leads')).toHaveStyle({ color: expectedColor });
  },
);

import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SegmentedControl } from '../../../design-system/components/SegmentedControl.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { savePreferences } from '../preferencesSlice.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeGroup() {
  const dispatchWithToast = useDispatchWithToast();
  const themePreference = useSelector(state => state.preferences.theme);

  return (
    <SettingsGroup title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={themePreference}
        onChange={theme => dispatchWithToast(savePreferences({ theme }))}
        style={styles.control}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.sm, marginVertical: spacing.sm - spacing.xxs },
});

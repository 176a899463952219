import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { IconTile } from './IconTile.jsx';
import { rowStyles } from './rowStyles.js';
import { RowText } from './RowText.jsx';
import { ScalePressable } from './ScalePressable.jsx';

/** The whole row is the control, because the platform's switch is smaller than a touch target. */
export function SwitchRow({ label, description, icon, tone, value, onChange, disabled, style }) {
  const { colors, tones } = useTheme();

  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      haptic="selection"
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[rowStyles.row, style]}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowText label={label} description={description} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.textOnPrimary}
          trackColor={{ false: colors.controlInactive, true: tones.violet.solid }}
          ios_backgroundColor={colors.controlInactive}
        />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

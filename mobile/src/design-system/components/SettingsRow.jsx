import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { IconTile } from './IconTile.jsx';
import { rowStyles } from './rowStyles.js';
import { RowText } from './RowText.jsx';
import { ScalePressable } from './ScalePressable.jsx';
import { ThemedText } from './ThemedText.jsx';

/** A row with `onPress` is one control, so its `leading` and `trailing` must not be interactive. */
export function SettingsRow({
  label,
  description,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  destructive = false,
  showChevron = !destructive,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={destructive ? 'red' : tone} /> : leading}
      <RowText label={label} description={description} color={destructive ? 'error' : undefined} />
      {value ? (
        <ThemedText color="textSecondary" align="right" numberOfLines={2} style={rowStyles.value}>
          {value}
        </ThemedText>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={[rowStyles.row, style]}>{content}</View>;
  }
  return (
    <ScalePressable
      aria-label={label}
      aria-valuetext={value ? String(value) : undefined}
      accessibilityHint={description}
      haptic="selection"
      onPress={onPress}
      style={[rowStyles.row, style]}
      {...pressableProps}
    >
      {content}
      {showChevron && <ChevronRight size={18} color={colors.textTertiary} />}
    </ScalePressable>
  );
}

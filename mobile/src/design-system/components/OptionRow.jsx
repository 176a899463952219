import { Avatar } from './Avatar.jsx';
import { IconTile } from './IconTile.jsx';
import { rowStyles } from './rowStyles.js';
import { RowText } from './RowText.jsx';
import { ScalePressable } from './ScalePressable.jsx';
import { SelectionMark } from './SelectionMark.jsx';
import { ToneDot } from './ToneDot.jsx';

/** A radio or checkbox row. `option` is { label, description, icon, tone, avatarName, disabled }. */
export function OptionRow({ option, selected, multiple = false, onPress }) {
  const { label, description, icon, tone, avatarName, disabled } = option;

  return (
    <ScalePressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      accessibilityHint={description}
      haptic="selection"
      disabled={disabled}
      onPress={onPress}
      style={rowStyles.row}
    >
      {avatarName ? <Avatar name={avatarName} size={36} /> : null}
      {icon && <IconTile icon={icon} tone={tone} />}
      {!icon && tone && <ToneDot tone={tone} size={10} />}
      <RowText
        label={label}
        description={description}
        color={selected ? 'textAccent' : undefined}
      />
      <SelectionMark checked={selected} round={!multiple} />
    </ScalePressable>
  );
}

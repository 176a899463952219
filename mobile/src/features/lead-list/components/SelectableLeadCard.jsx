import { Card } from '../../../design-system/components/Card.jsx';

/** A button named after lead, or a checkbox while isSelecting. The handlers receive lead. */
export function SelectableLeadCard({
  lead,
  isSelecting,
  isSelected,
  onPress,
  onLongPress,
  ...cardProps
}) {
  return (
    <Card
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={lead.name}
      aria-checked={isSelecting ? isSelected : undefined}
      selected={isSelected}
      padded={false}
      onPress={() => onPress(lead)}
      onLongPress={onLongPress && (() => onLongPress(lead))}
      {...cardProps}
    />
  );
}

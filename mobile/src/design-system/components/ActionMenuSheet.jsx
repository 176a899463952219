import { BottomSheet } from './BottomSheet.jsx';
import { SettingsRow } from './SettingsRow.jsx';

/** An action holds SettingsRow props. Choosing one calls `onClose`, then its `onPress`. */
export function ActionMenuSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet padded={false} onClose={onClose} {...sheetProps}>
      {actions.map(action => (
        <SettingsRow
          key={action.label}
          {...action}
          showChevron={false}
          onPress={() => runAction(action)}
        />
      ))}
    </BottomSheet>
  );
}

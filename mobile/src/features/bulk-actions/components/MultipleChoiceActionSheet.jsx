import { useState } from 'react';
import { Button } from '../../../design-system/components/Button.jsx';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';

/** Starts with no value checked. Its button calls onClose, then onConfirm(values). */
export function MultipleChoiceActionSheet({
  visible,
  onClose,
  getConfirmLabel,
  onConfirm,
  ...sheetProps
}) {
  const [values, setValues] = useState([]);

  function closeSheet() {
    setValues([]);
    onClose();
  }

  function confirmValues() {
    closeSheet();
    onConfirm(values);
  }

  return (
    <ChoiceSheet
      multiple
      visible={visible}
      onClose={closeSheet}
      value={values}
      onChange={setValues}
      footer={
        <Button
          label={getConfirmLabel(values.length)}
          size="large"
          disabled={values.length === 0}
          onPress={confirmValues}
        />
      }
      {...sheetProps}
    />
  );
}

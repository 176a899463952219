import { BottomSheet } from './BottomSheet.jsx';
import { Button } from './Button.jsx';
import { ThemedText } from './ThemedText.jsx';

/** Confirming does not close the sheet, so that the caller can show a failure in `children`. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  confirmDisabled = false,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        size="large"
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="plain" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet onClose={onClose} footer={footer} {...sheetProps}>
      {message ? <ThemedText color="textSecondary">{message}</ThemedText> : null}
      {children}
    </BottomSheet>
  );
}

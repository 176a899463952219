import { ConfirmationSheet } from '../design-system/components/ConfirmationSheet.jsx';

export function DiscardChangesSheet(sheetProps) {
  return (
    <ConfirmationSheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...sheetProps}
    />
  );
}

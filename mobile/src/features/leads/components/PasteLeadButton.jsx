import { MAX_TEXT_LENGTH } from '@leadlark/domain/limits';
import { applyPastedLead } from '@leadlark/domain/pastedLead/applyPastedLead';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { Keyboard } from 'react-native';
import { Card } from '../../../design-system/components/Card.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { showToast } from '../../../design-system/toast.js';
import { usePaste } from '../../../forms/usePaste.js';

export function PasteLeadButton({ form, defaultCountry }) {
  const pasteLead = usePaste(text => {
    if (text.length > MAX_TEXT_LENGTH) {
      showToast({
        type: 'error',
        message: 'That text is too long. Copy only the part about this lead.',
      });
      return;
    }
    const values = applyPastedLead(form.getValues(), text, defaultCountry);
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
    Keyboard.dismiss();
    showToast({ message: 'Pasted. Check the details before you save.' });
  });

  return (
    <Card padded={false}>
      <SettingsRow
        icon={ClipboardPaste}
        label="Paste a lead"
        description="Fill this in from a copied message"
        showChevron={false}
        onPress={pasteLead}
      />
    </Card>
  );
}

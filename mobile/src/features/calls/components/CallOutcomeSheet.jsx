import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { showToast } from '../../../design-system/toast.js';
import { logPendingCall } from '../callThunks.js';
import { CallForm } from './CallForm.jsx';

/** Visible while contact, a pending call, is not null. */
export function CallOutcomeSheet({ contact, onDiscard, ...sheetProps }) {
  const dispatch = useDispatch();

  async function saveCall(values) {
    await dispatch(logPendingCall(contact, values));
    showToast({ message: 'Call logged' });
  }

  return (
    <BottomSheet visible={contact !== null} title="How did the call go?" {...sheetProps}>
      {contact && (
        <CallForm
          key={contact.id}
          call={contact}
          draftKey={`call/${contact.id}`}
          onSave={saveCall}
          onDiscard={onDiscard}
        />
      )}
    </BottomSheet>
  );
}

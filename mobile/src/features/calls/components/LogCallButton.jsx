import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { showToast } from '../../../design-system/toast.js';
import { logCall } from '../callThunks.js';
import { CallForm } from './CallForm.jsx';

/** Logs a call that was not started from the app. */
export function LogCallButton({ lead, style }) {
  const dispatch = useDispatch();
  const [call, setCall] = useState(null);

  function openSheet() {
    setCall({ id: createUuid(), leadId: lead.id, startedAt: new Date().toISOString() });
  }

  async function saveCall(values) {
    await dispatch(logCall(call, values));
    setCall(null);
    showToast({ message: 'Call logged' });
  }

  return (
    <>
      <Button
        label="Log a call"
        icon={PhoneCall}
        variant="tinted"
        size="small"
        onPress={openSheet}
        style={style}
      />
      <BottomSheet
        visible={call !== null}
        onClose={() => setCall(null)}
        title="Log a call"
        subtitle={lead.name}
      >
        <CallForm
          call={call}
          draftKey={`earlierCall/${lead.id}`}
          isTimeEditable
          onSave={saveCall}
        />
      </BottomSheet>
    </>
  );
}

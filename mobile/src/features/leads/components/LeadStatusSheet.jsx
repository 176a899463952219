import { LEAD_STATUS_LABELS } from '@leadlark/domain/labels';
import { useState } from 'react';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { getStatusOptions } from '../leadOptions.js';
import { saveLead } from '../leadThunks.js';
import { MarkLeadLostSheet } from './MarkLeadLostSheet.jsx';

/**
 * Saves the chosen status. Keep it mounted after onClose, because choosing Lost continues in a second
 * sheet. lead may be null while the sheet is not visible.
 */
export function LeadStatusSheet({ lead, visible, onClose }) {
  const dispatchWithToast = useDispatchWithToast();
  const [lostLeadId, setLostLeadId] = useState(null);

  function changeStatus(status) {
    if (status === lead.status) {
      return;
    }
    if (status === 'lost') {
      setLostLeadId(lead.id);
      return;
    }
    dispatchWithToast(saveLead(lead.id, { status }), {
      successMessage: `Moved to ${LEAD_STATUS_LABELS[status]}`,
    });
  }

  return (
    <>
      <ChoiceSheet
        visible={visible && Boolean(lead)}
        onClose={onClose}
        title="Change status"
        subtitle={lead?.status === 'lost' ? 'A lost lead reopens as Contacted.' : lead?.name}
        options={getStatusOptions(lead?.status)}
        value={lead?.status}
        onChange={changeStatus}
      />
      <MarkLeadLostSheet
        leadId={lostLeadId}
        visible={lostLeadId !== null}
        onClose={() => setLostLeadId(null)}
      />
    </>
  );
}

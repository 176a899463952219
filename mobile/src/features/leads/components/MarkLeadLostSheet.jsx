import { useDispatch, useSelector } from 'react-redux';
import { selectOpenFollowUpIds } from '../leadSelectors.js';
import { saveLead } from '../leadThunks.js';
import { LostReasonSheet } from './LostReasonSheet.jsx';

export function MarkLeadLostSheet({ leadId, visible, onClose }) {
  const dispatch = useDispatch();
  const openFollowUpCount = useSelector(state => selectOpenFollowUpIds(state, leadId).length);

  async function markLeadLost(values) {
    await dispatch(saveLead(leadId, { status: 'lost', ...values }));
    onClose();
  }

  return (
    <LostReasonSheet
      visible={visible}
      onClose={onClose}
      openFollowUpCount={openFollowUpCount}
      onConfirm={markLeadLost}
    />
  );
}

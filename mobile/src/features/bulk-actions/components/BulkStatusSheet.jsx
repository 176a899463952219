import {
  addFollowUpCancellations,
  listAffectedFollowUps,
  planStatusChange,
} from '@leadlark/domain/bulkPlans';
import { LEAD_STATUS_LABELS } from '@leadlark/domain/labels';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { formatCount } from '../../../formatting/text.js';
import { selectFollowUpsById } from '../../follow-ups/followUpSelectors.js';
import { LostReasonSheet } from '../../leads/components/LostReasonSheet.jsx';
import { LEAD_STATUS_OPTIONS } from '../../leads/leadOptions.js';
import { describeSkippedLeads } from '../describeSkippedLeads.js';
import { PlanConfirmationSheet } from './PlanConfirmationSheet.jsx';

/** Asks for a status, then for a confirmation or, for Lost, a reason. */
export function BulkStatusSheet({ leads, visible, onClose, onSave }) {
  const followUpsById = useSelector(selectFollowUpsById);
  const [status, setStatus] = useState(null);
  const plan = planStatusChange(status ? leads : [], { status });
  const needsLostReason = status === 'lost' && plan.leadCount > 0;
  const openFollowUps = needsLostReason ? listAffectedFollowUps(plan, followUpsById) : [];
  const leadsText = formatCount(plan.leadCount, 'lead');
  const closeConfirmation = () => setStatus(null);

  async function savePlan(confirmedPlan) {
    await onSave(confirmedPlan, { verb: 'Moved', isUndoable: false });
    closeConfirmation();
  }

  function markLeadsLost({ lostReason, shouldCancelFollowUps }) {
    const lostPlan = planStatusChange(leads, { status, lostReason });
    return savePlan(addFollowUpCancellations(lostPlan, shouldCancelFollowUps ? openFollowUps : []));
  }

  return (
    <>
      <ChoiceSheet
        visible={visible}
        onClose={onClose}
        title={`Status of ${formatCount(leads.length, 'lead')}`}
        options={LEAD_STATUS_OPTIONS}
        onChange={setStatus}
      />
      <PlanConfirmationSheet
        visible={status !== null && !needsLostReason}
        onClose={closeConfirmation}
        plan={plan}
        title={`Move ${leadsText} to ${LEAD_STATUS_LABELS[status]}?`}
        message="The change is recorded in each lead’s timeline and counts in reports."
        confirmLabel={`Move ${leadsText}`}
        onConfirm={() => savePlan(plan)}
      />
      <LostReasonSheet
        visible={needsLostReason}
        onClose={closeConfirmation}
        title={`Mark ${leadsText} as lost?`}
        subtitle={describeSkippedLeads(plan)}
        openFollowUpCount={openFollowUps.length}
        onConfirm={markLeadsLost}
      />
    </>
  );
}

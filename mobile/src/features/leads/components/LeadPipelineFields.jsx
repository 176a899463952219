import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { FormChipGroup, FormSelectField } from '../../../design-system/components/FormFields.jsx';
import { getMemberName } from '../../organizations/memberNames.js';
import {
  selectCanManageTeam,
  selectMembersByUserId,
} from '../../organizations/organizationSelectors.js';
import {
  getStatusOptions,
  LEAD_PRIORITY_OPTIONS,
  LEAD_SOURCE_OPTIONS,
  selectAssigneeOptions,
} from '../leadOptions.js';
import { selectOpenFollowUpIds } from '../leadSelectors.js';
import { LostReasonFields } from './LostReasonFields.jsx';

export function LeadPipelineFields({ control, leadId, originalLead }) {
  const canAssign = useSelector(selectCanManageTeam);
  const assigneeOptions = useSelector(selectAssigneeOptions);
  const membersByUserId = useSelector(selectMembersByUserId);
  const openFollowUpCount = useSelector(state => selectOpenFollowUpIds(state, leadId).length);
  const [status, assigneeId] = useWatch({ control, name: ['status', 'assigneeId'] });
  const wasLost = originalLead?.status === 'lost';

  return (
    <>
      <FormChipGroup control={control} name="source" label="Source" options={LEAD_SOURCE_OPTIONS} />
      <FormChipGroup
        control={control}
        name="priority"
        label="Priority"
        options={LEAD_PRIORITY_OPTIONS}
      />
      <FormChipGroup
        control={control}
        name="status"
        label="Status"
        hint={wasLost ? 'A lost lead reopens as Contacted.' : undefined}
        options={getStatusOptions(originalLead?.status)}
      />
      {status === 'lost' && (
        <LostReasonFields control={control} openFollowUpCount={wasLost ? 0 : openFollowUpCount} />
      )}
      {canAssign && (
        <FormSelectField
          control={control}
          name="assigneeId"
          label="Assignee"
          // The placeholder shows only when the assignee is not among the active members.
          placeholder={`${getMemberName(membersByUserId, assigneeId)} (no longer active)`}
          options={assigneeOptions}
        />
      )}
    </>
  );
}

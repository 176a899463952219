import { useSelector } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { FormChipGroup } from '../../../design-system/components/FormFields.jsx';
import { LeadTagsField } from '../../leads/components/LeadTagsField.jsx';
import { LEAD_SOURCE_OPTIONS } from '../../leads/leadOptions.js';
import { selectCanManage, selectCanManageTeam } from '../../organizations/organizationSelectors.js';
import { AssigneesField } from '../../team/components/AssigneesField.jsx';

function describeAssignment(mapping, assigneeIds) {
  return [
    mapping.assignee !== null && 'For rows that name no teammate.',
    assigneeIds.length > 1 && `Shared evenly among ${assigneeIds.length} people.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function DetailStep({ mapping, control, assigneeIds, onChangeAssignees }) {
  const canManage = useSelector(selectCanManage);
  const canManageTeam = useSelector(selectCanManageTeam);

  return (
    <>
      <FormChipGroup
        control={control}
        name="source"
        label="Source"
        hint={mapping.source === null ? undefined : 'For rows with no matching source in the file.'}
        options={LEAD_SOURCE_OPTIONS}
      />
      <LeadTagsField control={control} />
      {canManageTeam && (
        <AssigneesField
          label="Assign to"
          hint={describeAssignment(mapping, assigneeIds)}
          distributionLabel="Distribute evenly"
          allowsUnassigned
          value={assigneeIds}
          onChange={onChangeAssignees}
        />
      )}
      {!canManage && <Banner message="These leads will be assigned to you." />}
    </>
  );
}

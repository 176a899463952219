import { useSelector } from 'react-redux';
import {
  selectMembersByUserId,
  selectOrganization,
} from '../../organizations/organizationSelectors.js';
import { AssigneesField } from '../../team/components/AssigneesField.jsx';

/** Shows who gets the leads now: the server skips inactive members and falls back to the owner. */
export function FormAssigneesField({ assigneeIds, disabled, onChange }) {
  const membersByUserId = useSelector(selectMembersByUserId);
  const { ownerId } = useSelector(selectOrganization);
  const activeIds = assigneeIds.filter(userId => membersByUserId.get(userId)?.active);

  return (
    <AssigneesField
      label="New leads go to"
      hint={activeIds.length > 1 ? `These ${activeIds.length} people take turns.` : undefined}
      distributionLabel="Take turns"
      disabled={disabled}
      value={activeIds.length > 0 ? activeIds : [ownerId]}
      onChange={onChange}
    />
  );
}

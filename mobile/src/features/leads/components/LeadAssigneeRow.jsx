import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { IconTile } from '../../../design-system/components/IconTile.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import {
  selectCanManageTeam,
  selectMembersByUserId,
} from '../../organizations/organizationSelectors.js';
import { selectAssigneeOptions } from '../leadOptions.js';
import { saveLead } from '../leadThunks.js';

export function LeadAssigneeRow({ lead }) {
  const dispatchWithToast = useDispatchWithToast();
  const canAssign = useSelector(selectCanManageTeam);
  const options = useSelector(selectAssigneeOptions);
  const assignee = useSelector(state => selectMembersByUserId(state).get(lead.assigneeId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const assigneeName = assignee?.displayName ?? 'Unassigned';
  const isInactive = !options.some(option => option.value === lead.assigneeId);

  return (
    <>
      <SettingsRow
        aria-label="Assignee"
        aria-valuetext={assigneeName}
        label={assigneeName}
        description={isInactive ? 'Assignee, no longer active' : 'Assignee'}
        leading={
          assignee ? (
            <Avatar name={assigneeName} size={36} />
          ) : (
            <IconTile icon={UserRound} tone="slate" />
          )
        }
        onPress={canAssign ? () => setIsSheetOpen(true) : undefined}
      />
      <ChoiceSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Assign to"
        subtitle="Open follow-ups move with the lead."
        options={options}
        value={lead.assigneeId}
        onChange={assigneeId => dispatchWithToast(saveLead(lead.id, { assigneeId }))}
      />
    </>
  );
}

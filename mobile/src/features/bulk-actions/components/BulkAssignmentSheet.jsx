import { planAssignment } from '@leadlark/domain/bulkPlans';
import Split from 'lucide-react-native/icons/split';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { formatCount, formatInteger } from '../../../formatting/text.js';
import { selectMemberOptions } from '../../leads/leadOptions.js';
import { MultipleChoiceActionSheet } from './MultipleChoiceActionSheet.jsx';

const UNASSIGNED_OPTION = { value: null, label: 'Unassigned', icon: UserX, tone: 'slate' };

function formatDistributionLabel(leadCount, memberCount) {
  if (memberCount === 0) {
    return 'Distribute';
  }
  const qualifier = leadCount % memberCount === 0 ? '' : 'up to ';
  return `Distribute ${qualifier}${formatInteger(Math.ceil(leadCount / memberCount))} each`;
}

export function BulkAssignmentSheet({ leads, visible, onClose, onSave }) {
  const memberOptions = useSelector(selectMemberOptions);
  const [isDistributing, setIsDistributing] = useState(false);
  const leadsText = formatCount(leads.length, 'lead');

  function assignLeads(assigneeId) {
    onSave(planAssignment(leads, [assigneeId]), { verb: assigneeId ? 'Assigned' : 'Unassigned' });
  }

  function startDistribution() {
    onClose();
    setIsDistributing(true);
  }

  function renderDistributionRow() {
    return (
      <SettingsRow
        icon={Split}
        label="Distribute evenly"
        description="Share among several teammates"
        onPress={startDistribution}
      />
    );
  }

  return (
    <>
      <ChoiceSheet
        visible={visible}
        onClose={onClose}
        title={`Assign ${leadsText}`}
        options={[...memberOptions, UNASSIGNED_OPTION]}
        onChange={assignLeads}
        renderListHeader={leads.length > 1 ? renderDistributionRow : undefined}
      />
      <MultipleChoiceActionSheet
        visible={isDistributing}
        onClose={() => setIsDistributing(false)}
        title={`Distribute ${leadsText}`}
        subtitle="Open follow-ups move with their leads."
        options={memberOptions}
        getConfirmLabel={memberCount => formatDistributionLabel(leads.length, memberCount)}
        onConfirm={userIds => onSave(planAssignment(leads, userIds), { verb: 'Distributed' })}
      />
    </>
  );
}

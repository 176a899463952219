import { ROLE_LABELS } from '@leadlark/domain/labels';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { formatCount } from '../../../formatting/text.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { selectLeadCountsByAssigneeId } from '../../leads/leadCountSelectors.js';
import { listMembershipChanges } from '../membershipChanges.js';

const ROLE_TONES = { owner: 'violet', manager: 'cyan', agent: 'slate' };

function getBadgeProps({ role, active, departed }) {
  if (departed) {
    return { label: 'Left', tone: 'amber' };
  }
  return { label: ROLE_LABELS[role], tone: active ? ROLE_TONES[role] : 'slate' };
}

export function MemberRow({ member, onPress }) {
  const { userId, displayName, active, departed } = member;
  const actor = useSelector(selectCurrentMember);
  const leadCount = useSelector(state => selectLeadCountsByAssigneeId(state).get(userId) ?? 0);
  const leadsText = formatCount(leadCount, 'lead');
  const hasActions = leadCount > 0 || listMembershipChanges(actor, member).length > 0;
  const badgeProps = getBadgeProps(member);

  return (
    <SettingsRow
      label={displayName}
      description={userId === actor.userId ? `You · ${leadsText}` : leadsText}
      aria-valuetext={badgeProps.label}
      leading={
        <Avatar name={displayName} size={40} tone={active && !departed ? undefined : 'slate'} />
      }
      badge={<Badge {...badgeProps} />}
      onPress={hasActions ? onPress : undefined}
    />
  );
}

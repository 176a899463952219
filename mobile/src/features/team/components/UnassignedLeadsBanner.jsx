import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { formatCount } from '../../../formatting/text.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectLeadCountsByAssigneeId } from '../../leads/leadCountSelectors.js';
import { selectCanManage } from '../../organizations/organizationSelectors.js';
import { selectMembersToReassign } from '../teamSelectors.js';

function selectNextMemberToReassign(state) {
  return selectCanManage(state) ? selectMembersToReassign(state)[0] : undefined;
}

/** Without onReassign(member), the action opens the reassignment on the Team screen. */
export function UnassignedLeadsBanner({ onReassign, style }) {
  const navigation = useNavigation();
  const member = useSelector(selectNextMemberToReassign);
  const leadCount = useSelector(state =>
    member ? selectLeadCountsByAssigneeId(state).get(member.userId) : 0,
  );
  if (!member) {
    return null;
  }

  function startReassignment() {
    if (onReassign) {
      onReassign(member);
    } else {
      navigation.navigate(ROUTES.team, { reassignUserId: member.userId });
    }
  }

  return (
    <Banner
      tone="amber"
      message={`${member.displayName} has ${formatCount(leadCount, 'lead')} but no longer has access.`}
      action={{ label: 'Reassign', onPress: startReassignment }}
      style={style}
    />
  );
}

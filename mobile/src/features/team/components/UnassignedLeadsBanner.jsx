import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { formatCount } from '../../../formatting/text.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectCanManage } from '../../organizations/organizationSelectors.js';
import { selectLeadCountsByAssigneeId, selectMembersToReassign } from '../teamSelectors.js';

function selectNextMemberToReassign(state) {
  return selectCanManage(state) ? selectMembersToReassign(state)[0] : undefined;
}

export function UnassignedLeadsBanner({ style }) {
  const navigation = useNavigation();
  const member = useSelector(selectNextMemberToReassign);
  const leadCount = useSelector(state =>
    member ? selectLeadCountsByAssigneeId(state).get(member.userId) : 0,
  );
  if (!member) {
    return null;
  }
  return (
    <Banner
      tone="amber"
      message={`${member.displayName} no longer has access and still has ${formatCount(leadCount, 'lead')}.`}
      action={{ label: 'Reassign', onPress: () => navigation.navigate(ROUTES.team) }}
      style={style}
    />
  );
}

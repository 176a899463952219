import { getFirstName } from '@leadlark/domain/templates';
import { getEarlierTimestamp } from '@leadlark/domain/timestamps';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useSelector } from 'react-redux';
import { MetricTile } from '../../../design-system/components/MetricTile.jsx';
import { formatRelativeDay } from '../../../formatting/dates.js';
import { formatInteger } from '../../../formatting/text.js';
import { getMemberName } from '../../organizations/memberNames.js';
import {
  selectCanManageTeam,
  selectMembersByUserId,
} from '../../organizations/organizationSelectors.js';
import { useDrillDown } from '../../reports/useDrillDown.js';

export function OverdueTile({ overdueFollowUps, overdueGroups, now }) {
  const canManageTeam = useSelector(selectCanManageTeam);
  const membersByUserId = useSelector(selectMembersByUserId);
  const createDrillDown = useDrillDown();
  const [largestGroup] = overdueGroups;
  const tone = largestGroup ? 'red' : 'green';

  function getCaption() {
    if (!largestGroup) {
      return 'All caught up';
    }
    if (!canManageTeam) {
      const dueAt = overdueFollowUps.map(followUp => followUp.dueAt).reduce(getEarlierTimestamp);
      return `Oldest: ${formatRelativeDay(dueAt, now)}`;
    }
    const name = getFirstName(getMemberName(membersByUserId, largestGroup.ownerId));
    return `${formatInteger(largestGroup.followUps.length)} with ${name}`;
  }

  return (
    <MetricTile
      label="Overdue follow-ups"
      value={formatInteger(overdueFollowUps.length)}
      caption={getCaption()}
      captionTone={tone}
      icon={AlarmClock}
      tone={tone}
      onPress={createDrillDown({ title: 'Overdue follow-ups', followUps: overdueFollowUps })}
    />
  );
}

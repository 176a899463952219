import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { getMemberName } from '../../organizations/memberNames.js';
import {
  selectCanManageTeam,
  selectMembersByUserId,
} from '../../organizations/organizationSelectors.js';
import { useDrillDown } from '../../reports/useDrillDown.js';

/** The member table has the overdue count of every other member. */
const MAX_MEMBER_ROW_COUNT = 3;

function OverdueMemberRow({ ownerId, followUps }) {
  const createDrillDown = useDrillDown();
  const name = getMemberName(useSelector(selectMembersByUserId), ownerId);
  const description = formatCount(followUps.length, 'overdue follow-up');

  return (
    <SettingsRow
      label={name}
      description={description}
      leading={<Avatar name={name} size={36} />}
      onPress={createDrillDown({ title: 'Overdue follow-ups', subtitle: name, followUps })}
    />
  );
}

/** Renders nothing without overdue, uncontacted or unassigned items. */
export function AttentionList({ pipeline, overdueGroups }) {
  const canManageTeam = useSelector(selectCanManageTeam);
  const createDrillDown = useDrillDown();
  const memberGroups = canManageTeam ? overdueGroups.slice(0, MAX_MEMBER_ROW_COUNT) : [];
  const leadGroups = [
    {
      title: 'Not contacted yet',
      noun: 'new lead',
      icon: PhoneMissed,
      leads: pipeline.uncontactedLeads,
    },
    {
      title: 'Unassigned',
      noun: 'open lead',
      icon: UserRoundX,
      leads: canManageTeam ? pipeline.unassignedLeads : [],
    },
  ].filter(group => group.leads.length > 0);

  if (memberGroups.length === 0 && leadGroups.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title="Needs attention" />
      <SettingsGroup>
        {memberGroups.map(group => (
          <OverdueMemberRow key={group.ownerId} {...group} />
        ))}
        {leadGroups.map(({ title, noun, icon, leads }) => (
          <SettingsRow
            key={title}
            label={title}
            description={formatCount(leads.length, noun)}
            icon={icon}
            tone="amber"
            onPress={createDrillDown({ title, leads })}
          />
        ))}
      </SettingsGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../../design-system/components/Chip.jsx';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { getMemberName } from '../../organizations/memberNames.js';
import { selectMembers, selectMembersByUserId } from '../../organizations/organizationSelectors.js';

const EVERYONE_OPTION = { value: null, label: 'Everyone', icon: Users };

/** A null userId means every member. */
export function ActivityFeedHeader({ userId, onChangeUserId }) {
  const members = useSelector(selectMembers);
  const membersByUserId = useSelector(selectMembersByUserId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = userId === null ? EVERYONE_OPTION.label : getMemberName(membersByUserId, userId);
  const memberOptions = members.map(member => ({
    value: member.userId,
    label: member.displayName,
    avatarName: member.displayName,
  }));

  return (
    <View style={styles.row}>
      <SectionHeader title="Activity" />
      <Chip
        label={label}
        aria-label="Filter by teammate"
        aria-valuetext={label}
        selected={userId !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetVisible(true)}
        style={styles.chip}
      />
      <ChoiceSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Filter by teammate"
        options={[EVERYONE_OPTION, ...memberOptions]}
        value={userId}
        onChange={onChangeUserId}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  chip: { flexShrink: 1 },
});

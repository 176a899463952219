import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { formatCount } from '../../../formatting/text.js';
import { selectHasCompletedFirstSync } from '../../../sync/syncSelectors.js';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { selectMembersByUserId } from '../../organizations/organizationSelectors.js';
import { OfflineBanner } from '../../sync-status/components/OfflineBanner.jsx';
import { InviteCard } from '../components/InviteCard.jsx';
import { MemberRow } from '../components/MemberRow.jsx';
import { MemberSheets } from '../components/MemberSheets.jsx';
import { UnassignedLeadsBanner } from '../components/UnassignedLeadsBanner.jsx';
import { selectActiveMembersByRole, selectInactiveMembers } from '../teamSelectors.js';

export function TeamScreen({ route }) {
  const reassignUserId = route.params?.reassignUserId;
  const activeMembers = useSelector(selectActiveMembersByRole);
  const inactiveMembers = useSelector(selectInactiveMembers);
  const isOnline = useSelector(selectIsDeviceOnline);
  const hasCompletedFirstSync = useSelector(selectHasCompletedFirstSync);
  const [selectedUserId, setSelectedUserId] = useState(reassignUserId);
  const [openSheet, setOpenSheet] = useState(reassignUserId ? 'reassignment' : null);
  const selectedMember = useSelector(state => selectMembersByUserId(state).get(selectedUserId));

  function openMemberSheet(member, sheet) {
    setSelectedUserId(member.userId);
    setOpenSheet(sheet);
  }

  function renderMember(member) {
    return (
      <MemberRow
        key={member.userId}
        member={member}
        onPress={() => openMemberSheet(member, 'menu')}
      />
    );
  }

  return (
    <ManagerScreen title="Team">
      <ScreenScrollView>
        {!isOnline && (
          <OfflineBanner consequence="Invite codes and member changes need a connection." />
        )}
        <UnassignedLeadsBanner onReassign={member => openMemberSheet(member, 'reassignment')} />
        <InviteCard />
        {hasCompletedFirstSync ? (
          <SettingsGroup
            title={formatCount(activeMembers.length, 'member')}
            footer="Agents see only their own leads. Managers see and assign all leads, and manage agents."
          >
            {activeMembers.map(renderMember)}
          </SettingsGroup>
        ) : (
          <LoadingSkeleton rowCount={3} />
        )}
        {inactiveMembers.length > 0 && (
          <SettingsGroup title="No access">{inactiveMembers.map(renderMember)}</SettingsGroup>
        )}
      </ScreenScrollView>
      {selectedMember && (
        <MemberSheets member={selectedMember} openSheet={openSheet} setOpenSheet={setOpenSheet} />
      )}
    </ManagerScreen>
  );
}

import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { selectHasCompletedFirstSync } from '../../../sync/syncSelectors.js';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { selectMembersByUserId } from '../../organizations/organizationSelectors.js';
import { OfflineBanner } from '../../sync-status/components/OfflineBanner.jsx';
import { InviteCard } from '../components/InviteCard.jsx';
import { MemberList } from '../components/MemberList.jsx';
import { MemberSheets } from '../components/MemberSheets.jsx';
import { UnassignedLeadsBanner } from '../components/UnassignedLeadsBanner.jsx';

export function TeamScreen({ route }) {
  const reassignUserId = route.params?.reassignUserId;
  const isOnline = useSelector(selectIsDeviceOnline);
  const hasCompletedFirstSync = useSelector(selectHasCompletedFirstSync);
  const [selectedUserId, setSelectedUserId] = useState(reassignUserId);
  const [openSheet, setOpenSheet] = useState(reassignUserId ? 'reassignment' : null);
  const selectedMember = useSelector(state => selectMembersByUserId(state).get(selectedUserId));

  function openMemberSheet(member, sheet) {
    setSelectedUserId(member.userId);
    setOpenSheet(sheet);
  }

  return (
    <ManagerScreen title="Team">
      <FormContainer>
        {!isOnline && (
          <OfflineBanner consequence="Invite codes and member changes need a connection." />
        )}
        <UnassignedLeadsBanner onReassign={member => openMemberSheet(member, 'reassignment')} />
        <InviteCard />
        {hasCompletedFirstSync ? (
          <MemberList onSelect={member => openMemberSheet(member, 'menu')} />
        ) : (
          <LoadingSkeleton rowCount={3} />
        )}
      </FormContainer>
      {selectedMember && (
        <MemberSheets member={selectedMember} openSheet={openSheet} setOpenSheet={setOpenSheet} />
      )}
    </ManagerScreen>
  );
}

import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import {
  selectActiveMembers,
  selectOrganization,
} from '../../organizations/organizationSelectors.js';
import { OfflineBanner } from '../../sync-status/components/OfflineBanner.jsx';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet.jsx';
import { DeleteOrganizationSheet } from '../components/DeleteOrganizationSheet.jsx';
import { LeaveOrganizationSheet } from '../components/LeaveOrganizationSheet.jsx';
import { NameSheet } from '../components/NameSheet.jsx';
import { PasswordSheet } from '../components/PasswordSheet.jsx';
import { TransferOwnershipSheet } from '../components/TransferOwnershipSheet.jsx';

export function AccountScreen({ navigation }) {
  const { displayName, email, role } = useSelector(selectCurrentMember);
  const organizationName = useSelector(state => selectOrganization(state).name);
  const hasTeammates = useSelector(state => selectActiveMembers(state).length > 1);
  const isOnline = useSelector(selectIsDeviceOnline);
  const [openSheet, setOpenSheet] = useState(null);
  const isOwner = role === 'owner';

  const getRowProps = sheet => ({ disabled: !isOnline, onPress: () => setOpenSheet(sheet) });
  const getSheetProps = sheet => ({
    visible: openSheet === sheet,
    onClose: () => setOpenSheet(null),
  });

  return (
    <ScreenContainer>
      <ScreenHeader title="Account" onBack={navigation.goBack} />
      <ScreenScrollView>
        {!isOnline && <OfflineBanner consequence="Account changes need a connection." />}
        <SettingsGroup title="Profile">
          <SettingsRow
            label="Name"
            description={displayName}
            icon={User}
            {...getRowProps('name')}
          />
          <SettingsRow label="Email" description={email} icon={Mail} />
          <SettingsRow label="Change password" icon={Lock} {...getRowProps('password')} />
        </SettingsGroup>
        <SettingsGroup
          title={organizationName}
          footer={
            isOwner && hasTeammates && 'To leave this organization, transfer ownership first.'
          }
        >
          {isOwner && hasTeammates && (
            <SettingsRow
              label="Transfer ownership"
              icon={Crown}
              tone="amber"
              {...getRowProps('transfer')}
            />
          )}
          {isOwner ? (
            <SettingsRow
              label="Delete organization"
              icon={Trash}
              destructive
              {...getRowProps('deleteOrganization')}
            />
          ) : (
            <SettingsRow
              label="Leave organization"
              icon={DoorOpen}
              destructive
              {...getRowProps('leave')}
            />
          )}
        </SettingsGroup>
        <SettingsGroup>
          <SettingsRow
            label="Delete account"
            icon={UserX}
            destructive
            {...getRowProps('deleteAccount')}
          />
        </SettingsGroup>
      </ScreenScrollView>
      <NameSheet displayName={displayName} {...getSheetProps('name')} />
      <PasswordSheet {...getSheetProps('password')} />
      <TransferOwnershipSheet organizationName={organizationName} {...getSheetProps('transfer')} />
      <LeaveOrganizationSheet organizationName={organizationName} {...getSheetProps('leave')} />
      <DeleteOrganizationSheet
        organizationName={organizationName}
        {...getSheetProps('deleteOrganization')}
      />
      <DeleteAccountSheet {...getSheetProps('deleteAccount')} />
    </ScreenContainer>
  );
}

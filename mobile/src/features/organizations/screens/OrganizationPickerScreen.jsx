import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../design-system/components/Button.jsx';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenFooter } from '../../../design-system/components/ScreenFooter.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { SessionNoticeBanner } from '../../auth/components/SessionNoticeBanner.jsx';
import { SignOutSheet } from '../../auth/components/SignOutSheet.jsx';
import { CreateOrganizationSheet } from '../components/CreateOrganizationSheet.jsx';
import { JoinOrganizationSheet } from '../components/JoinOrganizationSheet.jsx';
import { OrganizationRow } from '../components/OrganizationRow.jsx';
import { switchOrganization } from '../organizationThunks.js';

export function OrganizationPickerScreen() {
  const dispatchWithToast = useDispatchWithToast();
  const email = useSelector(state => state.session.user?.email);
  const organizations = useSelector(state => state.session.organizations);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScreenContainer>
      <ScreenHeader
        title="Organizations"
        subtitle={email}
        actions={
          <IconButton icon={LogOut} label="Sign out" onPress={() => setOpenSheet('signOut')} />
        }
      />
      <ScreenScrollView>
        <SessionNoticeBanner />
        {organizations.length === 0 ? (
          <EmptyState
            icon={Building}
            title="Set up your organization"
            message="Your leads live in an organization. Create your own, or join your team with an invite code."
          />
        ) : (
          <SettingsGroup title="Choose one to open">
            {organizations.map(({ id }) => (
              <OrganizationRow
                key={id}
                orgId={id}
                onPress={() => dispatchWithToast(switchOrganization(id))}
              />
            ))}
          </SettingsGroup>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label="Create organization"
          icon={Plus}
          variant={organizations.length === 0 ? 'primary' : 'tinted'}
          onPress={() => setOpenSheet('create')}
        />
        <Button
          label="Join with code"
          icon={KeyRound}
          variant="outlined"
          onPress={() => setOpenSheet('join')}
        />
      </ScreenFooter>
      <CreateOrganizationSheet visible={openSheet === 'create'} onClose={closeSheet} />
      <JoinOrganizationSheet visible={openSheet === 'join'} onClose={closeSheet} />
      <SignOutSheet visible={openSheet === 'signOut'} onClose={closeSheet} />
    </ScreenContainer>
  );
}

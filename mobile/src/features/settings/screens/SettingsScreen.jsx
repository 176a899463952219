import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../../app/RuntimeContext.js';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { useTextActions } from '../../../hooks/useTextActions.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { SignOutSheet } from '../../auth/components/SignOutSheet.jsx';
import { selectCanManage, selectIsSolo } from '../../organizations/organizationSelectors.js';
import { UnsyncedBadge } from '../../sync-status/components/UnsyncedBadge.jsx';
import { UnassignedLeadsBanner } from '../../team/components/UnassignedLeadsBanner.jsx';
import { ProfileCard } from '../components/ProfileCard.jsx';
import { ThemeGroup } from '../components/ThemeGroup.jsx';

const TEAM_LINK = { label: 'Team', icon: Users, route: ROUTES.team };
const INVITE_LINK = { label: 'Invite a teammate', icon: UserPlus, route: ROUTES.team };

const ORGANIZATION_LINKS = [
  { label: 'Message templates', icon: MessageSquareText, route: ROUTES.templates },
  { label: 'Categories', icon: Folder, route: ROUTES.categories },
  { label: 'Tags', icon: Tag, route: ROUTES.tags },
  {
    label: 'Organization details',
    description: 'Name, country code, currency, time zone',
    icon: Building,
    route: ROUTES.organizationSettings,
  },
];

const REMINDER_LINKS = [
  {
    label: 'Notifications',
    description: 'Alerts and the daily summary',
    icon: Bell,
    route: ROUTES.notificationSettings,
  },
  {
    label: 'Reminder check',
    description: 'Make sure reminders ring on this phone',
    icon: AlarmClockCheck,
    route: ROUTES.reminderCheck,
  },
];

const MANAGER_DATA_LINKS = [
  { label: 'Website form', icon: Globe, route: ROUTES.websiteForm },
  { label: 'Duplicates', icon: Copy, route: ROUTES.duplicateList },
];

const DATA_LINKS = [
  { label: 'Import leads', icon: FileUp, route: ROUTES.leadImport },
  { label: 'Export', icon: FileDown, route: ROUTES.export },
  { label: 'Trash', icon: Trash, route: ROUTES.trash },
  { label: 'Sync status', icon: RefreshCw, badge: <UnsyncedBadge />, route: ROUTES.syncStatus },
];

export function SettingsScreen({ navigation }) {
  const { apiUrl } = useRuntime();
  const { openWebPage } = useTextActions();
  const canManage = useSelector(selectCanManage);
  const isSolo = useSelector(selectIsSolo);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  function renderLinks(links, tone) {
    return links.map(({ route, ...rowProps }) => (
      <SettingsRow
        key={route}
        tone={tone}
        onPress={() => navigation.navigate(route)}
        {...rowProps}
      />
    ));
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <ProfileCard onOpenAccount={() => navigation.navigate(ROUTES.account)} />
        <UnassignedLeadsBanner />
        {canManage && (
          <SettingsGroup title="Organization">
            {renderLinks([isSolo ? INVITE_LINK : TEAM_LINK, ...ORGANIZATION_LINKS], 'violet')}
          </SettingsGroup>
        )}
        <SettingsGroup title="Reminders">{renderLinks(REMINDER_LINKS, 'amber')}</SettingsGroup>
        <SettingsGroup title="Leads and data">
          {canManage && renderLinks(MANAGER_DATA_LINKS, 'cyan')}
          {renderLinks(DATA_LINKS, 'cyan')}
        </SettingsGroup>
        <ThemeGroup />
        <SettingsGroup>
          <SettingsRow
            role="link"
            label="Privacy policy"
            icon={ShieldCheck}
            tone="slate"
            onPress={() => openWebPage(`${apiUrl}/privacy`)}
          />
          <SettingsRow
            label="Sign out"
            icon={LogOut}
            destructive
            onPress={() => setIsSignOutOpen(true)}
          />
        </SettingsGroup>
      </ScreenScrollView>
      <SignOutSheet visible={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </ScreenContainer>
  );
}

import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mail from 'lucide-react-native/icons/mail';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useSelector } from 'react-redux';
import { getErrorMessage } from '../../../api/errorMessages.js';
import { ErrorState } from '../../../design-system/components/ErrorState.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { SwitchRow } from '../../../design-system/components/SwitchRow.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectNotificationSettings } from '../../../notifications/notificationSelectors.js';
import { refreshReminders } from '../../../notifications/reminderThunks.js';
import { saveNotificationSettings } from '../../../notifications/settingsThunks.js';
import { selectIsOffline } from '../../../sync/syncSelectors.js';
import { OfflineBanner } from '../../sync-status/components/OfflineBanner.jsx';
import { ReminderBanner } from '../components/ReminderBanner.jsx';
import { SummaryTimeRow } from '../components/SummaryTimeRow.jsx';

function SettingGroups({ settings, onOpenReminderCheck }) {
  const dispatchWithToast = useDispatchWithToast();

  function getFieldProps(field) {
    return {
      value: settings[field],
      onChange: value => dispatchWithToast(saveNotificationSettings({ [field]: value })),
    };
  }

  return (
    <>
      <SettingsGroup title="Follow-ups">
        <SwitchRow
          label="Follow-up reminders"
          description="Ring on this phone when one is due"
          icon={CalendarClock}
          {...getFieldProps('remindersEnabled')}
        />
        <SettingsRow
          label="Not ringing?"
          description="Check this phone and send a test"
          icon={AlarmClockCheck}
          onPress={onOpenReminderCheck}
        />
      </SettingsGroup>
      <SettingsGroup title="Your day" footer="There is no summary when nothing is due or overdue.">
        <SwitchRow
          label="Daily summary"
          description="Today’s and overdue follow-ups"
          icon={Sunrise}
          tone="amber"
          {...getFieldProps('dailySummaryEnabled')}
        />
        {settings.dailySummaryEnabled && <SummaryTimeRow {...getFieldProps('summaryTime')} />}
      </SettingsGroup>
      <SettingsGroup
        title="New work"
        footer="Alerts arrive in seconds while Leadlark is open, and can take hours while it is closed."
      >
        <SwitchRow
          label="Assignment alerts"
          description="Leads, follow-ups and website enquiries for you"
          icon={UserCheck}
          tone="cyan"
          {...getFieldProps('assignmentAlertsEnabled')}
        />
        {settings.assignmentAlertsEnabled && (
          <SwitchRow
            label="Assignment emails"
            description="When an alert has not reached you after 10 minutes"
            icon={Mail}
            tone="cyan"
            {...getFieldProps('assignmentEmailsEnabled')}
          />
        )}
      </SettingsGroup>
    </>
  );
}

export function NotificationSettingsScreen({ navigation }) {
  const dispatchWithToast = useDispatchWithToast();
  const settings = useSelector(selectNotificationSettings);
  const isOffline = useSelector(selectIsOffline);

  return (
    <ScreenContainer>
      <ScreenHeader title="Notifications" onBack={navigation.goBack} />
      <ScreenScrollView>
        {isOffline && <OfflineBanner consequence="Changes will sync later." />}
        <ReminderBanner />
        {settings ? (
          <SettingGroups
            settings={settings}
            onOpenReminderCheck={() => navigation.navigate(ROUTES.reminderCheck)}
          />
        ) : (
          <ErrorState
            title="Couldn't load your settings"
            message={getErrorMessage({ code: 'storage_read_failed' })}
            onRetry={() => dispatchWithToast(refreshReminders())}
          />
        )}
      </ScreenScrollView>
    </ScreenContainer>
  );
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { showToast } from '../../../design-system/toast.js';
import { formatCount } from '../../../formatting/text.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import {
  selectHasSchedulingFailed,
  selectNotificationSettings,
  selectPermissions,
  selectPushStatus,
} from '../../../notifications/notificationSelectors.js';
import {
  scheduleTestReminder,
  TEST_REMINDER_DELAY_SECONDS,
} from '../../../notifications/reminderThunks.js';
import { selectIsOffline } from '../../../sync/syncSelectors.js';
import { ReminderCheckRow } from '../components/ReminderCheckRow.jsx';
import { listReminderChecks } from '../reminderChecks.js';

function ResultBanner({ failedCount }) {
  if (failedCount === 0) {
    return (
      <Banner
        tone="green"
        title="No problems found"
        message="Send a test reminder to hear how it sounds."
      />
    );
  }
  return (
    <Banner
      tone="amber"
      title={`${formatCount(failedCount, 'setting needs', 'settings need')} attention`}
      message="Follow the steps below, then send a test."
    />
  );
}

function TestReminderButton() {
  const dispatchWithToast = useDispatchWithToast();
  const { canNotify } = useSelector(selectPermissions);

  async function sendTestReminder() {
    if (!canNotify) {
      showToast({ type: 'error', message: 'Allow notifications first.' });
      return;
    }
    await dispatchWithToast(scheduleTestReminder(), {
      successMessage: `Lock your phone. It should ring in ${TEST_REMINDER_DELAY_SECONDS} seconds.`,
    });
  }

  return (
    <Button label="Send a test reminder" icon={BellRing} size="large" onPress={sendTestReminder} />
  );
}

export function ReminderCheckScreen({ navigation }) {
  const isIos = Platform.OS === 'ios';
  const checks = listReminderChecks({
    isIos,
    permissions: useSelector(selectPermissions),
    settings: useSelector(selectNotificationSettings),
    hasSchedulingFailed: useSelector(selectHasSchedulingFailed),
    pushStatus: useSelector(selectPushStatus),
    isOffline: useSelector(selectIsOffline),
  });

  return (
    <ScreenContainer>
      <ScreenHeader title="Reminder check" onBack={navigation.goBack} />
      <FormContainer footer={<TestReminderButton />}>
        <ResultBanner failedCount={checks.filter(check => check.result === 'failed').length} />
        <SettingsGroup
          title="On this phone"
          footer={`Silent mode and ${isIos ? 'Focus' : 'Do Not Disturb'} also mute reminders.`}
        >
          {checks.map(check => (
            <ReminderCheckRow key={check.title} check={check} />
          ))}
        </SettingsGroup>
      </FormContainer>
    </ScreenContainer>
  );
}

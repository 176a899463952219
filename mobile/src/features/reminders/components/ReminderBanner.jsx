import { useNavigation } from '@react-navigation/native';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import {
  selectHasSchedulingFailed,
  selectIsPermissionMissing,
  selectPermissions,
  selectPushStatus,
} from '../../../notifications/notificationSelectors.js';
import { openAlarmSettings } from '../../../notifications/permissionThunks.js';
import { selectIsOffline } from '../../../sync/syncSelectors.js';

const PERMISSION_WARNING = {
  icon: BellOff,
  title: 'Reminders will not sound',
  message: 'Notifications are off for Leadlark.',
};
const SCHEDULING_WARNING = {
  title: 'Some reminders are not set',
  message: 'Leadlark will keep trying.',
};
const PUSH_WARNING = {
  title: 'Assignment alerts are not arriving',
  message: 'Your reminders still work.',
};

function selectMostSevereWarning(state) {
  if (selectIsPermissionMissing(state)) {
    return PERMISSION_WARNING;
  }
  if (selectHasSchedulingFailed(state)) {
    return SCHEDULING_WARNING;
  }
  // The offline banner already explains a failure without a connection.
  return selectPushStatus(state) === 'failed' && !selectIsOffline(state) ? PUSH_WARNING : null;
}

/** Renders nothing while reminders and alerts can arrive on time. */
export function ReminderBanner() {
  const navigation = useNavigation();
  const dispatchWithToast = useDispatchWithToast();
  const warning = useSelector(selectMostSevereWarning);
  const { canScheduleExactAlarms } = useSelector(selectPermissions);

  if (!warning && canScheduleExactAlarms) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {warning && (
        <Banner
          tone="amber"
          action={{ label: 'Fix', onPress: () => navigation.navigate(ROUTES.reminderCheck) }}
          {...warning}
        />
      )}
      {!canScheduleExactAlarms && (
        <Banner
          tone="amber"
          icon={AlarmClockOff}
          title="Reminders may be late"
          message="Let Leadlark set exact alarms."
          action={{ label: 'Allow', onPress: () => dispatchWithToast(openAlarmSettings()) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});

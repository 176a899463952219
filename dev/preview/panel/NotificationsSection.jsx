import { format } from 'date-fns/format';
import { Button } from '../Button.jsx';
import { DisplayedNotification } from '../DisplayedNotification.jsx';
import { useDeviceValues } from '../useDeviceValues.js';
import { Checkbox } from './Checkbox.jsx';
import { HistoryList } from './HistoryList.jsx';
import { Section } from './Section.jsx';

function ScheduledNotification({ notification, controls }) {
  const { id, title, triggerAt, isArmed } = notification;

  return (
    <li>
      <div className="row">
        <div>
          <p className="title">{title}</p>
          <p className="detail">
            {isArmed ? format(triggerAt, 'EEE d MMM, HH:mm') : 'Alarm removed by the system'}
          </p>
        </div>
        <Button label="Deliver now" onClick={() => controls.deliverNotification(id)} />
      </div>
    </li>
  );
}

export function NotificationsSection({ device }) {
  const { controls } = device;
  const values = useDeviceValues(device);

  return (
    <Section title="Notifications">
      <HistoryList
        items={values.displayedNotifications}
        emptyText="No notification is displayed."
        renderItem={notification => (
          <DisplayedNotification notification={notification} controls={controls} />
        )}
      />
      <details>
        <summary>Scheduled ({values.scheduledNotifications.length})</summary>
        <ul>
          {values.scheduledNotifications.map(notification => (
            <ScheduledNotification
              key={notification.id}
              notification={notification}
              controls={controls}
            />
          ))}
        </ul>
      </details>
      <label className="row">
        Permission
        <select
          className="input"
          value={values.notificationPermission}
          onChange={event => controls.setNotificationPermission(event.target.value)}
        >
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
          <option value="notDetermined">Not asked yet</option>
        </select>
      </label>
      <Checkbox
        label="Exact alarms allowed"
        isChecked={values.canScheduleExactAlarms}
        onChange={controls.setExactAlarmsAllowed}
      />
      <Checkbox
        label="Battery optimization"
        isChecked={values.isBatteryOptimized}
        onChange={controls.setBatteryOptimized}
      />
    </Section>
  );
}

import { createInboxPushGateway } from '../../../mobile/src/notifications/inboxPushGateway.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { createDeviceState } from '../../fakes/deviceState.js';
import { DateTimeDialog } from './DateTimeDialog.jsx';
import { createIndexedDbBackend } from './indexedDbBackend.js';
import { pickFile } from './pickFile.js';

const ALARM_POLL_INTERVAL_MS = 1000;

function createPersistentDeviceState(storageKey) {
  const storedValues = JSON.parse(localStorage.getItem(storageKey) ?? '{}');
  // A page load restarts the app in the foreground, unless the app was closed.
  const appStatus = storedValues.appStatus === 'terminated' ? 'terminated' : 'active';
  const deviceState = createDeviceState({ ...storedValues, appStatus });

  deviceState.subscribe(values => {
    // A few exported spreadsheets would exceed localStorage's quota.
    localStorage.setItem(storageKey, JSON.stringify({ ...values, sharedFiles: [] }));
  });
  return deviceState;
}

/** Creates a fake phone whose state outlives a page load, and whose pickers are browser inputs. */
export function createBrowserDevice(deviceName, { hasFakePushGateway }) {
  const storageKey = `leadlark-device-${deviceName}`;
  const deviceState = createPersistentDeviceState(storageKey);
  const storageBackend = createIndexedDbBackend(storageKey);
  const { services, controls } = createFakeServices({ deviceState, storageBackend });

  setInterval(controls.deliverDueNotifications, ALARM_POLL_INTERVAL_MS);

  return {
    deviceState,
    controls,
    services: {
      ...services,
      createPushGateway: hasFakePushGateway ? services.createPushGateway : createInboxPushGateway,
      dateTimePicker: { Dialog: DateTimeDialog },
      documentPicker: { pickFile },
    },
  };
}

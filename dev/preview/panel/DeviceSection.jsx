import { Button } from '../Button.jsx';
import { getDeviceName } from '../environment.js';
import { useDeviceValues } from '../useDeviceValues.js';
import { Checkbox } from './Checkbox.jsx';
import { Section } from './Section.jsx';

export function DeviceSection({ device }) {
  const { controls } = device;
  const values = useDeviceValues(device);
  const isActive = values.appStatus === 'active';
  const nextDeviceNumber = (Number(getDeviceName()) || 1) + 1;

  return (
    <Section title="Device">
      <div className="actions">
        <Button label="Android back" disabled={!isActive} onClick={controls.pressBack} />
        {isActive ? (
          <Button label="Leave app" onClick={controls.leaveApp} />
        ) : (
          <Button label="Return to app" isPrimary onClick={controls.returnToApp} />
        )}
        <Button label="Restart app" onClick={controls.restartApp} />
        <Button label="Close app" onClick={controls.closeApp} />
        <Button label="Run background fetch" onClick={controls.runBackgroundFetch} />
      </div>
      <Checkbox
        label="Airplane mode"
        isChecked={values.isAirplaneMode}
        onChange={controls.setAirplaneMode}
      />
      <Checkbox
        label="Storage full"
        isChecked={values.isStorageFull}
        onChange={controls.setStorageFull}
      />
      <Checkbox
        label="Storage unreadable"
        isChecked={values.isStorageUnreadable}
        onChange={controls.setStorageUnreadable}
      />
      <a href={`/?device=${nextDeviceNumber}`} target="_blank" rel="noreferrer">
        Open device {nextDeviceNumber} in a new tab
      </a>
    </Section>
  );
}

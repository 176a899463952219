import { Button } from '../Button.jsx';
import { OpenedUrl } from '../OpenedUrl.jsx';
import { useDeviceValues } from '../useDeviceValues.js';
import { NotificationBanner } from './NotificationBanner.jsx';

/** What the operating system draws over the app. */
export function SystemOverlay({ device, hasBanners }) {
  const { appStatus, foregroundUrl, displayedNotifications } = useDeviceValues(device);
  const latestNotification = displayedNotifications.at(-1);

  return (
    <>
      {appStatus !== 'active' && (
        <div className="system-screen">
          {foregroundUrl ? <OpenedUrl url={foregroundUrl} /> : <p className="title">Home screen</p>}
          <Button
            label={appStatus === 'terminated' ? 'Open Leadlark' : 'Return to Leadlark'}
            isPrimary
            onClick={device.controls.returnToApp}
          />
        </div>
      )}
      {hasBanners && latestNotification && (
        <NotificationBanner
          key={latestNotification.id}
          notification={latestNotification}
          controls={device.controls}
        />
      )}
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </>
  );
}

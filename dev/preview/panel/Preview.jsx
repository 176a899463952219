import { useEffect, useState } from 'react';
import { getDeviceName } from '../environment.js';
import { DeviceSection } from './DeviceSection.jsx';
import { LinksSection } from './LinksSection.jsx';
import { MailSection } from './MailSection.jsx';
import { NotificationsSection } from './NotificationsSection.jsx';
import { SharingSection } from './SharingSection.jsx';
import { TestLoginsSection } from './TestLoginsSection.jsx';

/** The app runs in a frame, so that its window has the dimensions of a phone. */
export function Preview({ appUrl }) {
  const [device, setDevice] = useState(null);

  useEffect(() => {
    const handleDeviceReady = event => setDevice(event.detail);
    window.addEventListener('deviceready', handleDeviceReady);
    return () => window.removeEventListener('deviceready', handleDeviceReady);
  }, []);

  return (
    <main className="preview">
      <iframe className="phone" title="Leadlark" src={appUrl} />
      <aside className="panel">
        <h1>Leadlark preview · Device {getDeviceName()}</h1>
        {device && (
          <div className="panel-sections">
            <TestLoginsSection />
            <DeviceSection device={device} />
            <MailSection />
            <NotificationsSection device={device} />
            <LinksSection device={device} />
            <SharingSection device={device} />
          </div>
        )}
      </aside>
    </main>
  );
}

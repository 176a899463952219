import { useEffect, useState } from 'react';
import { DisplayedNotification } from '../DisplayedNotification.jsx';

const BANNER_DURATION_MS = 8000;

export function NotificationBanner({ notification, controls }) {
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(false), BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) {
    return null;
  }
  return (
    <div className="notification-banner" role="status">
      <DisplayedNotification notification={notification} controls={controls} />
    </div>
  );
}

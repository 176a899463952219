import { Button } from './Button.jsx';

export function DisplayedNotification({ notification, controls }) {
  const { id, title, body, hasFollowUpActions } = notification;

  return (
    <>
      <p className="title">{title}</p>
      <p className="detail">{body}</p>
      <div className="actions">
        <Button label="Open" isPrimary onClick={() => controls.tapNotification(id)} />
        {hasFollowUpActions && (
          <>
            <Button label="Done" onClick={() => controls.pressNotificationAction(id, 'done')} />
            <Button label="Snooze" onClick={() => controls.pressNotificationAction(id, 'snooze')} />
          </>
        )}
        <Button label="Dismiss" onClick={() => controls.dismissNotification(id)} />
      </div>
    </>
  );
}

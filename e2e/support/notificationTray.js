import { expect } from '@playwright/test';

async function waitForTitle(listNotifications, title) {
  await expect.poll(listNotifications).toContainEqual(expect.objectContaining({ title }));
  return (await listNotifications()).find(notification => notification.title === title);
}

export function waitForScheduledNotification(device, title) {
  return waitForTitle(device.getScheduledNotifications, title);
}

export function waitForDisplayedNotification(device, title) {
  return waitForTitle(device.getDisplayedNotifications, title);
}

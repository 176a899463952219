import { ApiError } from '../apiError.js';
import { listUndeliveredMessages, markMessagesDelivered } from '../repositories/inboxRepository.js';
import {
  deletePushToken,
  listPushTokens,
  upsertPushToken,
} from '../repositories/pushTokenRepository.js';
import { changeNotificationSettings } from './notificationSettingsService.js';

export const MAX_INBOX_PAGE_SIZE = 100;

/** Passes push, which is { userId, message, leadIds, expiresAt }, to the PushSender. */
export async function sendPush({ pushSender, realtime }, { client, afterCommit }, push) {
  const tokens = await listPushTokens(client, push.userId);
  await pushSender.send({ ...push, tokens }, { client, afterCommit, realtime });
}

export async function registerPushToken(dependencies, { userId, sessionId, token }) {
  // Storing the settings, even the defaults, schedules the user's daily summary.
  await changeNotificationSettings(dependencies, userId, {});
  await upsertPushToken(dependencies.pool, { token, sessionId });
}

export async function unregisterPushToken({ pool }, { userId, token }) {
  await deletePushToken(pool, { userId, token });
}

async function assertTokenRegistered(pool, { userId, token }) {
  const tokens = await listPushTokens(pool, userId);
  if (!tokens.includes(token)) {
    throw new ApiError(404, 'push_token_not_found', 'token is not registered for this user');
  }
}

export async function readInbox({ pool }, { userId, token }) {
  await assertTokenRegistered(pool, { userId, token });
  return listUndeliveredMessages(pool, { userId, token, limit: MAX_INBOX_PAGE_SIZE });
}

export async function acknowledgeMessages({ pool }, { userId, token, messageIds }) {
  await assertTokenRegistered(pool, { userId, token });
  await markMessagesDelivered(pool, { userId, token, messageIds });
}

import { insertInboxMessage } from '../repositories/inboxRepository.js';
import { scheduleAlertEmail } from '../services/alertEmailService.js';

/**
 * The production PushSender. It stores the message in the user's inbox, which each installation
 * reads, and schedules the email that replaces an alert that no installation has received.
 *
 * A PushSender has one method, send(push, context), called inside the causing transaction:
 * - push is { userId, tokens, message, leadIds, expiresAt };
 * - context is { client, afterCommit, realtime }. Network I/O belongs in afterCommit or in a job.
 */
export function createInboxPushSender() {
  return {
    async send(push, { client, afterCommit, realtime }) {
      const { userId, message } = push;
      await insertInboxMessage(client, push);
      if (message.kind !== 'daily_summary') {
        await scheduleAlertEmail(client, message.id);
      }
      afterCommit(() => realtime.emitToUser(userId, 'push:available'));
    },
  };
}

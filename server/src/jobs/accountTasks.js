import { deleteExpiredResetTokens } from '../repositories/passwordResetRepository.js';
import { deleteExpiredSessions } from '../repositories/sessionRepository.js';
import { SEND_RESET_EMAIL_TASK, sendPasswordResetEmail } from '../services/passwordResetService.js';

export const DELETE_EXPIRED_TOKENS_TASK = 'delete_expired_tokens';

export const ACCOUNT_CRON_ITEMS = [{ task: DELETE_EXPIRED_TOKENS_TASK, match: '40 21 * * *' }];

async function deleteExpiredTokens({ pool }) {
  await deleteExpiredResetTokens(pool);
  await deleteExpiredSessions(pool);
}

export function createAccountTasks(dependencies) {
  return {
    [SEND_RESET_EMAIL_TASK]: payload => sendPasswordResetEmail(dependencies, payload),
    [DELETE_EXPIRED_TOKENS_TASK]: () => deleteExpiredTokens(dependencies),
  };
}

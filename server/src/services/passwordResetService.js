import bcrypt from 'bcrypt';
import { withTransaction } from '../database/withTransaction.js';
import { enqueueJob } from '../repositories/jobRepository.js';
import { findResetToken, insertResetToken } from '../repositories/passwordResetRepository.js';
import { findCredentialsByEmail, lockUser } from '../repositories/userRepository.js';
import { replacePassword } from './passwordService.js';
import { generateToken, hashToken } from './randomTokens.js';
import { consumeAttempt } from './rateLimits.js';

export const SEND_RESET_EMAIL_TASK = 'send_password_reset_email';

const RESET_TOKEN_TTL_MINUTES = 60;

/** The job looks the account up, so the request does the same work for any email. */
export async function requestPasswordReset({ pool, rateLimiters }, { email, clientAddress }) {
  await consumeAttempt(rateLimiters.resetByEmail, email);
  await consumeAttempt(rateLimiters.resetByAddress, clientAddress);
  await enqueueJob(pool, SEND_RESET_EMAIL_TASK, { email });
}

/** Runs as a job. Each attempt creates its own token, so that no job payload contains one. */
export async function sendPasswordResetEmail({ config, pool, mailer }, { email }) {
  const credentials = await findCredentialsByEmail(pool, email);
  if (!credentials) {
    return;
  }
  const token = generateToken();
  await insertResetToken(pool, {
    userId: credentials.user.id,
    tokenHash: hashToken(token),
    ttlMinutes: RESET_TOKEN_TTL_MINUTES,
  });
  await mailer.sendMail({
    to: email,
    subject: 'Reset your Leadlark password',
    text: [
      'Open this link to choose a new password for Leadlark:',
      `${config.publicUrl}/reset-password?token=${token}`,
      'The link works once and expires in 1 hour.',
      'If you did not ask for it, ignore this email. Your password stays the same.',
    ].join('\n\n'),
  });
}

/** Returns { userId, email }, or null when the token is unknown, used or expired. */
export function findResetAccount({ pool }, token) {
  return findResetToken(pool, hashToken(token));
}

/** Returns false when the token is no longer valid for userId. */
export async function resetPassword({ config, pool }, { userId, token, password }) {
  const passwordHash = await bcrypt.hash(password, config.bcryptCost);

  return withTransaction(pool, async client => {
    // Of two requests with one token, the second waits here and then finds the token deleted.
    await lockUser(client, userId);
    const resetToken = await findResetToken(client, hashToken(token));
    if (resetToken?.userId !== userId) {
      return false;
    }
    await replacePassword(client, { userId, passwordHash });
    return true;
  });
}

import bcrypt from 'bcrypt';
import { ApiError } from '../apiError.js';
import { withTransaction } from '../database/withTransaction.js';
import { deleteUserResetTokens } from '../repositories/passwordResetRepository.js';
import { deleteUserSessions } from '../repositories/sessionRepository.js';
import { findCredentialsByEmail, updatePasswordHash } from '../repositories/userRepository.js';
import { limitFailedAttempts } from './rateLimits.js';

/** Checks a signed-in user's password. Fails with 403, since a 401 makes the app refresh. */
export function confirmPassword({ pool, rateLimiters }, user, password) {
  const limits = [{ limiter: rateLimiters.passwordByUser, key: user.id }];

  return limitFailedAttempts({ limits, failureCode: 'incorrect_password' }, async () => {
    const credentials = await findCredentialsByEmail(pool, user.email);
    if (!credentials || !(await bcrypt.compare(password, credentials.passwordHash))) {
      throw new ApiError(403, 'incorrect_password', 'The password is incorrect');
    }
  });
}

/** Stores the hash, and revokes the user's reset links and all sessions but exceptSessionId. */
export async function replacePassword(client, { userId, passwordHash, exceptSessionId }) {
  await updatePasswordHash(client, { userId, passwordHash });
  await deleteUserResetTokens(client, userId);
  await deleteUserSessions(client, { userId, exceptSessionId });
}

export async function changePassword(
  dependencies,
  { user, sessionId, currentPassword, newPassword },
) {
  await confirmPassword(dependencies, user, currentPassword);
  const passwordHash = await bcrypt.hash(newPassword, dependencies.config.bcryptCost);
  await withTransaction(dependencies.pool, client =>
    replacePassword(client, { userId: user.id, passwordHash, exceptSessionId: sessionId }),
  );
}

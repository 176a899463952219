import { ApiError } from '../apiError.js';
import { updateMembership } from '../repositories/membershipRepository.js';
import { lockUser } from '../repositories/userRepository.js';
import { getActiveMembership } from './membershipAccess.js';
import { runOrganizationWrite } from './organizationWrite.js';

/**
 * Calls callback(write, actor) in the organization's write transaction. `actor` is the membership
 * as read under the lock: it can change while the request waits for it.
 */
export function runMemberWrite(dependencies, { orgId, userId }, callback) {
  return runOrganizationWrite(dependencies, orgId, async write =>
    callback(write, await getActiveMembership(write.client, { orgId, userId })),
  );
}

/** Returns the user, who cannot be renamed or deleted until the write ends. */
export async function lockExistingUser(write, userId) {
  const user = await lockUser(write.client, userId);
  if (!user) {
    throw new ApiError(401, 'invalid_token', `User ${userId} has been deleted`);
  }
  return user;
}

export function saveMembership(write, membership) {
  return updateMembership(write.client, membership, write.allocateSyncedAt());
}

/** Keeps the row with its display name, because leads and activities refer to the user. */
export async function removeMember({ realtime }, write, membership) {
  await saveMembership(write, { ...membership, active: false, departed: true, email: null });
  write.afterCommit(() => realtime.disconnectMember(membership));
}

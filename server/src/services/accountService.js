import { ApiError } from '../apiError.js';
import { withTransaction } from '../database/withTransaction.js';
import {
  findMembershipByUserId,
  listUserMemberships,
} from '../repositories/membershipRepository.js';
import { listOwnedTeamOrganizations } from '../repositories/organizationRepository.js';
import { deleteUser, lockUser, updateDisplayName } from '../repositories/userRepository.js';
import { lockExistingUser, removeMember, saveMembership } from './membershipWrites.js';
import { removeOrganization } from './organizationService.js';
import { runOrganizationWrite } from './organizationWrite.js';

/** Calls callback(write, membership) in one transaction per organization of the user. */
async function writeEachMembership(dependencies, userId, callback) {
  for (const { orgId } of await listUserMemberships(dependencies.pool, userId)) {
    try {
      await runOrganizationWrite(dependencies, orgId, async write => {
        await callback(write, await findMembershipByUserId(write.client, { orgId, userId }));
      });
    } catch (error) {
      const isOrganizationDeleted = error.code === 'membership_not_found';
      if (!isOrganizationDeleted) {
        throw error;
      }
    }
  }
}

export async function changeDisplayName(dependencies, user, displayName) {
  await updateDisplayName(dependencies.pool, { userId: user.id, displayName });
  await writeEachMembership(dependencies, user.id, async (write, membership) => {
    // Copies the stored name, so that two concurrent changes end with the same name everywhere.
    const storedUser = await lockExistingUser(write, user.id);
    await saveMembership(write, { ...membership, displayName: storedUser.displayName });
  });
  return { ...user, displayName };
}

async function assertOwnsNoTeam(database, userId) {
  const organizations = await listOwnedTeamOrganizations(database, userId);
  if (organizations.length > 0) {
    const message = 'The user owns an organization that has other active members';
    throw new ApiError(409, 'ownership_transfer_required', message, { organizations });
  }
}

function deleteUserWithoutMemberships(pool, userId) {
  return withTransaction(pool, async client => {
    await lockUser(client, userId);
    const memberships = await listUserMemberships(client, userId);
    if (memberships.length > 0) {
      return false;
    }
    await deleteUser(client, userId);
    return true;
  });
}

/**
 * Deletes the user's one-person organizations, leaves the others, and deletes the user last, so
 * that an interrupted deletion can be repeated.
 */
export async function deleteAccount(dependencies, userId) {
  await assertOwnsNoTeam(dependencies.pool, userId);

  await writeEachMembership(dependencies, userId, async (write, membership) => {
    if (membership.role === 'owner') {
      await assertOwnsNoTeam(write.client, userId);
      await removeOrganization(dependencies, write);
    } else {
      await removeMember(dependencies, write, membership);
    }
  });

  const isDeleted = await deleteUserWithoutMemberships(dependencies.pool, userId);
  if (!isDeleted) {
    // Another device created or joined an organization in the meantime.
    await deleteAccount(dependencies, userId);
  }
}

import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@leadlark/domain/limits';
import { addHours } from 'date-fns/addHours';
import { ApiError } from '../apiError.js';
import { findMembershipByUserId, upsertMembership } from '../repositories/membershipRepository.js';
import {
  findOrganizationByInviteCode,
  isInviteCodeTaken,
  updateInviteCode,
} from '../repositories/organizationRepository.js';
import { assertManager } from './membershipAccess.js';
import { lockExistingUser, runMemberWrite } from './membershipWrites.js';
import { hideInviteCode } from './organizationService.js';
import { runOrganizationWrite } from './organizationWrite.js';
import { limitFailedAttempts } from './rateLimits.js';

// Omits the look-alike characters 0 and O, and 1, I and L.
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_CODE_TTL_HOURS = 7 * 24;

async function generateUnusedInviteCode(client) {
  const inviteCode = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  const isTaken = await isInviteCodeTaken(client, inviteCode);
  return isTaken ? generateUnusedInviteCode(client) : inviteCode;
}

function saveInvite(write, invite) {
  return updateInviteCode(write.client, {
    ...invite,
    orgId: write.orgId,
    syncedAt: write.allocateSyncedAt(),
  });
}

export function createInviteCode(dependencies, requestMembership) {
  return runMemberWrite(dependencies, requestMembership, async (write, actor) => {
    assertManager(actor);
    const invite = {
      inviteCode: await generateUnusedInviteCode(write.client),
      inviteExpiresAt: addHours(write.now, INVITE_CODE_TTL_HOURS),
    };
    await saveInvite(write, invite);
    return invite;
  });
}

export function revokeInviteCode(write) {
  return saveInvite(write, { inviteCode: null, inviteExpiresAt: null });
}

function createInvalidCodeError() {
  return new ApiError(404, 'invalid_invite_code', 'inviteCode is unknown or expired');
}

function assertCanJoin(previousMembership) {
  if (!previousMembership || previousMembership.departed) {
    return;
  }
  throw previousMembership.active
    ? new ApiError(409, 'already_member', 'The user is already a member of this organization')
    : new ApiError(403, 'rejoin_not_allowed', 'A deactivated member cannot join with a code');
}

async function addInvitedMember(write, { userId, inviteCode }) {
  // The code can be revoked while the request waits for the lock.
  const organization = await findOrganizationByInviteCode(write.client, inviteCode);
  if (organization?.id !== write.orgId) {
    throw createInvalidCodeError();
  }
  assertCanJoin(await findMembershipByUserId(write.client, { orgId: write.orgId, userId }));

  const membership = await upsertMembership(write.client, {
    orgId: write.orgId,
    user: await lockExistingUser(write, userId),
    role: 'agent',
    syncedAt: write.allocateSyncedAt(),
  });
  return { organization: hideInviteCode(organization), membership };
}

export function joinOrganization(dependencies, { userId, inviteCode, clientAddress }) {
  const { pool, rateLimiters } = dependencies;
  const limits = [
    { limiter: rateLimiters.joinByUser, key: userId },
    { limiter: rateLimiters.joinByAddress, key: clientAddress },
  ];

  return limitFailedAttempts({ limits, failureCode: 'invalid_invite_code' }, async () => {
    const organization = await findOrganizationByInviteCode(pool, inviteCode);
    if (!organization) {
      throw createInvalidCodeError();
    }
    return runOrganizationWrite(dependencies, organization.id, write =>
      addInvitedMember(write, { userId, inviteCode }),
    );
  });
}

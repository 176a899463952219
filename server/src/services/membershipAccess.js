import { canManageOrganization } from '@leadlark/domain/permissions';
import { UUID_PATTERN } from '@leadlark/domain/schemas/fields';
import { ApiError } from '../apiError.js';
import { findMembershipByUserId } from '../repositories/membershipRepository.js';

/** Returns the user's membership, or throws an ApiError. `database` is a pool or a client. */
export async function getActiveMembership(database, { orgId, userId }) {
  if (typeof orgId !== 'string' || !UUID_PATTERN.test(orgId)) {
    throw new ApiError(400, 'invalid_org_id', 'X-Org-Id must be a UUID');
  }
  const membership = await findMembershipByUserId(database, { orgId, userId });
  if (!membership || membership.departed) {
    throw new ApiError(403, 'membership_not_found', `No membership in organization ${orgId}`);
  }
  if (!membership.active) {
    throw new ApiError(403, 'membership_deactivated', `Membership ${membership.id} is deactivated`);
  }
  return membership;
}

export function assertManager(actor) {
  if (!canManageOrganization(actor)) {
    throw new ApiError(403, 'forbidden', `role must be owner or manager, received ${actor.role}`);
  }
}

export function assertOwner(actor) {
  if (actor.role !== 'owner') {
    throw new ApiError(403, 'forbidden', `role must be owner, received ${actor.role}`);
  }
}

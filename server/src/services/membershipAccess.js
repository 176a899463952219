import { validate as isUuid } from 'uuid';
import { ApiError } from '../apiError.js';
import { findMembershipByUserId } from '../repositories/membershipRepository.js';

/** Returns the user's membership, or throws an ApiError. `database` is a pool or a client. */
export async function getActiveMembership(database, { orgId, userId }) {
  if (!isUuid(orgId)) {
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

export function assertRole(membership, allowedRoles) {
  if (!allowedRoles.includes(membership.role)) {
    const message = `role must be ${allowedRoles.join(' or ')}, received ${membership.role}`;
    throw new ApiError(403, 'forbidden', message);
  }
}

import { getActiveMembership } from '../services/membershipAccess.js';

/** Sets request.membership from the X-Org-Id header. Runs after authenticate. */
export function requireMembership({ pool }) {
  return async (request, response, next) => {
    request.membership = await getActiveMembership(pool, {
      orgId: request.get('X-Org-Id'),
      userId: request.user.id,
    });
    next();
  };
}

import { ApiError } from '../apiError.js';

export function isActiveUser(memberships, userId) {
  return memberships.some(membership => membership.userId === userId && membership.active);
}

export function assertActiveAssignees(memberships, assigneeIds) {
  const inactiveId = assigneeIds.find(userId => !isActiveUser(memberships, userId));
  if (inactiveId) {
    throw new ApiError(
      422,
      'assignee_inactive',
      `assigneeIds contains ${inactiveId}, who is not an active member`,
    );
  }
}

/** Returns the round-robin's assignee at position, skipping inactive members, or null. */
export function chooseAssignee(memberships, assigneeIds, position) {
  const activeIds = assigneeIds.filter(userId => isActiveUser(memberships, userId));
  return activeIds.length === 0 ? null : activeIds[position % activeIds.length];
}

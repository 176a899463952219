import { OutboxItemError } from '../OutboxItemError.js';

function createReferenceError(field, id) {
  return new OutboxItemError('invalid_reference', `${field} ${id} is not in the organization`);
}

export function findMembership(workingSet, userId) {
  return workingSet.listRecords('membership').find(membership => membership.userId === userId);
}

/** Replaces the id of a duplicate tag with the id of the tag that it was merged into. */
export function resolveTagIds(workingSet, tagIds) {
  return [...new Set(tagIds.map(id => workingSet.getRecord('tag', id)?.mergedIntoId ?? id))];
}

/** Deleted tags and categories stay valid, because an offline device may still offer them. */
export function assertLeadReferences(workingSet, { categoryId, tagIds = [], assigneeId }) {
  if (categoryId && !workingSet.getRecord('category', categoryId)) {
    throw createReferenceError('categoryId', categoryId);
  }
  const unknownTagId = tagIds.find(id => !workingSet.getRecord('tag', id));
  if (unknownTagId) {
    throw createReferenceError('tagIds', unknownTagId);
  }
  if (assigneeId && !findMembership(workingSet, assigneeId)) {
    throw createReferenceError('assigneeId', assigneeId);
  }
}

export function isActiveMember(workingSet, userId) {
  const membership = findMembership(workingSet, userId);
  return membership !== undefined && membership.active && !membership.departed;
}

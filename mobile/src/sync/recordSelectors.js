// Every selector here takes an optional orgId, which defaults to the active organization.
import { RECORD_ENTITIES } from '@leadlark/domain/constants';
import { createSelector } from '@reduxjs/toolkit';
import { sortEntries } from './outboxEntries.js';
import { applyPendingChanges, computePendingChanges } from './overlay.js';

const EMPTY_CONTENTS = {
  records: Object.fromEntries(RECORD_ENTITIES.map(entity => [entity, new Map()])),
  hasCompletedFullPull: false,
  outbox: new Map(),
  localValues: new Map(),
  recoveredRecords: new Map(),
};

/** Mounted screens evaluate their selectors once more while the session ends. */
const SIGNED_OUT_MEMBER = { userId: null, role: 'agent', displayName: '' };

export function selectOrgId(state, orgId) {
  return orgId ?? state.session.activeOrgId;
}

export function selectReplicaContents(state, orgId) {
  return state.replicas[selectOrgId(state, orgId)]?.contents ?? EMPTY_CONTENTS;
}

/** The entry from GET /organizations, which is available before the first pull. */
export function selectListedOrganization(state, orgId) {
  return state.session.organizations.find(({ id }) => id === selectOrgId(state, orgId));
}

/** Adds the user's own membership until it has been pulled, so that they can work at once. */
const selectServerRecords = createSelector(
  [
    (state, orgId) => selectReplicaContents(state, orgId).records,
    state => state.session.user,
    (state, orgId) => selectListedOrganization(state, orgId)?.role,
  ],
  (records, user, role) => {
    if (!role || Array.from(records.membership.values()).some(({ userId }) => userId === user.id)) {
      return records;
    }
    const { id, displayName, email } = user;
    const membership = { id, userId: id, role, displayName, email, active: true, departed: false };
    return { ...records, membership: new Map(records.membership).set(id, membership) };
  },
);

/** The user's membership, which is also the actor of domain/permissions. */
export const selectCurrentMember = createSelector(
  [(state, orgId) => selectServerRecords(state, orgId).membership, state => state.session.user?.id],
  (memberships, userId) =>
    Array.from(memberships.values()).find(membership => membership.userId === userId) ??
    SIGNED_OUT_MEMBER,
);

export const selectOutboxEntries = createSelector(
  [(state, orgId) => selectReplicaContents(state, orgId).outbox],
  sortEntries,
);

export const selectPendingChanges = createSelector(
  [selectServerRecords, selectOutboxEntries, selectOrgId, selectCurrentMember],
  (serverRecords, entries, orgId, actor) =>
    computePendingChanges(serverRecords, entries, { orgId, actor }),
);

/** What screens show: for each entity, a Map by id with pending items applied. Includes deleted rows. */
export const selectRecords = createSelector(
  [selectServerRecords, selectPendingChanges],
  applyPendingChanges,
);

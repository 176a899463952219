import { SYNCED_ENTITIES } from '@leadlark/domain/constants';
import { canManageOrganization } from '@leadlark/domain/permissions';
import { withTransaction } from '../database/withTransaction.js';
import {
  getSyncState,
  listEntryRecords,
  listVisibleEntries,
  requireIndexOrder,
} from '../repositories/pullRepository.js';
import { getActiveMembership } from './membershipAccess.js';
import { hideInviteCode } from './organizationService.js';

const MAX_PAGE_TEXT_BYTES = 1_000_000;

function getResetReason({ hasUnloggedTime, hasRoleChanged }) {
  if (hasUnloggedTime) {
    return 'database_restored';
  }
  return hasRoleChanged ? 'role_changed' : null;
}

function takePageEntries(entries, limit) {
  const pageEntries = [];
  let textByteCount = 0;
  for (const entry of entries) {
    if (pageEntries.length === limit || textByteCount >= MAX_PAGE_TEXT_BYTES) {
      break;
    }
    pageEntries.push(entry);
    textByteCount += entry.textByteCount;
  }
  return pageEntries;
}

async function readChanges(client, actor, pageEntries) {
  const changes = {};
  for (const entity of SYNCED_ENTITIES) {
    const entries = pageEntries.filter(entry => entry.entity === entity);
    changes[entity] = await listEntryRecords(client, { orgId: actor.orgId, entity, entries });
  }
  if (!canManageOrganization(actor)) {
    changes.organization = changes.organization.map(hideInviteCode);
  }
  return changes;
}

async function readPage(client, { orgId, userId }, query) {
  const { since, snapshotAt, acknowledgedAt = [], limit } = query;
  await requireIndexOrder(client);
  // The role must come from the same snapshot as the clock, or a role change could cause no reset.
  const actor = await getActiveMembership(client, { orgId, userId });
  const observedTimes = snapshotAt === null ? acknowledgedAt : [snapshotAt, ...acknowledgedAt];
  const syncState = await getSyncState(client, { orgId, userId, snapshotAt, observedTimes });
  const resetReason = getResetReason(syncState);

  const entries = await listVisibleEntries(client, {
    orgId,
    userId,
    seesAllLeads: canManageOrganization(actor),
    since: resetReason ? null : since,
    limit: limit + 1,
  });
  const pageEntries = takePageEntries(entries, limit);
  const hasMore = pageEntries.length < entries.length;

  // A device without a cursor has no lead to remove.
  const hasCursor = since !== null && resetReason === null;
  const removals = hasCursor ? pageEntries.filter(entry => entry.entity === 'leadRemoval') : [];

  return {
    changes: await readChanges(client, actor, pageEntries),
    removedLeadIds: removals.map(entry => entry.id),
    cursor: hasMore ? pageEntries.at(-1).cursor : syncState.clock,
    snapshotAt: syncState.clock,
    hasMore,
    resetReason,
  };
}

/** Returns one page of the member's changes. query is { since, snapshotAt, acknowledgedAt, limit }. */
export function pullChanges({ pool }, membership, query) {
  return withTransaction(pool, client => readPage(client, membership, query), {
    isolationLevel: 'REPEATABLE READ',
  });
}

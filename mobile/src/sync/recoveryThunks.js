import { createEntries, resetEntry } from './outboxEntries.js';
import { updateOutbox } from './outboxThunks.js';
import { selectCurrentMember, selectOrgId, selectReplicaContents } from './recordSelectors.js';
import { buildRecoveryItems } from './recoveryItems.js';
import { publishReplica } from './replicasSlice.js';
import { selectRecoveredRecords } from './syncSelectors.js';

export function discardRecoveredRecords(orgId) {
  return async (dispatch, getState, { replicas }) => {
    const replica = replicas.get(selectOrgId(getState(), orgId));
    const removedIds = selectRecoveredRecords(getState(), orgId).map(({ id }) => id);
    await replica.recoveredRecords.commit({ removedIds });
    dispatch(publishReplica(replica));
  };
}

/** The uploads go to the front of the outbox, because its entries may be waiting for those records. */
export function uploadRecoveredRecords(orgId) {
  return async (dispatch, getState) => {
    const state = getState();
    const resolvedOrgId = selectOrgId(state, orgId);
    const items = buildRecoveryItems(selectRecoveredRecords(state, orgId), {
      records: selectReplicaContents(state, orgId).records,
      actor: selectCurrentMember(state, orgId),
    });
    const prependItems = entries => {
      const firstSequence = (entries[0]?.sequence ?? 0) - items.length;
      return { rows: createEntries(items, firstSequence).concat(entries.map(resetEntry)) };
    };
    await dispatch(updateOutbox(prependItems, resolvedOrgId));
    await dispatch(discardRecoveredRecords(resolvedOrgId));
  };
}

import { HISTORY_ENTITIES } from '@leadlark/domain/constants';
import { areFieldValuesEqual } from '@leadlark/domain/sync/fieldConflicts';
import { validateValues } from '@leadlark/domain/sync/validateOutboxItem';
import { createWorkingSet } from '@leadlark/domain/sync/workingSet';
import { v4 as createUuid } from 'uuid';
import { selectOrganization } from '../features/organizations/organizationSelectors.js';
import { createEntries, listWithDependents, resetEntry, sortEntries } from './outboxEntries.js';
import { applyPendingItem } from './overlay.js';
import { selectCurrentMember, selectOrgId, selectRecords } from './recordSelectors.js';
import { publishReplica } from './replicasSlice.js';

/** Returns item with only the fields that differ from original, or null if there are none. */
function reduceToChangedFields(item, original) {
  const { id, updatedAt, ...values } = item.payload;
  const payload = { id, updatedAt };
  const previousValues = {};
  for (const [field, value] of Object.entries(values)) {
    if (!areFieldValuesEqual(original[field], value)) {
      payload[field] = value;
      previousValues[field] = original[field];
    }
  }
  return Object.keys(previousValues).length === 0 ? null : { ...item, payload, previousValues };
}

/** A lead can be reassigned or merged during a call or a chat. The server still accepts that history. */
function isLateItem(workingSet, { entity, payload }) {
  const lead = workingSet.getRecord('lead', payload.leadId);
  return HISTORY_ENTITIES.includes(entity) && (!lead || lead.mergedIntoId !== null);
}

/** Validates changes and checks them against the domain rules, in order. */
function buildItems(state, orgId, changes) {
  const organization = selectOrganization(state, orgId);
  const actor = selectCurrentMember(state, orgId);
  const workingSet = createWorkingSet(selectRecords(state, orgId));
  const updatedAt = new Date().toISOString();
  const items = [];
  for (const { entity, op = 'upsert', id, values, original, bulk } of changes) {
    const validValues = op === 'upsert' ? validateValues(entity, values, organization) : values;
    const payload = { ...validValues, id, updatedAt };
    const fullItem = { id: createUuid(), entity, op, payload, bulk };
    const record = original ?? workingSet.getRecord(entity, id);
    const item = op === 'upsert' && record ? reduceToChangedFields(fullItem, record) : fullItem;
    if (!item) {
      continue;
    }
    if (!isLateItem(workingSet, item)) {
      applyPendingItem(workingSet, item, { orgId, actor });
    }
    items.push(item);
  }
  return items;
}

/** Persists computeChanges(sortedEntries) to the outbox, shows the result and starts a sync. */
export function updateOutbox(computeChanges, orgId) {
  return async (dispatch, getState, { replicas }) => {
    const replica = replicas.get(selectOrgId(getState(), orgId));
    await replica.outbox.update(entriesById => computeChanges(sortEntries(entriesById)));
    dispatch(publishReplica(replica));
    replica.requestSync();
  };
}

/**
 * Saves the changes of one user action, all or none. Resolves once they are persisted; rejects with
 * an OutboxItemError or a StorageError. A change is:
 *
 * - entity, id: the record; a new id creates one
 * - op: `upsert` (the default), `delete`, `restore` or `merge`
 * - values: the fields to set
 * - original: the record as the user saw it, if it may have changed since, as it can behind a form
 * - bulk: `{ id, itemCount }`, shared by the changes that should give one assignee one alert
 */
export function saveChanges(changes, orgId) {
  return async (dispatch, getState) => {
    const items = buildItems(getState(), selectOrgId(getState(), orgId), changes);
    const appendItems = entries => {
      const lastSequence = entries[entries.length - 1]?.sequence ?? 0;
      return { rows: createEntries(items, lastSequence + 1) };
    };
    await dispatch(updateOutbox(appendItems, orgId));
  };
}

function listEntriesWithDependents(entries, entryIds) {
  const entryIdSet = new Set(entryIds);
  return listWithDependents(entries, entry => entryIdSet.has(entry.id));
}

/** Sends the entries again, with the entries that depend on them. */
export function retryOutboxEntries(entryIds, orgId) {
  return updateOutbox(
    entries => ({ rows: listEntriesWithDependents(entries, entryIds).map(resetEntry) }),
    orgId,
  );
}

/** Removes the entries, with the entries that depend on them. */
export function discardOutboxEntries(entryIds, orgId) {
  return updateOutbox(
    entries => ({ removedIds: listEntriesWithDependents(entries, entryIds).map(({ id }) => id) }),
    orgId,
  );
}

// A plan is `{ changes, leadCount, skippedCounts }`: the changes to save as one action, the number of
// leads that they affect, and the number of skipped leads by reason.
import { v4 as createUuid } from 'uuid';
import { canChangeLeadStatus } from './leadStatus.js';
import { MAX_ID_LIST_LENGTH } from './limits.js';
import { canDeleteLead } from './permissions.js';
import { areFieldValuesEqual } from './sync/fieldConflicts.js';

/** Each outcome is `{ change }` or `{ skipReason }`. */
function buildPlan(outcomes) {
  const changes = [];
  const skippedCounts = {};
  for (const { change, skipReason } of outcomes) {
    if (change) {
      changes.push(change);
    } else {
      skippedCounts[skipReason] = (skippedCounts[skipReason] ?? 0) + 1;
    }
  }
  return { changes, leadCount: changes.length, skippedCounts };
}

/** Gives the changes of each assignee one marker, so that each assignee gets one alert. */
function addBulkMarkers(plan, getAssigneeId) {
  const markersByAssigneeId = new Map();
  const changes = plan.changes.map((change, index) => {
    const assigneeId = getAssigneeId(change, index);
    const bulk = markersByAssigneeId.get(assigneeId) ?? { id: createUuid(), itemCount: 0 };
    bulk.itemCount += 1;
    markersByAssigneeId.set(assigneeId, bulk);
    return { ...change, bulk };
  });
  return { ...plan, changes };
}

function hasValues(record, values) {
  return Object.keys(values).every(field => areFieldValuesEqual(record[field], values[field]));
}

function buildEditOutcome(lead, values) {
  return hasValues(lead, values)
    ? { skipReason: 'unchanged' }
    : { change: { entity: 'lead', id: lead.id, values, original: lead } };
}

/** Assigns leads round-robin, so that each assignee gets a share of every part of a sorted list. */
export function planAssignment(leads, assigneeIds) {
  const outcomes = leads.map((lead, index) =>
    buildEditOutcome(lead, { assigneeId: assigneeIds[index % assigneeIds.length] }),
  );
  return addBulkMarkers(buildPlan(outcomes), change => change.values.assigneeId);
}

export function planFieldChange(leads, values) {
  return buildPlan(leads.map(lead => buildEditOutcome(lead, values)));
}

/** values is `{ status }`, with lostReason for the status `lost`. */
export function planStatusChange(leads, values) {
  const outcomes = leads.map(lead => {
    if (lead.status === values.status) {
      return { skipReason: 'unchanged' };
    }
    return canChangeLeadStatus(lead.status, values.status)
      ? buildEditOutcome(lead, values)
      : { skipReason: 'invalid_status_change' };
  });
  return buildPlan(outcomes);
}

/** Returns the open follow-ups of the leads that plan changes. */
export function listAffectedFollowUps(plan, followUpsById) {
  const leadIds = new Set(plan.changes.map(change => change.id));
  return Array.from(followUpsById.values()).filter(
    followUp => followUp.state === 'scheduled' && leadIds.has(followUp.leadId),
  );
}

function buildCancellation(followUp) {
  return { entity: 'followUp', id: followUp.id, values: { state: 'cancelled' } };
}

export function addFollowUpCancellations(plan, followUps) {
  return { ...plan, changes: [...plan.changes, ...followUps.map(buildCancellation)] };
}

export function planTagAddition(leads, addedTagIds) {
  const outcomes = leads.map(lead => {
    const tagIds = Array.from(new Set([...lead.tagIds, ...addedTagIds]));
    return tagIds.length > MAX_ID_LIST_LENGTH
      ? { skipReason: 'too_many_tags' }
      : buildEditOutcome(lead, { tagIds });
  });
  return buildPlan(outcomes);
}

export function planTagRemoval(leads, removedTagIds) {
  const outcomes = leads.map(lead =>
    buildEditOutcome(lead, { tagIds: lead.tagIds.filter(id => !removedTagIds.includes(id)) }),
  );
  return buildPlan(outcomes);
}

/** values holds the dueAt, type and note of one new follow-up for each lead. */
export function planFollowUps(leads, values) {
  const outcomes = leads.map(lead => ({
    change: { entity: 'followUp', id: createUuid(), values: { ...values, leadId: lead.id } },
  }));
  return addBulkMarkers(buildPlan(outcomes), (change, index) => leads[index].assigneeId);
}

export function planDeletion(leads, actor) {
  const outcomes = leads.map(lead =>
    canDeleteLead(actor, lead)
      ? { change: { entity: 'lead', id: lead.id, op: 'delete' } }
      : { skipReason: 'forbidden' },
  );
  return buildPlan(outcomes);
}

function buildUndoOutcome({ entity, id, values, original }, { records, membersByUserId }) {
  const record = records[entity].get(id);
  if (!record || record.deleted || !hasValues(record, values)) {
    return { skipReason: 'changed_since' };
  }
  if (entity === 'followUp') {
    return record.state === 'scheduled'
      ? { change: buildCancellation(record) }
      : { skipReason: 'changed_since' };
  }
  const previousValues = Object.fromEntries(
    Object.keys(values).map(field => [field, original[field]]),
  );
  if (previousValues.assigneeId && !membersByUserId.get(previousValues.assigneeId)?.active) {
    return { skipReason: 'assignee_inactive' };
  }
  return buildEditOutcome(record, previousValues);
}

/**
 * Reverses a saved plan of field edits or new follow-ups, except for records that have changed again.
 * context is `{ records, membersByUserId }`.
 */
export function planUndo(plan, context) {
  const outcomes = plan.changes.map(change => buildUndoOutcome(change, context));
  return addBulkMarkers(buildPlan(outcomes), change => change.values.assigneeId);
}

// Each function returns the changes of one user action, for saveChanges. Its argument is what the
// device shows: `{ random, actor, userIds, leads, trashedLeads, followUps }`.
import {
  planAssignment,
  planDeletion,
  planFieldChange,
  planFollowUps,
  planStatusChange,
} from '@leadlark/domain/bulkPlans';
import { LEAD_PRIORITIES, LEAD_STATUSES } from '@leadlark/domain/constants';

const DUE_AT = '2040-01-02T10:00:00.000Z';

/** Every typed text is unique, so the checks can tell which edit a stored value came from. */
function generateText(random) {
  return `text ${random.generateUuid().slice(0, 13)}`;
}

/** Returns one of records, or none when there are none. */
function pickAtMostOne(random, records) {
  return records.length === 0 ? [] : [random.pickOne(records)];
}

/** Returns one lead, or a bulk selection. */
function pickSelection({ random, leads }) {
  return random.generateBoolean(0.7)
    ? pickAtMostOne(random, leads)
    : leads.filter(() => random.generateBoolean(0.6));
}

export function createLead({ random, userIds }) {
  const values = {
    name: generateText(random),
    phone: '+919800000001',
    notes: generateText(random),
    assigneeId: random.pickOne([null, ...userIds]),
  };
  return [{ entity: 'lead', id: random.generateUuid(), values }];
}

function editLeadText({ random, leads }) {
  const values = { [random.pickOne(['name', 'notes'])]: generateText(random) };
  return planFieldChange(pickAtMostOne(random, leads), values).changes;
}

function changePriority(view) {
  const priority = view.random.pickOne(LEAD_PRIORITIES);
  return planFieldChange(pickSelection(view), { priority }).changes;
}

function changeStatus(view) {
  const status = view.random.pickOne(LEAD_STATUSES);
  return planStatusChange(pickSelection(view), { status }).changes;
}

function assignLeads(view) {
  const { random, userIds } = view;
  const assigneeIds = [random.pickOne([null, ...userIds]), random.pickOne(userIds)];
  return planAssignment(pickSelection(view), assigneeIds).changes;
}

function addHistory({ random, leads }, entity, values) {
  return pickAtMostOne(random, leads).map(lead => ({
    entity,
    id: random.generateUuid(),
    values: { ...values, leadId: lead.id },
  }));
}

function logMessage(view) {
  return addHistory(view, 'message', { body: generateText(view.random) });
}

function logCall(view) {
  const detail = { outcome: 'connected', note: generateText(view.random) };
  return addHistory(view, 'activity', { kind: 'call', detail });
}

function scheduleFollowUps(view) {
  const values = { dueAt: DUE_AT, note: generateText(view.random) };
  const { changes } = planFollowUps(pickSelection(view), values);
  return changes.map(change => ({ ...change, id: view.random.generateUuid() }));
}

function editFollowUp({ random, followUps }) {
  const values = random.pickOne([
    { state: 'done' },
    { state: 'cancelled' },
    { note: generateText(random) },
  ]);
  return pickAtMostOne(random, followUps).map(({ id }) => ({ entity: 'followUp', id, values }));
}

function deleteLead({ random, actor, leads }) {
  return planDeletion(pickAtMostOne(random, leads), actor).changes;
}

function restoreLead({ random, trashedLeads }) {
  return pickAtMostOne(random, trashedLeads).map(({ id }) => ({
    entity: 'lead',
    op: 'restore',
    id,
  }));
}

function mergeLeads({ random, leads }) {
  const target = random.pickOne(leads);
  const otherLeads = leads.filter(lead => lead !== target);
  return pickAtMostOne(random, otherLeads).flatMap(source => [
    { entity: 'lead', id: target.id, values: { notes: generateText(random) } },
    { entity: 'lead', op: 'merge', id: source.id, values: { mergedIntoId: target.id } },
  ]);
}

export const AGENT_EDITS = [
  [2, createLead],
  [5, editLeadText],
  [1, changePriority],
  [2, changeStatus],
  [3, logMessage],
  [1, logCall],
  [2, scheduleFollowUps],
  [2, editFollowUp],
  [2, deleteLead],
  [3, restoreLead],
];

export const MANAGER_EDITS = [...AGENT_EDITS, [14, assignLeads], [3, mergeLeads]];

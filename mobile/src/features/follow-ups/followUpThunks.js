import { v4 as createUuid } from 'uuid';
import { saveChanges } from '../../sync/outboxThunks.js';

/** values holds leadId and dueAt, and optionally type, note and suggested. */
export function scheduleFollowUp({ id = createUuid(), ...values }) {
  return saveChanges([{ entity: 'followUp', id, values }]);
}

/**
 * original is the follow-up as the form showed it, so that only the edited fields are sent. A new
 * dueAt reopens a done or cancelled follow-up, which would otherwise get no reminder.
 */
export function editFollowUp(original, values) {
  const state = values.dueAt === original.dueAt ? original.state : 'scheduled';
  return saveChanges([
    { entity: 'followUp', id: original.id, values: { ...values, state }, original },
  ]);
}

export function rescheduleFollowUp(id, dueAt, orgId) {
  return saveChanges([{ entity: 'followUp', id, values: { dueAt } }], orgId);
}

function setFollowUpState(id, state, orgId) {
  return saveChanges([{ entity: 'followUp', id, values: { state } }], orgId);
}

export function completeFollowUp(id, orgId) {
  return setFollowUpState(id, 'done', orgId);
}

export function cancelFollowUp(id) {
  return setFollowUpState(id, 'cancelled');
}

export function reopenFollowUp(id) {
  return setFollowUpState(id, 'scheduled');
}

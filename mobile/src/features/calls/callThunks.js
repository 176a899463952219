import { v5 as deriveUuid } from 'uuid';
import { saveContact } from '../messages/contactLogging.js';
import { removePendingContact } from '../messages/pendingContacts.js';
import { getShouldCompleteFollowUp } from './callForm.js';

/** call is `{ id, leadId, orgId?, followUpId? }`, and values are those of callFormSchema. */
export function logCall(call, values) {
  const { id, leadId } = call;
  const { outcome, note, at, nextDueAt } = values;
  const changes = [
    { entity: 'activity', id, values: { leadId, kind: 'call', detail: { outcome, note }, at } },
  ];
  if (nextDueAt) {
    const followUpValues = { leadId, type: 'call', dueAt: nextDueAt };
    // Deriving the id from the call's keeps a repeated save from scheduling two follow-ups.
    changes.push({
      entity: 'followUp',
      id: deriveUuid('nextFollowUp', id),
      values: followUpValues,
    });
  }
  return saveContact(call, changes, {
    shouldMarkContacted: values.shouldMarkContacted && outcome === 'connected',
    shouldCompleteFollowUp: getShouldCompleteFollowUp(values),
  });
}

export function logPendingCall(contact, values) {
  return async dispatch => {
    await dispatch(logCall(contact, values));
    await dispatch(removePendingContact(contact));
  };
}

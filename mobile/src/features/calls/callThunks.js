import { v5 as deriveUuid } from 'uuid';
import { selectAvailableLead } from '../leads/leadSelectors.js';
import { saveContact } from '../messages/contactLogging.js';
import { removePendingContact } from '../messages/pendingContacts.js';
import { getShouldCompleteFollowUp } from './callForm.js';

/**
 * call is `{ id, leadId, orgId?, followUpId? }`, and values are those of callFormSchema. A lead that
 * was reassigned or deleted during the call still gets the call, but no next follow-up.
 */
export function logCall(call, values) {
  return (dispatch, getState) => {
    const { id, leadId, orgId } = call;
    const { outcome, note, at, nextDueAt } = values;
    const changes = [
      { entity: 'activity', id, values: { leadId, kind: 'call', detail: { outcome, note }, at } },
    ];
    if (nextDueAt && selectAvailableLead(getState(), leadId, orgId)) {
      // Deriving the id from the call's keeps a repeated save from scheduling two follow-ups.
      const followUpId = deriveUuid('nextFollowUp', id);
      const followUpValues = { leadId, type: 'call', dueAt: nextDueAt };
      changes.push({ entity: 'followUp', id: followUpId, values: followUpValues });
    }
    return dispatch(
      saveContact(call, changes, {
        shouldMarkContacted: values.shouldMarkContacted && outcome === 'connected',
        shouldCompleteFollowUp: getShouldCompleteFollowUp(values),
      }),
    );
  };
}

export function logPendingCall(contact, values) {
  return async dispatch => {
    await dispatch(logCall(contact, values));
    await dispatch(removePendingContact(contact));
  };
}

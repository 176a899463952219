import { timestampField } from '@leadlark/domain/schemas/fields';
import { saveChanges } from '../../sync/outboxThunks.js';
import { selectFollowUpsById } from '../follow-ups/followUpSelectors.js';
import { selectAvailableLead } from '../leads/leadSelectors.js';

export const pastTimeField = timestampField.test({
  name: 'isPast',
  message: 'This time is in the future. Choose an earlier one.',
  skipAbsent: true,
  test: at => at <= new Date().toISOString(),
});

export function selectCanMarkContacted(state, { leadId, orgId }) {
  return selectAvailableLead(state, leadId, orgId)?.status === 'new';
}

export function selectCanCompleteFollowUp(state, { followUpId, orgId }) {
  return selectFollowUpsById(state, orgId).get(followUpId)?.state === 'scheduled';
}

/**
 * Saves changes, which log a call or a message, together with the options that the user accepted. An
 * option that no longer applies is ignored, so that it never undoes a colleague's newer change.
 */
export function saveContact(contact, changes, { shouldMarkContacted, shouldCompleteFollowUp }) {
  return (dispatch, getState) => {
    const { leadId, followUpId, orgId } = contact;
    const allChanges = [...changes];
    if (shouldCompleteFollowUp && selectCanCompleteFollowUp(getState(), contact)) {
      allChanges.push({ entity: 'followUp', id: followUpId, values: { state: 'done' } });
    }
    if (shouldMarkContacted && selectCanMarkContacted(getState(), contact)) {
      const { id } = selectAvailableLead(getState(), leadId, orgId);
      allChanges.push({ entity: 'lead', id, values: { status: 'contacted' } });
    }
    return dispatch(saveChanges(allChanges, orgId));
  };
}

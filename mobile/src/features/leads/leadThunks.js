import { selectIsDeviceOnline } from '../../app/deviceSlice.js';
import { saveChanges } from '../../sync/outboxThunks.js';
import { selectOpenFollowUpIds } from './leadSelectors.js';

/**
 * Creates the lead, or saves the values that differ from original, which defaults to the current
 * record. lostReason and shouldCancelFollowUps take effect only with the status `lost`.
 */
export function saveLead(leadId, { lostReason, shouldCancelFollowUps, ...fields }, original) {
  return (dispatch, getState) => {
    const isLost = fields.status === 'lost';
    const values = isLost ? { ...fields, lostReason } : fields;
    const followUpIds =
      isLost && shouldCancelFollowUps ? selectOpenFollowUpIds(getState(), leadId) : [];
    return dispatch(
      saveChanges([
        { entity: 'lead', id: leadId, values, original },
        ...followUpIds.map(id => ({ entity: 'followUp', id, values: { state: 'cancelled' } })),
      ]),
    );
  };
}

export function deleteLead(leadId) {
  return saveChanges([{ entity: 'lead', id: leadId, op: 'delete' }]);
}

export function createTag(tagId, name) {
  return saveChanges([{ entity: 'tag', id: tagId, values: { name } }]);
}

/** Resolves to `[{ leadId, assigneeDisplayName }]` for the whole organization, or [] when offline. */
export function fetchDuplicateMatches(phone) {
  return async (dispatch, getState, { apiClient }) => {
    if (!selectIsDeviceOnline(getState())) {
      return [];
    }
    const response = await apiClient.post('/leads/duplicate-check', { phone });
    return response.data.matches;
  };
}

import { syncOrganization } from '../../sync/syncThunks.js';
import { uploadFile } from './uploadThunks.js';

export function previewChat({ leadId, ...upload }) {
  return async dispatch => {
    // A lead that was just added may still be in the outbox.
    await dispatch(syncOrganization());
    return dispatch(uploadFile(`/leads/${leadId}/chat-imports/preview`, upload));
  };
}

export function importChat({ leadId, ...upload }) {
  return async dispatch => {
    // The server can skip only the logged messages that it has received.
    await dispatch(syncOrganization());
    const result = await dispatch(uploadFile(`/leads/${leadId}/chat-imports`, upload));
    await dispatch(syncOrganization());
    return result;
  };
}

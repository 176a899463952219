import { logUnexpectedError } from '../../app/logUnexpectedError.js';
import { syncOrganization } from '../../sync/syncThunks.js';
import { addTimeZone, uploadFile } from './uploadThunks.js';

/** For requests that parse or download a whole file. */
const FILE_REQUEST_TIMEOUT_MS = 2 * 60_000;

export function uploadLeadFile(upload) {
  return uploadFile('/imports/preview', upload);
}

function postImportOptions(path, options) {
  return async (dispatch, getState, { apiClient }) => {
    const response = await apiClient.post(path, addTimeZone(options), {
      timeout: FILE_REQUEST_TIMEOUT_MS,
    });
    return response.data;
  };
}

export function fetchImportPreview(importId, options) {
  return postImportOptions(`/imports/${importId}/preview`, options);
}

export function startImport(importId, options) {
  return async dispatch => {
    // A tag that was created for this import may still be in the outbox.
    await dispatch(syncOrganization());
    return (await dispatch(postImportOptions(`/imports/${importId}/start`, options))).leadImport;
  };
}

/** Never rejects: the server deletes an abandoned upload after an hour. */
export function discardUpload(importId) {
  return (dispatch, getState, { apiClient }) =>
    apiClient.delete(`/imports/${importId}/upload`).catch(logUnexpectedError);
}

export function fetchRecentImports() {
  return async (dispatch, getState, { apiClient }) =>
    (await apiClient.get('/imports')).data.leadImports;
}

export function fetchImport(importId) {
  return async (dispatch, getState, { apiClient }) =>
    (await apiClient.get(`/imports/${importId}`)).data.leadImport;
}

export function undoImport(importId) {
  return async (dispatch, getState, { apiClient }) =>
    (await apiClient.post(`/imports/${importId}/undo`)).data.leadImport;
}

export function shareFailedRows(importId) {
  return async (dispatch, getState, { apiClient, services }) => {
    const response = await apiClient.get(`/imports/${importId}/failed-rows`, {
      timeout: FILE_REQUEST_TIMEOUT_MS,
    });
    await services.share.shareFile(response.data);
  };
}

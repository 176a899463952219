export function fetchCaptureTokens() {
  return async (dispatch, getState, { apiClient }) =>
    (await apiClient.get('/capture-tokens')).data.captureTokens;
}

export function createCaptureToken() {
  return async (dispatch, getState, { apiClient }) =>
    (await apiClient.post('/capture-tokens', {})).data;
}

export function updateCaptureToken(id, assigneeIds) {
  return async (dispatch, getState, { apiClient }) =>
    (await apiClient.patch(`/capture-tokens/${id}`, { assigneeIds })).data;
}

export function revokeCaptureToken(id) {
  return async (dispatch, getState, { apiClient }) => {
    await apiClient.delete(`/capture-tokens/${id}`);
  };
}

import { MAX_CAPTURE_TOKEN_COUNT } from '@leadlark/domain/limits';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { useServerData } from '../../hooks/useServerData.js';
import {
  createCaptureToken,
  fetchCaptureTokens,
  revokeCaptureToken,
  updateCaptureToken,
} from './captureTokenThunks.js';

const ERROR_MESSAGES = {
  capture_token_not_found: 'This form has already been revoked.',
  too_many_capture_tokens: `You can have up to ${MAX_CAPTURE_TOKEN_COUNT} forms. Revoke one first.`,
};

/** Each write resolves to whether it succeeded, and shows a toast if it did not. */
export function useCaptureTokens() {
  const dispatchWithToast = useDispatchWithToast();
  const { data: captureTokens, error, reload, updateData } = useServerData(fetchCaptureTokens);

  async function writeToken(thunk, applyResult, successMessage) {
    const isSaved = await dispatchWithToast(
      async dispatch => {
        const result = await dispatch(thunk);
        updateData(tokens => applyResult(tokens, result));
      },
      { successMessage, errorMessages: ERROR_MESSAGES },
    );
    if (!isSaved) {
      // Another manager may have changed the list, or only the response may have been lost.
      reload();
    }
    return isSaved;
  }

  function createToken() {
    const addToken = (tokens, createdToken) => [createdToken, ...tokens];
    return writeToken(createCaptureToken(), addToken);
  }

  function changeAssignees(id, assigneeIds) {
    const replaceToken = (tokens, updatedToken) =>
      tokens.map(token => (token.id === id ? updatedToken : token));
    return writeToken(updateCaptureToken(id, assigneeIds), replaceToken);
  }

  function revokeToken(id) {
    const removeToken = tokens => tokens.filter(token => token.id !== id);
    return writeToken(revokeCaptureToken(id), removeToken, 'Form revoked');
  }

  return { captureTokens, error, reload, createToken, changeAssignees, revokeToken };
}

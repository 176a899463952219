import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../api/errorMessages.js';
import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { showToast } from '../design-system/toast.js';

/**
 * Returns dispatchWithToast(thunk, options), which resolves to whether the thunk succeeded and shows a
 * toast if it did not. options: successMessage, its toastAction, and errorMessages by error code.
 */
export function useDispatchWithToast() {
  const dispatch = useDispatch();

  return useCallback(
    async (thunk, { successMessage, toastAction, errorMessages } = {}) => {
      try {
        await dispatch(thunk);
      } catch (error) {
        logUnexpectedError(error);
        showToast({ type: 'error', message: getErrorMessage(error, errorMessages) });
        return false;
      }
      if (successMessage) {
        showToast({ message: successMessage, action: toastAction });
      }
      return true;
    },
    [dispatch],
  );
}

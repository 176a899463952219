import { buildCallUrl } from '@leadlark/domain/contactLinks';
import { useCallback, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../api/errorMessages.js';
import { logUnexpectedError } from '../../app/logUnexpectedError.js';
import { useRuntime } from '../../app/RuntimeContext.js';
import { showToast } from '../../design-system/toast.js';
import { startContact } from '../messages/pendingContacts.js';

const ERROR_MESSAGES = {
  storage_write_failed: "Storage is full, so this call can't be logged.",
};

/**
 * Returns callLead(lead, { followUpId }), which opens the dialer and never rejects.
 * PendingContactPrompt asks for the outcome when the user returns.
 */
export function useCallLead() {
  const dispatch = useDispatch();
  const { clipboard, linking } = useRuntime().services;
  // A double tap would otherwise ask for two outcomes.
  const isOpeningRef = useRef(false);

  return useCallback(
    async (lead, { followUpId } = {}) => {
      if (isOpeningRef.current) {
        return;
      }
      isOpeningRef.current = true;
      const url = buildCallUrl(lead.phone);
      try {
        const hasOpened = await dispatch(startContact({ kind: 'call', lead, url, followUpId }));
        if (!hasOpened) {
          // iOS may report a cancelled call prompt in the same way, so this is not shown as an error.
          const action = { label: 'Copy number', onPress: () => clipboard.setText(lead.phone) };
          showToast({ type: 'info', message: 'The call did not start.', action });
        }
      } catch (error) {
        logUnexpectedError(error);
        // A full storage must not keep the user from calling.
        const action = {
          label: 'Call anyway',
          onPress: () => linking.openUrl(url).catch(logUnexpectedError),
        };
        showToast({ type: 'error', message: getErrorMessage(error, ERROR_MESSAGES), action });
      } finally {
        isOpeningRef.current = false;
      }
    },
    [clipboard, dispatch, linking],
  );
}

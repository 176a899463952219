import { useRuntime } from '../app/RuntimeContext.js';
import { showToast } from '../design-system/toast.js';

/** Returns a press handler that calls onPaste with the clipboard's text, or says that there is none. */
export function usePaste(onPaste) {
  const { clipboard } = useRuntime().services;

  return async function pasteText() {
    // A clipboard that holds no text, or that the user declined to share, can reject.
    const text = await clipboard.getText().catch(() => '');
    if (text.trim() === '') {
      showToast({ type: 'info', message: 'Nothing to paste. Copy a message first.' });
      return;
    }
    onPaste(text);
  };
}

import { useRuntime } from '../../app/RuntimeContext.js';
import { showToast } from '../../design-system/toast.js';

export function useTextSharing() {
  const { clipboard, share } = useRuntime().services;

  async function copyText(text, successMessage) {
    await clipboard.setText(text);
    showToast({ message: successMessage });
  }

  async function shareText(text) {
    try {
      await share.shareText(text);
    } catch {
      showToast({ type: 'error', message: "Couldn't share. Copy it instead." });
    }
  }

  return { copyText, shareText };
}

import { useRuntime } from '../app/RuntimeContext.js';
import { showToast } from '../design-system/toast.js';

/** Returns functions that pass text to another app and report the outcome in a toast. */
export function useTextActions() {
  const { clipboard, linking, share } = useRuntime().services;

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

  async function openWebPage(url) {
    try {
      await linking.openUrl(url);
    } catch {
      showToast({ type: 'error', message: "Couldn't open a browser on this phone." });
    }
  }

  return { copyText, shareText, openWebPage };
}

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Replaces the current toast. `type` is success, error or info; `action` is { label, onPress }. */
export function showToast({ message, type = 'success', action }) {
  const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const props = { action, expiresAt: Date.now() + visibilityTime };
  Toast.show({ type, text1: message, props, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}

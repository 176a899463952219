import { sanitizeText } from './text.js';

function encodeText(text) {
  return encodeURIComponent(sanitizeText(text));
}

/** Unlike wa.me, the whatsapp: scheme fails when the app is absent, which enables the fallback. */
export function buildWhatsAppUrl(phone, text) {
  return `whatsapp://send?phone=${phone.replace('+', '')}&text=${encodeText(text)}`;
}

/** platform is `android` or `ios`; they expect different separators before the body. */
export function buildSmsUrl(phone, text, platform) {
  return `sms:${phone}${platform === 'ios' ? '&' : '?'}body=${encodeText(text)}`;
}

export function buildCallUrl(phone) {
  return `tel:${phone}`;
}

/** An address may contain `?` and `&`, which would otherwise start header fields. */
export function buildEmailUrl(email) {
  return `mailto:${encodeText(email).replace('%40', '@')}`;
}

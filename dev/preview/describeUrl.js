const APP_NAMES_BY_PROTOCOL = {
  'whatsapp:': 'WhatsApp',
  'sms:': 'Messages',
  'tel:': 'Phone',
  'mailto:': 'Mail',
};

/** Returns the app that a phone would open for url, with the recipient and the pre-filled text. */
export function describeUrl(url) {
  const { protocol, pathname, searchParams } = new URL(url);
  const appName = APP_NAMES_BY_PROTOCOL[protocol];
  if (!appName) {
    return { appName: 'Browser', recipient: url, text: null, isWebPage: true };
  }
  return {
    appName,
    recipient: searchParams.get('phone') ?? decodeURIComponent(pathname),
    text: searchParams.get('text') ?? searchParams.get('body'),
    isWebPage: false,
  };
}

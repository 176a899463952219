import { createEmitter } from './emitter.js';

export function createFakeLinking(deviceState, { leaveApp, returnToApp }) {
  const incomingUrls = createEmitter();
  let initialUrl = null;

  function canOpenUrl(url) {
    const { isWhatsAppInstalled, isSmsInstalled, isDialerInstalled } = deviceState.getValues();
    const isHandledByScheme = {
      whatsapp: isWhatsAppInstalled,
      sms: isSmsInstalled,
      tel: isDialerInstalled,
      mailto: true,
      http: true,
      https: true,
    };
    const [scheme] = url.split(':');
    return isHandledByScheme[scheme] === true;
  }

  return {
    service: {
      async openUrl(url) {
        if (!canOpenUrl(url)) {
          throw new Error(`Could not open URL '${url}': No Activity found to handle Intent`);
        }
        deviceState.appendValue('openedUrls', url);
        leaveApp();
        deviceState.setValues({ foregroundUrl: url });
      },
      getInitialUrl: async () => initialUrl,
      subscribe: incomingUrls.subscribe,
    },
    controls: {
      getOpenedUrls: () => deviceState.getValues().openedUrls,
      setWhatsAppInstalled: isWhatsAppInstalled => deviceState.setValues({ isWhatsAppInstalled }),
      setSmsInstalled: isSmsInstalled => deviceState.setValues({ isSmsInstalled }),
      setDialerInstalled: isDialerInstalled => deviceState.setValues({ isDialerInstalled }),
      /** A terminated app receives url from `getInitialUrl`; a running app receives an event. */
      async openDeepLink(url) {
        if (deviceState.getValues().appStatus === 'terminated') {
          initialUrl = url;
          returnToApp();
          return;
        }
        returnToApp();
        await incomingUrls.emit(url);
      },
    },
    resetProcessState() {
      incomingUrls.removeListeners();
      initialUrl = null;
    },
  };
}

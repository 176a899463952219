import { navigationRef } from '../../../mobile/src/navigation/navigationRef.js';
import { dispatchBackPress } from './rendererPolyfills.js';

/** The controls that start or end the app's process, and Android's back button. */
export function createProcessControls(controls, appProcess) {
  return {
    closeApp() {
      controls.leaveApp();
      controls.terminateApp();
      window.location.reload();
    },
    restartApp() {
      controls.terminateApp();
      controls.returnToApp();
      window.location.reload();
    },
    pressBack() {
      if (dispatchBackPress()) {
        return;
      }
      if (navigationRef.isReady() && navigationRef.canGoBack()) {
        navigationRef.goBack();
      } else {
        controls.leaveApp();
      }
    },
    pressNotificationAction(id, action) {
      appProcess.startRuntime();
      return controls.pressNotificationAction(id, action);
    },
    runBackgroundFetch() {
      appProcess.startRuntime();
      return controls.runBackgroundFetch();
    },
  };
}

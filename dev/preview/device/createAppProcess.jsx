import { AppRegistry } from 'react-native';
import { App } from '../../../mobile/src/app/App.jsx';
import { createRuntime } from '../../../mobile/src/app/createRuntime.js';
import { PhoneSafeAreaProvider } from './PhoneSafeAreaProvider.jsx';

const APP_NAME = 'Leadlark';

/** One page load is one process. As on Android, the runtime can start without the screens. */
export function createAppProcess({ services, apiUrl, rootElement }) {
  let runtime = null;
  let isRendered = false;

  function Root() {
    return (
      <PhoneSafeAreaProvider>
        <App runtime={runtime} />
      </PhoneSafeAreaProvider>
    );
  }

  function startRuntime() {
    if (runtime === null) {
      runtime = createRuntime({ services, apiUrl });
      runtime.start();
    }
  }

  function renderApp() {
    if (!isRendered) {
      isRendered = true;
      startRuntime();
      AppRegistry.registerComponent(APP_NAME, () => Root);
      AppRegistry.runApplication(APP_NAME, { rootTag: rootElement });
    }
  }

  return { startRuntime, renderApp };
}

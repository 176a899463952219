// Must be first: Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import appConfig from './app.json';
import { App } from './src/app/App.jsx';
import { createRuntime } from './src/app/createRuntime.js';
import { parseApiUrl } from './src/native/apiUrl.js';
import { createNativeServices } from './src/native/createNativeServices.js';

const apiUrl = parseApiUrl(API_URL, { allowHttp: __DEV__ });
const runtime = createRuntime({ services: createNativeServices(), apiUrl });

// On Android, notification actions and background fetch run this file without mounting Root.
runtime.start();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App runtime={runtime} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appConfig.name, () => Root);

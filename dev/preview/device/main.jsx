// The dev entry point of the app. It passes the fakes where mobile/index.js passes native services.
import { createRoot } from 'react-dom/client';
import { ENVIRONMENT_PATH, fetchJson, getDeviceName } from '../environment.js';
import { createAppProcess } from './createAppProcess.jsx';
import { createBrowserDevice } from './createBrowserDevice.js';
import { createProcessControls } from './createProcessControls.js';
import { installRendererPolyfills } from './rendererPolyfills.js';
import { SystemOverlay } from './SystemOverlay.jsx';

installRendererPolyfills();

// A phone has its fonts before the first layout. Loading them later would resize measured views.
await Promise.all([...document.fonts].map(font => font.load()));

const { apiUrl, hasFakePushGateway = false } = await fetchJson(ENVIRONMENT_PATH);
const { services, controls, deviceState } = createBrowserDevice(getDeviceName(), {
  hasFakePushGateway,
});
const rootElement = document.getElementById('app');
const appProcess = createAppProcess({ services, apiUrl, rootElement });

function renderAppIfActive({ appStatus }) {
  if (appStatus === 'active') {
    appProcess.renderApp();
  }
}

deviceState.subscribe(renderAppIfActive);
renderAppIfActive(deviceState.getValues());

// The panel and the end-to-end tests operate the device through this global.
window.fakeDevice = {
  deviceState,
  controls: { ...controls, ...createProcessControls(controls, appProcess) },
};
window.parent.dispatchEvent(new CustomEvent('deviceready', { detail: window.fakeDevice }));

const hasBanners = new URLSearchParams(window.location.search).get('banners') !== 'off';
createRoot(document.getElementById('system')).render(
  <SystemOverlay device={window.fakeDevice} hasBanners={hasBanners} />,
);

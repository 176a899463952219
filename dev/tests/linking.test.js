import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeServices } from '../fakes/createFakeServices.js';

const WHATSAPP_URL = 'whatsapp://send?phone=919800000001';

test('moves the app to the background when a URL opens', async () => {
  const { services } = createFakeServices();

  await services.linking.openUrl(WHATSAPP_URL);

  assert.equal(services.appState.getState(), 'background');
});

test('rejects a WhatsApp URL when WhatsApp is not installed', async () => {
  const { services, controls } = createFakeServices();
  controls.setWhatsAppInstalled(false);

  await assert.rejects(services.linking.openUrl(WHATSAPP_URL), /No Activity found/);
});

test('gives a deep link to a running app as an event', async () => {
  const { services, controls } = createFakeServices();
  const receivedUrls = [];
  services.linking.subscribe(url => receivedUrls.push(url));

  await controls.openDeepLink('leadlark://calendar');

  assert.deepEqual(receivedUrls, ['leadlark://calendar']);
});

test('gives a deep link to a terminated app as its initial URL', async () => {
  const { services, controls } = createFakeServices();
  controls.terminateApp();

  await controls.openDeepLink('leadlark://calendar');

  assert.equal(await services.linking.getInitialUrl(), 'leadlark://calendar');
});

import { buildLead } from '@leadlark/domain/testing/recordFactories';
import { act, screen } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { renderApp, renderDevice } from '../../../testing/renderApp.jsx';

export function renderLeadDetail({ lead = buildLead(), records, userId } = {}) {
  return renderApp({
    userId,
    records: { lead: [lead], ...records },
    route: { name: ROUTES.leadDetail, params: { leadId: lead.id } },
  });
}

export async function returnToApp(device) {
  await act(async () => device.controls.returnToApp());
}

/** The process ends in the background without unmounting, as it does on a phone. */
export async function restartApp(device, route) {
  await act(async () => device.controls.leaveApp());
  await act(() => device.terminate());
  screen.unmount();
  device.controls.returnToApp();
  await device.start();
  await renderDevice(device, route);
}

export async function getSyncedRecords(device, entity) {
  await act(() => device.sync());
  return device.server.getRecords(entity);
}

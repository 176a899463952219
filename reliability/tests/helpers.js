import { randomUUID } from 'node:crypto';
import { selectLeads } from '@leadlark/mobile/src/features/leads/leadSelectors.js';
import { saveChanges } from '@leadlark/mobile/src/sync/outboxThunks.js';
import { createDevice } from '../devices/createDevice.js';
import { sendHttpRequest } from '../devices/httpTransport.js';

/** Starts a signed-out device with a reliable connection to the server at getApiUrl(). */
export async function startDevice(member, getApiUrl) {
  const sendRequest = config => sendHttpRequest(config, { apiUrl: getApiUrl() });
  const device = createDevice({ member, sendRequest });
  await device.restart();
  return device;
}

/** Creates a record, or edits the one with values.id. Returns its id. */
export async function saveRecord(device, entity, { id = randomUUID(), ...values }) {
  await device.runThunk(saveChanges([{ entity, id, values }]));
  return id;
}

export function saveLead(device, name) {
  return saveRecord(device, 'lead', { name, phone: '+919800000001' });
}

export function listLeadNames(device) {
  return device
    .select(selectLeads)
    .map(lead => lead.name)
    .sort();
}

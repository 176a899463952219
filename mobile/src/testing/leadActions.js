import { v4 as createUuid } from 'uuid';
import { selectLeads } from '../features/leads/leadSelectors.js';
import { saveChanges } from '../sync/outboxThunks.js';

/** Saves a lead on device and returns its id. */
export async function saveTestLead(device, name, orgId) {
  const id = createUuid();
  await device.dispatch(
    saveChanges([{ entity: 'lead', id, values: { name, phone: '9800000001' } }], orgId),
  );
  return id;
}

export function listDeviceLeadNames(device) {
  return device.select(selectLeads).map(lead => lead.name);
}

export function listServerLeadNames(server) {
  return server.getRecords('lead').map(lead => lead.name);
}

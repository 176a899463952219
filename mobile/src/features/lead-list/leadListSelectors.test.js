import {
  buildFollowUp,
  buildLead,
  buildTag,
  MANAGER_ID,
  ORG_ID,
} from '@leadlark/domain/testing/recordFactories';
import { saveChanges } from '../../sync/outboxThunks.js';
import { createTestDevice } from '../../testing/createTestDevice.js';
import { signOut } from '../auth/signOutThunks.js';
import { deleteLead, saveLead } from '../leads/leadThunks.js';
import { refreshOrganizations, switchOrganization } from '../organizations/organizationThunks.js';
import { selectFilteredLeads, selectHasActiveFilter } from './leadListSelectors.js';
import { filterChanged, queryChanged } from './leadListSlice.js';

const NOW = '2026-04-10T10:00:00.000Z';
const TAG = buildTag({ name: 'Rooftop' });
const LEAD = buildLead({ name: 'Asha Verma', tagIds: [TAG.id] });

async function createFilteredDevice(action) {
  const followUp = buildFollowUp({ leadId: LEAD.id, dueAt: NOW });
  const device = await createTestDevice({
    records: { lead: [LEAD, buildLead({ name: 'Bo Lin' })], tag: [TAG], followUp: [followUp] },
  });
  device.dispatch(action);
  // Fills the selectors' caches, as a mounted screen would.
  device.select(selectFilteredLeads, NOW);
  return device;
}

function listNames(device, now = NOW) {
  return device.select(selectFilteredLeads, now).map(lead => lead.name);
}

test('searches the new text of an edited lead', async () => {
  const device = await createFilteredDevice(queryChanged('nair'));

  await device.dispatch(saveLead(LEAD.id, { name: 'Asha Nair' }));

  expect(listNames(device)).toEqual(['Asha Nair']);
});

test('searches the new name of a renamed tag', async () => {
  const device = await createFilteredDevice(queryChanged('terrace'));

  await device.dispatch(saveChanges([{ entity: 'tag', id: TAG.id, values: { name: 'Terrace' } }]));

  expect(listNames(device)).toEqual(['Asha Verma']);
});

test('omits a deleted lead', async () => {
  const device = await createFilteredDevice(queryChanged(''));

  await device.dispatch(deleteLead(LEAD.id));

  expect(listNames(device)).toEqual(['Bo Lin']);
});

test('adds a lead to the overdue filter once its follow-up is past due', async () => {
  const device = await createFilteredDevice(filterChanged({ conditions: ['overdue'] }));

  expect(listNames(device, '2026-04-10T10:01:00.000Z')).toEqual(['Asha Verma']);
});

test('resets the search when the organization changes', async () => {
  const device = await createFilteredDevice(queryChanged('asha'));

  await device.dispatch(switchOrganization(null));
  await device.dispatch(switchOrganization(ORG_ID));

  expect(device.select(selectHasActiveFilter)).toBe(false);
});

test('resets the filter when the user changes', async () => {
  const device = await createFilteredDevice(filterChanged({ priorities: ['hot'] }));

  await device.dispatch(signOut());
  await device.signIn(MANAGER_ID);

  expect(device.select(selectHasActiveFilter)).toBe(false);
});

test('keeps the search when the list of organizations is refreshed', async () => {
  const device = await createFilteredDevice(queryChanged('asha'));

  await device.dispatch(refreshOrganizations());

  expect(listNames(device)).toEqual(['Asha Verma']);
});

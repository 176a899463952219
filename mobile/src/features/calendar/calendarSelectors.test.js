import { AGENT_ID, buildFollowUp, buildLead } from '@leadlark/domain/testing/recordFactories';
import { saveChanges } from '../../sync/outboxThunks.js';
import { createTestDevice } from '../../testing/createTestDevice.js';
import {
  selectCalendarFollowUps,
  selectCalendarScope,
  selectSuggestions,
} from './calendarSelectors.js';
import { dismissSuggestion, saveCalendarScope } from './calendarThunks.js';

function listSuggestions(device) {
  return device.select(selectSuggestions, new Date().toISOString());
}

test('omits the done follow-up of a deleted lead', async () => {
  const lead = buildLead({ deleted: true });
  const followUp = buildFollowUp({ leadId: lead.id, state: 'done' });

  const device = await createTestDevice({ records: { lead: [lead], followUp: [followUp] } });

  expect(device.select(selectCalendarFollowUps)).toEqual([]);
});

test('ignores a stored team scope for an agent', async () => {
  const device = await createTestDevice({ userId: AGENT_ID });

  await device.dispatch(saveCalendarScope('team'));

  expect(device.select(selectCalendarScope)).toBe('mine');
});

test('makes a suggestion after a status change', async () => {
  const lead = buildLead({ status: 'lost' });
  const device = await createTestDevice({ records: { lead: [lead] } });

  await device.dispatch(
    saveChanges([{ entity: 'lead', id: lead.id, values: { status: 'contacted' } }]),
  );

  expect(listSuggestions(device)).toHaveLength(1);
});

test('keeps a suggestion dismissed after a restart', async () => {
  const lead = buildLead();
  const device = await createTestDevice({ records: { lead: [lead] } });
  await device.dispatch(dismissSuggestion(lead.id));

  await device.restart();

  expect(listSuggestions(device)).toEqual([]);
});

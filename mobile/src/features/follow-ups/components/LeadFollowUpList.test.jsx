import { buildFollowUp, buildLead } from '@leadlark/domain/testing/recordFactories';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../testing/screenActions.js';
import { renderLeadDetail } from '../../leads/testing/renderLeadDetail.js';

const lead = buildLead();

// With real timers, the toast's animation updates state outside act().
beforeEach(() => {
  jest.useFakeTimers();
});

test('lists a follow-up that is scheduled with three taps', async () => {
  await renderLeadDetail({ lead });

  await pressButton('Schedule follow-up');
  await pressControl('radio', 'Tomorrow 10:00');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Call, Tomorrow, 10:00' })).toBeOnTheScreen();
});

test('lists a done follow-up on request', async () => {
  const followUp = buildFollowUp({ leadId: lead.id, state: 'done' });
  await renderLeadDetail({ lead, records: { followUp: [followUp] } });

  await pressButton('Show 1 past follow-up');

  expect(screen.getByRole('checkbox', { name: /^Done: Call/ })).toBeChecked();
});

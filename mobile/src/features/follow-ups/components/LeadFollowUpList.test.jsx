import { buildFollowUp, buildLead } from '@leadlark/domain/testing/recordFactories';
import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { pressControl } from '../../../testing/screenActions.js';

const lead = buildLead();

// With real timers, the toast's animation updates state outside act().
beforeEach(() => {
  jest.useFakeTimers();
});

function renderLeadDetail(followUps) {
  return renderApp({
    records: { lead: [lead], followUp: followUps },
    route: { name: ROUTES.leadDetail, params: { leadId: lead.id } },
  });
}

test('lists a follow-up that is scheduled with three taps', async () => {
  await renderLeadDetail([]);

  await pressControl('button', 'Schedule follow-up');
  await pressControl('radio', 'Tomorrow 10:00');
  await pressControl('button', 'Save');

  expect(await screen.findByRole('button', { name: 'Call, Tomorrow, 10:00' })).toBeOnTheScreen();
});

test('lists a done follow-up on request', async () => {
  await renderLeadDetail([buildFollowUp({ leadId: lead.id, state: 'done' })]);

  await pressControl('button', 'Show 1 past follow-up');

  expect(screen.getByRole('checkbox', { name: /^Done: Call/ })).toBeChecked();
});

import { buildLead } from '@leadlark/domain/testing/recordFactories';
import { parseLocalTime } from '@leadlark/domain/testing/reportRecords';
import { act, screen } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { pressButton, pressControl } from '../../../testing/screenActions.js';
import { renderWithReportRecords } from '../testing/renderWithReportRecords.js';

function renderReport(periodType, options) {
  return renderWithReportRecords({ name: ROUTES.reports, params: { periodType } }, options);
}

async function renderLastWeek() {
  const device = await renderReport('week');
  await pressButton('Previous week');
  return device;
}

test('shows no trend for a period in progress', async () => {
  await renderReport('week');

  expect(screen.getByLabelText('New leads, 1, Last week: 5')).toBeOnTheScreen();
});

test('compares an earlier period with the one before it', async () => {
  await renderLastWeek();

  expect(screen.getByLabelText('New leads, 5, Up from 4')).toBeOnTheScreen();
});

test('does not go past the current period', async () => {
  await renderReport('month');

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('shows the period of a chosen date', async () => {
  const device = await renderReport('week');
  await pressButton('13–19 Apr 2026, choose a date');

  await act(async () => device.controls.confirmDateTimePicker(new Date(2026, 3, 5)));

  expect(screen.getByText('30 Mar – 5 Apr 2026')).toBeOnTheScreen();
});

test('switches from the current month to today', async () => {
  await renderReport('month');
  await pressButton('Previous month');
  await pressButton('Next month');

  await pressControl('radio', 'Day');

  expect(screen.getByText('Mon 13 Apr 2026')).toBeOnTheScreen();
});

test('describes the chart over time in words', async () => {
  await renderReport('month');

  expect(screen.getByRole('img')).toHaveAccessibleName(
    '1–5 April: 3 new, 1 converted. 6–12 April: 5 new, 2 converted. 13–19 April: 1 new, 0 converted. ' +
      '20–26 April: 0 new, 0 converted. 27–30 April: 0 new, 0 converted.',
  );
});

test('opens the leads of a source', async () => {
  await renderLastWeek();

  await pressButton('Website, 33.3%, 1 converted, 3 new');

  expect(screen.getByText('3 leads · 6–12 Apr 2026')).toBeOnTheScreen();
});

test('combines the least frequent lost reasons', async () => {
  const lostAt = parseLocalTime('04-13 10:00');
  const lead = Array.from('1234567', lostReason =>
    buildLead({ status: 'lost', lostAt, lostReason }),
  );

  await renderReport('week', { records: { lead, followUp: [] } });

  expect(screen.getByLabelText('Other reasons, 2')).toBeOnTheScreen();
});

test('shares the period on screen as a message', async () => {
  const device = await renderLastWeek();
  await pressButton('Share');

  await pressButton('Short message');

  expect(device.controls.getSharedTexts()).toEqual([
    expect.stringMatching(/^Acme Solar: 6–12 Apr 2026\n/),
  ]);
});

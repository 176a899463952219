import { AGENT_ID } from '@leadlark/domain/testing/recordFactories';
import { parseLocalTime, REPORT_LEADS } from '@leadlark/domain/testing/reportRecords';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { pressButton, pressControl } from '../../../testing/screenActions.js';
import { filterChanged } from '../../lead-list/leadListSlice.js';
import { renderWithReportRecords } from '../../reports/testing/renderWithReportRecords.js';
import { readCsvRows } from '../testing/spreadsheetReaders.js';

function renderExport({ leadIds, ...options } = {}) {
  return renderWithReportRecords({ name: ROUTES.export, params: { leadIds } }, options);
}

async function exportFile(device) {
  await pressButton(/^Export \d/);
  await waitFor(() => expect(device.controls.getSharedFiles()).toHaveLength(1));
  return device.controls.getSharedFiles()[0];
}

async function exportLeadNames(device) {
  await pressControl('radio', 'CSV');
  const [, ...rows] = readCsvRows(await exportFile(device));
  return rows.map(([name]) => name);
}

async function chooseDates(device, datesByLabel) {
  await pressControl('radio', 'Choose dates');
  for (const [label, date] of Object.entries(datesByLabel)) {
    await pressButton(label);
    act(() => device.controls.confirmDateTimePicker(new Date(parseLocalTime(`${date} 12:00`))));
  }
}

test('shares an XLSX file by default', async () => {
  expect(await exportFile(await renderExport())).toMatchObject({
    fileName: 'leads-2026-04-13.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  });
});

test('shows the progress state before it builds the file', async () => {
  const device = await renderExport();

  await pressButton('Export 10 leads');

  expect(screen.getByRole('button', { name: 'Preparing 10 leads…' })).toBeBusy();
  expect(device.controls.getSharedFiles()).toEqual([]);
});

test("exports only an agent's leads, newest first", async () => {
  const device = await renderExport({ userId: AGENT_ID });

  expect(await exportLeadNames(device)).toEqual(['H', 'E', 'B']);
});

test('exports the selected leads', async () => {
  const device = await renderExport({ leadIds: [REPORT_LEADS[0].id, REPORT_LEADS[2].id] });

  expect(await exportLeadNames(device)).toEqual(['A', 'C']);
});

test('exports the leads that match the filter of the Leads tab', async () => {
  const device = await renderExport();
  act(() => device.dispatch(filterChanged({ statuses: ['lost'] })));

  await pressControl('radio', 'Filtered leads');

  expect(await exportLeadNames(device)).toEqual(['G', 'F', 'C']);
});

test('exports the leads created on the chosen days', async () => {
  const device = await renderExport();

  await chooseDates(device, { From: '04-06', To: '04-12' });

  expect(await exportLeadNames(device)).toEqual(['I', 'H', 'G', 'F', 'E']);
});

test('reports a To date before the From date', async () => {
  await chooseDates(await renderExport(), { From: '04-07', To: '04-06' });

  expect(screen.getByText('Choose a day on or after the From date.')).toBeOnTheScreen();
});

test('offers no export for an empty result', async () => {
  await chooseDates(await renderExport(), { From: '04-07', To: '04-07' });

  expect(screen.getByText('No leads to export')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Export/ })).toBeNull();
});

test('reports a share sheet that fails to open', async () => {
  const device = await renderExport();
  jest.spyOn(device.services.share, 'shareFile').mockRejectedValue(new Error('cache is full'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await pressButton('Export 10 leads');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

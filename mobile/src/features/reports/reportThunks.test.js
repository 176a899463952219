import { getPeriod } from '@leadlark/domain/reports/periods';
import { AGENT_ID } from '@leadlark/domain/testing/recordFactories';
import {
  parseLocalTime,
  REPORT_FOLLOW_UPS,
  REPORT_LEADS,
} from '@leadlark/domain/testing/reportRecords';
import { createTestDevice } from '../../testing/createTestDevice.js';
import { readXlsxSheets } from '../export/testing/spreadsheetReaders.js';
import { selectReport } from './reportSelectors.js';
import { shareReportSpreadsheet, shareReportText } from './reportThunks.js';

/** Shares the report for the week of 6 April and returns the controls of the device. */
async function shareReport(createThunk, { userId, leads = REPORT_LEADS } = {}) {
  const records = { lead: leads, followUp: REPORT_FOLLOW_UPS };
  const device = await createTestDevice({ userId, records });
  const period = getPeriod('week', parseLocalTime('04-06 10:00'));
  const report = device.select(selectReport, { period, now: parseLocalTime('04-13 12:00') });
  await device.dispatch(createThunk(report));
  return device.controls;
}

describe('the text', () => {
  async function shareLines(options) {
    const controls = await shareReport(shareReportText, options);
    return controls.getSharedTexts()[0].split('\n');
  }

  test('compares each figure with the week before', async () => {
    expect((await shareLines()).slice(0, 11)).toEqual([
      'Acme Solar: 6–12 Apr 2026',
      '',
      'New leads: 5 (up from 4)',
      'Converted: 2 (up from 1)',
      'Conversion rate: 40.0% (up from 25.0%)',
      'Lost: 3 (up from 0)',
      'Won value: ₹3 L (up from ₹1 L)',
      'Open value: ₹37,000 (down from ₹2.97 L)',
      'Median time to first contact: 1 h 30 min (down from 3 h)',
      'Follow-ups done on time: 40.0% (down from 100.0%)',
      'Top source: Website (1 converted, 3 new)',
    ]);
  });

  test('ends with the ranked team', async () => {
    expect((await shareLines()).slice(11)).toEqual([
      '',
      'Team',
      '1. Anita Agent: 1 converted, 2 handled, 2 follow-ups done',
      '2. Olivia Owner: 1 converted, 5 handled, 1 follow-up done',
      '3. Bala Agent: 0 converted, 0 handled, 0 follow-ups done',
      '4. Manoj Manager: 0 converted, 0 handled, 0 follow-ups done',
    ]);
  });

  test("covers only an agent's leads", async () => {
    expect(await shareLines({ userId: AGENT_ID })).toEqual([
      "Acme Solar, Anita Agent's leads: 6–12 Apr 2026",
      '',
      'New leads: 2 (up from 1)',
      'Converted: 2 (up from 0)',
      'Conversion rate: 100.0% (up from 0.0%)',
      'Lost: 0 (no change)',
      'Won value: ₹3 L (up from ₹0)',
      'Open value: ₹30,000 (down from ₹2.5 L)',
      'Median time to first contact: 1 day (up from 2 h)',
      'Follow-ups done on time: 50.0%',
      'Top source: Website (1 converted, 1 new)',
    ]);
  });

  test('omits a deleted lead and its follow-ups', async () => {
    const leads = REPORT_LEADS.map(lead => ({ ...lead, deleted: lead.name === 'F' }));

    expect(await shareLines({ leads })).toEqual(
      expect.arrayContaining([
        'New leads: 4 (no change)',
        'Follow-ups done on time: 50.0% (down from 100.0%)',
      ]),
    );
  });
});

describe('the spreadsheet', () => {
  async function shareSheets(options) {
    const controls = await shareReport(shareReportSpreadsheet, options);
    return readXlsxSheets(controls.getSharedFiles()[0]);
  }

  test('has the figures of both weeks as numbers', async () => {
    expect((await shareSheets()).Summary).toEqual([
      ['Acme Solar', '6–12 Apr 2026', '30 Mar – 5 Apr 2026'],
      ['New leads', 5, 4],
      ['Converted', 2, 1],
      ['Conversion rate (%)', 40, 25],
      ['Lost', 3, 0],
      ['Won value (INR)', 300000.3, 100000],
      ['Open value (INR)', 37000, 297000.1],
      ['Median time to first contact (minutes)', 90, 180],
      ['Follow-ups done on time (%)', 40, 100],
    ]);
  });

  test('has a row for each day', async () => {
    expect((await shareSheets())['Over time']).toEqual([
      ['When', 'New leads', 'Converted'],
      ['Monday 6 April', 2, 0],
      ['Tuesday 7 April', 0, 1],
      ['Wednesday 8 April', 2, 0],
      ['Thursday 9 April', 0, 0],
      ['Friday 10 April', 0, 0],
      ['Saturday 11 April', 0, 0],
      ['Sunday 12 April', 1, 1],
    ]);
  });

  test('has a row for each source', async () => {
    expect((await shareSheets()).Sources).toEqual([
      ['Source', 'New leads', 'Converted', 'Conversion rate (%)'],
      ['Website', 3, 1, 33.3],
      ['Referral', 2, 0, 0],
      ['Call', 0, 1, null],
    ]);
  });

  test('has a row for each member', async () => {
    expect((await shareSheets()).Team).toEqual([
      ['Teammate', 'Leads handled', 'Conversions', 'Follow-ups done'],
      ['Anita Agent', 2, 1, 2],
      ['Olivia Owner', 5, 1, 1],
      ['Bala Agent', 0, 0, 0],
      ['Manoj Manager', 0, 0, 0],
    ]);
  });

  test('has no Team sheet for an agent', async () => {
    expect(await shareSheets({ userId: AGENT_ID })).not.toHaveProperty('Team');
  });

  test('has a row for each lost reason', async () => {
    expect((await shareSheets())['Lost reasons']).toEqual([
      ['Reason', 'Leads'],
      [expect.stringMatching(/^price$/i), 2],
      ['No reason given', 1],
    ]);
  });
});

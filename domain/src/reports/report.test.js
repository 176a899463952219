import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { buildLead } from '../testing/recordFactories.js';
import { parseLocalTime, REPORT_FOLLOW_UPS, REPORT_LEADS } from '../testing/reportRecords.js';
import { getPeriod } from './periods.js';
import { buildReport } from './report.js';

const NOW = parseLocalTime('04-13 12:00');

beforeEach(() => {
  process.env.TZ = 'Asia/Kolkata';
});

function buildTestReport({ type = 'week', time = '04-06 10:00', leads = REPORT_LEADS } = {}) {
  const period = getPeriod(type, parseLocalTime(time));
  return buildReport({ leads, followUps: REPORT_FOLLOW_UPS }, period, NOW);
}

function listNames(leads) {
  return leads.map(lead => lead.name);
}

function listLeadNames(followUps) {
  return followUps.map(({ leadId }) => REPORT_LEADS.find(lead => lead.id === leadId).name);
}

describe('created leads', () => {
  test('run from Monday 00:00 to Sunday 23:59', () => {
    assert.deepEqual(listNames(buildTestReport().summary.createdLeads), ['E', 'F', 'G', 'H', 'I']);
  });

  test('of the week of 30 March include one from noon on Sunday 5 April', () => {
    const { summary } = buildTestReport({ time: '03-30 10:00' });

    assert.deepEqual(listNames(summary.createdLeads), ['A', 'B', 'C', 'D']);
  });

  const cases = [
    ['Asia/Kolkata', 'day', '04-01', 1],
    ['Asia/Kolkata', 'day', '03-31', 0],
    ['Asia/Kolkata', 'month', '04-15', 1],
    ['Asia/Kolkata', 'month', '03-15', 0],
    ['Europe/London', 'month', '03-15', 1],
    ['America/Los_Angeles', 'month', '04-15', 0],
  ];
  for (const [timeZone, type, date, expectedCount] of cases) {
    test(`at 2026-03-31T19:00Z number ${expectedCount} in the ${type} of ${date} in ${timeZone}`, () => {
      process.env.TZ = timeZone;
      const leads = [buildLead({ createdAt: '2026-03-31T19:00:00.000Z' })];

      const { summary } = buildTestReport({ type, time: `${date} 12:00`, leads });

      assert.equal(summary.createdLeads.length, expectedCount);
    });
  }
});

describe('conversion', () => {
  test('includes a lead that was created in an earlier period', () => {
    assert.deepEqual(listNames(buildTestReport().summary.convertedLeads), ['B', 'E']);
  });

  test('has a rate of converted over created', () => {
    assert.equal(buildTestReport().summary.conversionRate, 40);
  });

  test('has no rate in a period without new leads', () => {
    const { summary } = buildTestReport({ type: 'day', time: '04-07 10:00' });

    assert.deepEqual([listNames(summary.convertedLeads), summary.conversionRate], [['B'], null]);
  });

  test('is split by source, most created first', () => {
    const rows = buildTestReport().sources.map(row => [
      row.source,
      row.createdLeads.length,
      row.convertedLeads.length,
      row.conversionRate,
    ]);

    assert.deepEqual(rows, [
      ['website', 3, 1, 33.3],
      ['referral', 2, 0, 0],
      ['call', 0, 1, null],
    ]);
  });
});

describe('the time series', () => {
  function listCounts(field, reportOptions) {
    return buildTestReport(reportOptions).timeSeries.map(point => point[field]);
  }

  test('counts created leads on each day of a week', () => {
    assert.deepEqual(listCounts('createdCount'), [2, 0, 2, 0, 0, 0, 1]);
  });

  test('counts converted leads on each day of a week', () => {
    assert.deepEqual(listCounts('convertedCount'), [0, 1, 0, 0, 0, 0, 1]);
  });

  test('counts each week of a month', () => {
    assert.deepEqual(listCounts('createdCount', { type: 'month' }), [3, 5, 1, 0, 0]);
  });

  test('counts each 4 hours of a day', () => {
    const counts = listCounts('createdCount', { type: 'day', time: '04-08 10:00' });

    assert.deepEqual(counts, [0, 0, 1, 1, 0, 0]);
  });
});

describe('value', () => {
  test('won is the exact sum of the converted leads', () => {
    assert.equal(buildTestReport().summary.wonValue, 300000.3);
  });

  test('open omits closed leads and leads created later', () => {
    assert.equal(buildTestReport().summary.openValue, 37000);
  });

  test('open includes leads that closed after the period', () => {
    assert.equal(buildTestReport({ time: '03-30 10:00' }).summary.openValue, 297000.1);
  });
});

test('lost reasons ignore case and come most frequent first', () => {
  const rows = buildTestReport().lostReasons.map(({ reason, leads }) => [reason, listNames(leads)]);

  assert.deepEqual(rows, [
    ['Price', ['F', 'G']],
    [null, ['C']],
  ]);
});

describe('the median time to first contact', () => {
  test('covers the new leads that were contacted', () => {
    assert.equal(buildTestReport().summary.medianContactMinutes, 90);
  });

  test('is null when none was contacted', () => {
    assert.equal(buildTestReport({ time: '04-13 10:00' }).summary.medianContactMinutes, null);
  });

  test('counts a contact before createdAt as 0 minutes', () => {
    const lead = buildLead({
      createdAt: parseLocalTime('04-07 10:00'),
      firstContactAt: parseLocalTime('04-07 09:00'),
    });

    assert.equal(buildTestReport({ leads: [lead] }).summary.medianContactMinutes, 0);
  });
});

describe('follow-ups', () => {
  test('are on time when done early or within 24 hours', () => {
    assert.deepEqual(listLeadNames(buildTestReport().summary.onTimeFollowUps), ['B', 'E']);
  });

  test('are late when done later or still missed', () => {
    assert.deepEqual(listLeadNames(buildTestReport().summary.lateFollowUps), ['F', 'H', 'H']);
  });

  test('have a rate that ignores cancelled ones and those not yet missed', () => {
    assert.equal(buildTestReport().summary.onTimeRate, 40);
  });

  test('have no rate while all are upcoming', () => {
    assert.equal(buildTestReport({ time: '04-13 10:00' }).summary.onTimeRate, null);
  });
});

test('previousSummary has the figures of the period before', () => {
  const { conversionRate, wonValue, medianContactMinutes, onTimeRate } =
    buildTestReport().previousSummary;

  assert.deepEqual(
    { conversionRate, wonValue, medianContactMinutes, onTimeRate },
    { conversionRate: 25, wonValue: 100000, medianContactMinutes: 180, onTimeRate: 100 },
  );
});

test('only the period that contains now is in progress', () => {
  const reports = [buildTestReport(), buildTestReport({ time: '04-13 10:00' })];

  assert.deepEqual(
    reports.map(report => report.isInProgress),
    [false, true],
  );
});

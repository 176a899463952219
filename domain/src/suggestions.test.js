import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { getSuggestedDueAt, listSuggestions } from './suggestions.js';
import { AGENT_ID, buildFollowUp, buildLead, OWNER_ID } from './testing/recordFactories.js';

const NOW = '2026-04-10T06:30:00.000Z';

function listSuggestedNames(leads, { followUps = [], dismissals = [] } = {}) {
  return listSuggestions({ leads, followUps, dismissals, userId: OWNER_ID, now: NOW }).map(
    ({ lead }) => lead.name,
  );
}

function isSuggested(lead, options) {
  return listSuggestedNames([lead], options).length === 1;
}

describe('listSuggestions', () => {
  const thresholdCases = [
    ['new', 'createdAt', '2026-04-09T06:30:00.000Z', true],
    ['new', 'createdAt', '2026-04-09T06:30:00.001Z', false],
    ['proposal', 'lastContactAt', '2026-04-08T06:30:00.000Z', true],
    ['proposal', 'lastContactAt', '2026-04-08T06:30:00.001Z', false],
    ['contacted', 'lastContactAt', '2026-04-07T06:30:00.000Z', true],
    ['contacted', 'lastContactAt', '2026-04-07T06:30:00.001Z', false],
    ['qualified', 'lastContactAt', '2026-04-07T06:30:00.000Z', true],
    ['qualified', 'lastContactAt', '2026-04-07T06:30:00.001Z', false],
    // Without a lastContactAt, createdAt takes its place.
    ['contacted', 'createdAt', '2026-04-07T06:30:00.000Z', true],
    ['contacted', 'createdAt', '2026-04-07T06:30:00.001Z', false],
  ];
  for (const [status, field, timestamp, expected] of thresholdCases) {
    test(`${expected ? 'includes' : 'omits'} a ${status} lead with ${field} ${timestamp}`, () => {
      assert.equal(isSuggested(buildLead({ status, [field]: timestamp })), expected);
    });
  }

  for (const status of ['converted', 'lost']) {
    test(`omits a ${status} lead`, () => {
      assert.equal(isSuggested(buildLead({ status })), false);
    });
  }

  test('ignores lastContactAt while the status is new', () => {
    assert.equal(isSuggested(buildLead({ status: 'new', lastContactAt: NOW })), true);
  });

  test('includes an unassigned lead', () => {
    assert.equal(isSuggested(buildLead({ assigneeId: null })), true);
  });

  test("omits a colleague's lead", () => {
    assert.equal(isSuggested(buildLead({ assigneeId: AGENT_ID })), false);
  });

  const followUpCases = [
    ['in the future', { dueAt: '2026-04-11T06:30:00.000Z' }, false],
    ['exactly 24 hours late', { dueAt: '2026-04-09T06:30:00.000Z' }, false],
    ['more than 24 hours late', { dueAt: '2026-04-09T06:29:59.999Z' }, true],
    ['done', { dueAt: NOW, state: 'done' }, true],
    ['cancelled', { dueAt: NOW, state: 'cancelled' }, true],
  ];
  for (const [description, fields, expected] of followUpCases) {
    test(`${expected ? 'includes' : 'omits'} a lead whose follow-up is ${description}`, () => {
      const lead = buildLead();
      const followUps = [buildFollowUp({ leadId: lead.id, ...fields })];

      assert.equal(isSuggested(lead, { followUps }), expected);
    });
  }

  const dismissalCases = [
    ['exactly 3 days ago', '2026-04-07T06:30:00.000Z', true],
    ['less than 3 days ago', '2026-04-07T06:30:00.001Z', false],
  ];
  for (const [description, dismissedAt, expected] of dismissalCases) {
    test(`${expected ? 'includes' : 'omits'} a lead that was dismissed ${description}`, () => {
      const lead = buildLead();

      assert.equal(isSuggested(lead, { dismissals: [{ leadId: lead.id, dismissedAt }] }), expected);
    });
  }

  test('orders by priority, then by idle time', () => {
    const leads = [
      buildLead({ name: 'Recent', createdAt: '2026-04-08T00:00:00.000Z' }),
      buildLead({ name: 'Old', createdAt: '2026-04-01T00:00:00.000Z' }),
      buildLead({ name: 'Hot', createdAt: '2026-04-09T00:00:00.000Z', priority: 'hot' }),
    ];

    assert.deepEqual(listSuggestedNames(leads), ['Hot', 'Old', 'Recent']);
  });
});

describe('getSuggestedDueAt', () => {
  const contactedLead = buildLead({ status: 'contacted' });

  beforeEach(() => {
    process.env.TZ = 'Asia/Kolkata';
  });

  test('returns 1 hour from now for a new lead', () => {
    assert.equal(getSuggestedDueAt(buildLead({ status: 'new' }), NOW), '2026-04-10T07:30:00.000Z');
  });

  test('returns tomorrow at 10:00 for a contacted lead', () => {
    assert.equal(getSuggestedDueAt(contactedLead, NOW), '2026-04-11T04:30:00.000Z');
  });

  test('counts tomorrow from the local date when it is ahead of the UTC date', () => {
    const dueAt = getSuggestedDueAt(contactedLead, '2026-03-31T19:00:00.000Z');

    assert.equal(dueAt, '2026-04-02T04:30:00.000Z');
  });

  test('returns 10:00 local time on the day that daylight saving starts', () => {
    process.env.TZ = 'Europe/London';

    const dueAt = getSuggestedDueAt(contactedLead, '2026-03-28T12:00:00.000Z');

    assert.equal(dueAt, '2026-03-29T09:00:00.000Z');
  });
});

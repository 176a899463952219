import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createTestEngine, NOW } from '../testing/createTestEngine.js';
import { AGENT_ID, buildLead, ORG_ID, OWNER_ID } from '../testing/recordFactories.js';

const NEW_LEAD = { name: 'Asha', phone: '098000 00001' };

describe('validation', () => {
  test("normalizes the phone with the organization's country", () => {
    const engine = createTestEngine();

    engine.processItem('lead', NEW_LEAD);

    assert.equal(engine.getOnlyRecord('lead').phone, '+919800000001');
  });

  test('ignores a forged createdBy and orgId', () => {
    const engine = createTestEngine();

    engine.processItem('lead', { ...NEW_LEAD, createdBy: AGENT_ID, orgId: AGENT_ID });

    const { createdBy, orgId } = engine.getOnlyRecord('lead');
    assert.deepEqual({ createdBy, orgId }, { createdBy: OWNER_ID, orgId: ORG_ID });
  });

  test('rejects a name of 121 characters with a message for that field', () => {
    const result = createTestEngine().processItem('lead', { ...NEW_LEAD, name: 'a'.repeat(121) });

    assert.deepEqual(result.error.details, { name: 'Use at most 120 characters.' });
  });

  test('counts an emoji as one character', () => {
    const result = createTestEngine().processItem('lead', { ...NEW_LEAD, name: '🙏'.repeat(120) });

    assert.equal(result.status, 'ok');
  });

  test('removes NUL from a name and keeps its joiners', () => {
    const engine = createTestEngine();

    engine.processItem('lead', { ...NEW_LEAD, name: 'a\0b\u200Cc\u200Dd' });

    assert.equal(engine.getOnlyRecord('lead').name, 'ab\u200Cc\u200Dd');
  });

  test('rejects an object in a text field', () => {
    const result = createTestEngine().processItem('lead', { ...NEW_LEAD, name: { toString: 1 } });

    assert.equal(result.error.code, 'validation_failed');
  });

  test('rejects a new lead without a phone', () => {
    const result = createTestEngine().processItem('lead', { name: 'Asha' });

    assert.deepEqual(result.error.details, { phone: 'This is required.' });
  });

  test('rejects an Activity of a kind other than call', () => {
    const lead = buildLead();

    const result = createTestEngine({ lead: [lead] }).processItem('activity', {
      leadId: lead.id,
      kind: 'assigned',
    });

    assert.equal(result.error.code, 'validation_failed');
  });

  test('rejects a day that does not exist', () => {
    const result = createTestEngine().processItem('followUp', { dueAt: '2027-02-30T10:00:00Z' });

    assert.deepEqual(result.error.details, { dueAt: 'Choose a valid date and time.' });
  });

  test('rejects a write to a membership', () => {
    const result = createTestEngine().processItem('membership', { role: 'owner' });

    assert.equal(result.error.code, 'unsupported_operation');
  });
});

describe('clock skew', () => {
  const SLOW_CLOCK = { sentAt: '2026-04-10T09:00:00.000Z' };

  function getCreatedAt(updatedAt, options) {
    const engine = createTestEngine();
    engine.processItem('lead', { ...NEW_LEAD, updatedAt }, options);
    return engine.getOnlyRecord('lead').createdAt;
  }

  test('keeps the time of an offline edit', () => {
    assert.equal(
      getCreatedAt('2026-04-05T06:30:00.000Z', { sentAt: NOW }),
      '2026-04-05T06:30:00.000Z',
    );
  });

  test('corrects a clock that is three hours slow', () => {
    assert.equal(getCreatedAt('2026-04-10T08:00:00.000Z', SLOW_CLOCK), '2026-04-10T11:00:00.000Z');
  });

  test('limits a future time to now', () => {
    assert.equal(getCreatedAt('2031-01-01T00:00:00.000Z'), NOW);
  });

  test('does not correct an item that uses server time', () => {
    assert.equal(
      getCreatedAt('2026-04-10T08:00:00.000Z', { ...SLOW_CLOCK, usesServerTime: true }),
      '2026-04-10T08:00:00.000Z',
    );
  });

  test('does not shift dueAt', () => {
    const lead = buildLead();
    const engine = createTestEngine({ lead: [lead] });

    engine.processItem(
      'followUp',
      { leadId: lead.id, dueAt: '2026-04-11T04:30:00.000Z' },
      SLOW_CLOCK,
    );

    assert.equal(engine.getOnlyRecord('followUp').dueAt, '2026-04-11T04:30:00.000Z');
  });
});

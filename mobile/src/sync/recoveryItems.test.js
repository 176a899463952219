import { createTestEngine } from '@leadlark/domain/testing/createTestEngine';
import {
  AGENT_ID,
  buildFollowUp,
  buildLead,
  OWNER_ID,
} from '@leadlark/domain/testing/recordFactories';
import { buildRecoveryItems } from './recoveryItems.js';

const MONDAY = '2026-04-06T10:00:00.000Z';
const TUESDAY = '2026-04-07T10:00:00.000Z';

/** Uploads record to a server that has serverRecords. Returns the results and the stored record. */
function uploadRecord(entity, record, { serverRecords = {}, userId = OWNER_ID } = {}) {
  const engine = createTestEngine(serverRecords);
  const records = Object.fromEntries(
    ['lead', 'followUp', 'membership', 'category', 'tag'].map(name => [
      name,
      new Map(engine.listRecords(name).map(row => [row.id, row])),
    ]),
  );
  const actor = engine.listRecords('membership').find(member => member.userId === userId);
  const results = buildRecoveryItems([{ entity, record }], { records, actor }).map(item =>
    engine.processItem(item.entity, item.payload, { ...item, userId }),
  );
  return { engine, results, storedRecord: engine.getRecord(entity, record.id) };
}

test("keeps a colleague's edit of another field", () => {
  const lead = buildLead({
    priority: 'hot',
    updatedAt: TUESDAY,
    fieldUpdatedAt: { priority: TUESDAY },
  });
  const serverLead = buildLead({
    id: lead.id,
    notes: 'Colleague',
    fieldUpdatedAt: { notes: MONDAY },
  });

  const { storedRecord } = uploadRecord('lead', lead, { serverRecords: { lead: [serverLead] } });

  expect(storedRecord).toMatchObject({ priority: 'hot', notes: 'Colleague' });
});

test('keeps a value that loses to a later edit in a conflict Activity', () => {
  const lead = buildLead({ notes: 'Recovered', fieldUpdatedAt: { notes: MONDAY } });
  const serverLead = buildLead({ id: lead.id, notes: 'Later', fieldUpdatedAt: { notes: TUESDAY } });

  const { engine } = uploadRecord('lead', lead, { serverRecords: { lead: [serverLead] } });

  expect(engine.findActivity('conflict').detail.overwrittenValues).toEqual({ notes: 'Recovered' });
});

test('recreates a converted lead with its original times', () => {
  const lead = buildLead({
    status: 'converted',
    createdAt: MONDAY,
    fieldUpdatedAt: { status: TUESDAY },
  });

  const { storedRecord } = uploadRecord('lead', lead);

  expect(storedRecord).toMatchObject({ createdAt: MONDAY, convertedAt: TUESDAY });
});

test('recreates a completed follow-up with its original times', () => {
  const lead = buildLead();
  const followUp = buildFollowUp({
    leadId: lead.id,
    state: 'done',
    createdAt: MONDAY,
    fieldUpdatedAt: { state: TUESDAY },
  });

  const { storedRecord } = uploadRecord('followUp', followUp, { serverRecords: { lead: [lead] } });

  expect(storedRecord).toMatchObject({ createdAt: MONDAY, completedAt: TUESDAY });
});

test('reopens a lead that the server has as lost', () => {
  const lead = buildLead({ status: 'proposal', fieldUpdatedAt: { status: TUESDAY } });
  const serverLead = buildLead({ id: lead.id, status: 'lost' });

  const { storedRecord } = uploadRecord('lead', lead, { serverRecords: { lead: [serverLead] } });

  expect(storedRecord.status).toBe('proposal');
});

test("sends nothing for a manager's deletion that an agent may not repeat", () => {
  const serverLead = buildLead({ assigneeId: AGENT_ID, createdBy: OWNER_ID });
  const lead = { ...serverLead, deleted: true, fieldUpdatedAt: { deleted: MONDAY } };

  const { results } = uploadRecord('lead', lead, {
    serverRecords: { lead: [serverLead] },
    userId: AGENT_ID,
  });

  expect(results).toEqual([]);
});

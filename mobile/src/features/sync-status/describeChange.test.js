import { buildFollowUp, buildLead, buildTemplate } from '@leadlark/domain/testing/recordFactories';
import { describeOutboxItem, describeRecoveredRecord } from './describeChange.js';

const lead = buildLead({ name: 'Asha Verma' });
const followUp = buildFollowUp({ leadId: lead.id });
const template = buildTemplate({ title: 'Greeting' });
const records = {
  lead: new Map([[lead.id, lead]]),
  followUp: new Map([[followUp.id, followUp]]),
  template: new Map([[template.id, template]]),
};

test('names the edited fields of a lead', () => {
  const item = {
    entity: 'lead',
    op: 'upsert',
    payload: { id: lead.id, status: 'lost', assigneeId: null },
    previousValues: { status: 'new', assigneeId: lead.assigneeId },
  };

  expect(describeOutboxItem(item, records).action).toBe('Lead edited: status, assignee');
});

test('names the lead of a completed follow-up', () => {
  const item = {
    entity: 'followUp',
    op: 'upsert',
    payload: { id: followUp.id, state: 'done' },
    previousValues: { state: 'scheduled' },
  };

  expect(describeOutboxItem(item, records)).toMatchObject({
    subject: 'Asha Verma',
    action: 'Follow-up completed',
  });
});

test('names a deleted template by its title', () => {
  const item = { entity: 'template', op: 'delete', payload: { id: template.id } };

  expect(describeOutboxItem(item, records)).toMatchObject({
    subject: 'Greeting',
    action: 'Template deleted',
  });
});

test('keeps the text of a message whose lead has left the device', () => {
  const item = {
    entity: 'message',
    op: 'upsert',
    payload: { leadId: 'absent', body: 'Quote sent' },
  };

  expect(describeOutboxItem(item, records)).toMatchObject({
    subject: 'A lead that is no longer available',
    text: 'Quote sent',
  });
});

test('names the lead of a recovered follow-up when that lead was recovered too', () => {
  const recoveredLead = buildLead({ name: 'Imran Khan' });
  const recoveredRecordsById = new Map([[`lead/${recoveredLead.id}`, { record: recoveredLead }]]);
  const record = buildFollowUp({ leadId: recoveredLead.id });

  const { subject } = describeRecoveredRecord(
    { entity: 'followUp', record },
    records,
    recoveredRecordsById,
  );

  expect(subject).toBe('Imran Khan');
});

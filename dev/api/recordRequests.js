import { SYNCED_ENTITIES } from '@leadlark/domain/constants';
import { MAX_BATCH_SIZE } from '@leadlark/domain/limits';
import { addDays } from 'date-fns/addDays';
import { buildOutboxItem } from './outboxItems.js';

const FIRST_GENERATED_PHONE_NUMBER = 9800010001;

export function createRecordRequests(sendRequest) {
  let nextPhoneNumber = FIRST_GENERATED_PHONE_NUMBER;

  /** Returns one result per item. */
  async function pushItems(actor, items) {
    const results = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += MAX_BATCH_SIZE) {
      const body = { items: items.slice(startIndex, startIndex + MAX_BATCH_SIZE) };
      const response = await sendRequest(actor, 'POST /sync/outbox', { body });
      results.push(...response.results);
    }
    return results;
  }

  /** Returns the payloads, or throws unless every result is `ok`. */
  async function applyItems(actor, items) {
    const results = await pushItems(actor, items);
    const failedIndex = results.findIndex(result => result.status !== 'ok');
    if (failedIndex !== -1) {
      const [item, result] = [items[failedIndex], results[failedIndex]];
      throw new Error(`outbox item ${JSON.stringify(item)} has result ${JSON.stringify(result)}`);
    }
    return items.map(item => item.payload);
  }

  /** Returns every record that actor can see, as an array per entity. */
  async function pullRecords(actor) {
    const records = Object.fromEntries(SYNCED_ENTITIES.map(entity => [entity, []]));
    let page = { hasMore: true };
    while (page.hasMore) {
      const query = { since: page.cursor, snapshotAt: page.snapshotAt };
      page = await sendRequest(actor, 'GET /sync', { query });
      for (const entity of SYNCED_ENTITIES) {
        records[entity].push(...page.changes[entity]);
      }
    }
    return records;
  }

  async function saveRecord(actor, entity, fields) {
    const [payload] = await applyItems(actor, [buildOutboxItem(entity, fields)]);
    return payload;
  }

  /** As in the lead form, a lead is assigned to its creator unless `assigneeId` is given. */
  function createLeads(actor, leads) {
    const items = leads.map(fields =>
      buildOutboxItem('lead', {
        name: 'Priya Sharma',
        phone: `+91${nextPhoneNumber++}`,
        assigneeId: actor.userId,
        ...fields,
      }),
    );
    return applyItems(actor, items);
  }

  return {
    pushItems,
    applyItems,
    pullRecords,
    saveRecord,
    createLeads,
    createLead: async (actor, fields = {}) => (await createLeads(actor, [fields]))[0],
    updateLead: (actor, lead, fields) => saveRecord(actor, 'lead', { id: lead.id, ...fields }),
    deleteLead: (actor, lead) =>
      applyItems(actor, [buildOutboxItem('lead', { id: lead.id }, { op: 'delete' })]),
    createFollowUp: (actor, lead, fields) =>
      saveRecord(actor, 'followUp', { leadId: lead.id, dueAt: addDays(new Date(), 1), ...fields }),
    createMessage: (actor, lead, fields) =>
      saveRecord(actor, 'message', { leadId: lead.id, body: 'Hello', ...fields }),
    createCall: (actor, lead, fields) =>
      saveRecord(actor, 'activity', { leadId: lead.id, kind: 'call', ...fields }),
  };
}

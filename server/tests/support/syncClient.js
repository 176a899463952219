import assert from 'node:assert/strict';
import { buildItem, buildLeadItem } from './outboxItems.js';

export function listIds(records) {
  return records.map(record => record.id);
}

/** Returns the result of each item. */
export async function sendItems(server, actor, items, { sentAt } = {}) {
  const request = server.request('POST', '/sync/outbox', actor).send({ items, sentAt });
  const { body } = await request.expect(200);
  return body.results;
}

export async function sendItem(server, actor, item, options) {
  const [result] = await sendItems(server, actor, [item], options);
  return result;
}

/** Sends items that must succeed, and returns the ids of their records. */
export async function applyItems(server, actor, items) {
  const results = await sendItems(server, actor, items);
  assert.deepEqual(
    results.filter(result => result.status !== 'ok'),
    [],
  );
  return items.map(item => item.payload.id);
}

/** Sends one upsert that must succeed, and returns the id of its record. */
export async function saveRecord(server, actor, entity, values) {
  const [id] = await applyItems(server, actor, [buildItem(entity, 'upsert', values)]);
  return id;
}

export async function createLead(server, actor, values) {
  const [leadId] = await applyItems(server, actor, [buildLeadItem(values)]);
  return leadId;
}

/** Pulls the page that follows previousPage, or the first page. */
export async function pullPage(server, actor, previousPage = {}, { limit } = {}) {
  const query = { since: previousPage.cursor, snapshotAt: previousPage.snapshotAt, limit };
  const { body } = await server.request('GET', '/sync', actor).query(query).expect(200);
  return body;
}

export async function pullAllPages(server, actor, previousPage, options) {
  const pages = [await pullPage(server, actor, previousPage, options)];
  while (pages.at(-1).hasMore) {
    pages.push(await pullPage(server, actor, pages.at(-1), options));
  }
  return pages;
}

/** Returns every record of entity that the actor can see. */
export async function pullRecords(server, actor, entity) {
  const pages = await pullAllPages(server, actor);
  return pages.flatMap(page => page.changes[entity]);
}

export async function pullActivities(server, actor, kind) {
  const activities = await pullRecords(server, actor, 'activity');
  return activities.filter(activity => activity.kind === kind);
}

export async function pullActiveLeads(server, member) {
  const leads = await pullRecords(server, member, 'lead');
  return leads.filter(lead => !lead.deleted);
}

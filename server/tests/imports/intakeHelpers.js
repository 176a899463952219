import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createInboxPushSender } from '../../src/push/createInboxPushSender.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

export function startIntakeServer(options) {
  return startTestServer({ pushSender: createInboxPushSender(), ...options });
}

/** Returns the rows of an entity that the member's device receives in its first page. */
export async function pullRecords(server, member, entity) {
  const { body } = await server.request('GET', '/sync', member).expect(200);
  return body.changes[entity];
}

export async function pullActiveLeads(server, member) {
  const leads = await pullRecords(server, member, 'lead');
  return leads.filter(lead => !lead.deleted);
}

/** Sends one outbox item and returns the id of its record. */
export async function pushRecord(server, member, entity, values) {
  const payload = { id: randomUUID(), updatedAt: new Date().toISOString(), ...values };
  const items = [{ id: randomUUID(), entity, op: 'upsert', payload }];
  const { body } = await server.request('POST', '/sync/outbox', member).send({ items }).expect(200);
  assert.equal(body.results[0].status, 'ok');
  return payload.id;
}

export async function listAlertTitles(server, member) {
  const { rows } = await server.pool.query(
    'SELECT title FROM inbox_messages WHERE user_id = $1 ORDER BY created_at',
    [member.userId],
  );
  return rows.map(row => row.title);
}

export function uploadFile(server, member, { path = '/imports/preview', file, options = {} }) {
  return server
    .request('POST', path, member)
    .field('options', JSON.stringify(options))
    .attach('file', file, 'leads.csv');
}

/** Returns the id of the started import. */
export async function startImport(server, member, file, options = {}) {
  const { body } = await uploadFile(server, member, { file }).expect(200);
  await server.request('POST', `/imports/${body.importId}/start`, member).send(options).expect(202);
  return body.importId;
}

export function waitForImportStatus(server, member, importId, status) {
  return waitUntil(async () => {
    const { body } = await server.request('GET', `/imports/${importId}`, member).expect(200);
    return body.leadImport.status === status && body.leadImport;
  });
}

export async function completeImport(server, member, file, options) {
  const importId = await startImport(server, member, file, options);
  return waitForImportStatus(server, member, importId, 'completed');
}

export async function completeUndo(server, member, importId) {
  await server.request('POST', `/imports/${importId}/undo`, member).expect(202);
  return waitForImportStatus(server, member, importId, 'undone');
}

export async function createCaptureToken(server, member, assigneeIds) {
  const { body } = await server
    .request('POST', '/capture-tokens', member)
    .send({ assigneeIds })
    .expect(201);
  return { ...body, path: `/capture/${body.token}` };
}

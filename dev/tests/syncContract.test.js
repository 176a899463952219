// Component tests rely on the in-memory server, so it must answer as the real server does.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { buildOutboxItem } from '../api/outboxItems.js';
import { startInMemoryTarget, startPostgresTarget } from './support/contractTargets.js';

const getNames = records => records.map(record => record.name);

function defineContractTests(startTarget) {
  let target;
  let api;

  before(async () => {
    target = await startTarget();
    api = target.api;
  });
  after(() => target.close());

  function pullPage(actor, previousPage = {}) {
    const query = { since: previousPage.cursor, snapshotAt: previousPage.snapshotAt };
    return api.sendRequest(actor, 'GET /sync', { query });
  }

  test('returns a created lead with its defaults and no server-only field', async () => {
    const { owner } = await target.createTeam();
    const updatedAt = '2025-01-06T10:00:00.000Z';
    const fields = { name: 'Priya Sharma', phone: '098000 00001', value: '250000', updatedAt };
    const { id } = await api.saveRecord(owner, 'lead', fields);

    const { changes } = await pullPage(owner);

    assert.deepEqual(changes.lead, [
      {
        id,
        orgId: owner.orgId,
        name: 'Priya Sharma',
        phone: '+919800000001',
        email: null,
        source: 'other',
        categoryId: null,
        tagIds: [],
        priority: 'medium',
        status: 'new',
        lostReason: null,
        assigneeId: null,
        createdBy: owner.userId,
        value: '250000.00',
        notes: '',
        distinctLeadIds: [],
        firstContactAt: null,
        lastContactAt: null,
        convertedAt: null,
        convertedBy: null,
        lostAt: null,
        createdAt: updatedAt,
        updatedAt,
        deleted: false,
        deletedAt: null,
        mergedIntoId: null,
        erased: false,
        fieldUpdatedAt: {},
      },
    ]);
  });

  test('returns only the changes after the cursor', async () => {
    const { owner } = await target.createTeam();
    await api.createLead(owner, { name: 'Earlier' });
    const firstPage = await pullPage(owner);
    await api.createLead(owner, { name: 'Later' });

    const { changes } = await pullPage(owner, firstPage);

    assert.deepEqual(getNames(changes.lead), ['Later']);
  });

  test('does not apply a repeated item again', async () => {
    const { owner } = await target.createTeam();
    const item = buildOutboxItem('lead', { name: 'Priya Sharma', phone: '+919800000001' });
    await api.pushItems(owner, [item]);
    const firstPage = await pullPage(owner);

    const results = await api.pushItems(owner, [item]);

    assert.deepEqual(results, [{ id: item.id, status: 'ok' }]);
    assert.deepEqual((await pullPage(owner, firstPage)).changes.lead, []);
  });

  test('rejects an invalid item without failing its batch', async () => {
    const { owner } = await target.createTeam();

    const [invalidResult, validResult] = await api.pushItems(owner, [
      buildOutboxItem('lead', { name: 'Priya Sharma', phone: '12' }),
      buildOutboxItem('lead', { name: 'Amit Shah', phone: '+919800000002' }),
    ]);

    assert.equal(invalidResult.error.code, 'validation_failed');
    assert.equal(validResult.status, 'ok');
  });

  test('reports a conflict for an edit older than the stored value', async () => {
    const { owner } = await target.createTeam();
    const lead = await api.createLead(owner, { updatedAt: '2025-01-06T10:00:00.000Z' });
    await api.updateLead(owner, lead, { priority: 'hot', updatedAt: '2025-01-08T10:00:00.000Z' });
    const olderEdit = { id: lead.id, priority: 'low', updatedAt: '2025-01-07T10:00:00.000Z' };

    const [result] = await api.pushItems(owner, [buildOutboxItem('lead', olderEdit)]);

    assert.equal(result.status, 'conflict');
  });

  test('gives an agent only the leads in their scope', async () => {
    const { owner, agent } = await target.createTeam();
    await api.createLeads(owner, [
      { name: 'Hidden' },
      { name: 'Assigned', assigneeId: agent.userId },
    ]);

    const { changes } = await pullPage(agent);

    assert.deepEqual(getNames(changes.lead), ['Assigned']);
  });

  test('gives an agent no invite code', async () => {
    const { agent } = await target.createTeam();

    const { changes } = await pullPage(agent);

    assert.equal(changes.organization[0].inviteCode, null);
  });

  test("gives a new assignee the lead's earlier messages", async () => {
    const { owner, agent } = await target.createTeam();
    const lead = await api.createLead(owner);
    await api.createMessage(owner, lead, { body: 'Quote sent' });
    const firstPage = await pullPage(agent);
    await api.updateLead(owner, lead, { assigneeId: agent.userId });

    const { changes } = await pullPage(agent, firstPage);

    assert.deepEqual(
      changes.message.map(message => message.body),
      ['Quote sent'],
    );
  });

  test("lists a reassigned lead in the former assignee's removedLeadIds", async () => {
    const { owner, agent } = await target.createTeam();
    const lead = await api.createLead(owner, { assigneeId: agent.userId });
    const firstPage = await pullPage(agent);
    await api.updateLead(owner, lead, { assigneeId: owner.userId });

    const { removedLeadIds } = await pullPage(agent, firstPage);

    assert.deepEqual(removedLeadIds, [lead.id]);
  });

  test('resets the pull after a role change', async () => {
    const { owner, agent } = await target.createTeam();
    const firstPage = await pullPage(agent);
    await target.updateMembership(owner, agent, { role: 'manager' });

    const { resetReason } = await pullPage(agent, firstPage);

    assert.equal(resetReason, 'role_changed');
  });

  test('refuses a deactivated member', async () => {
    const { owner, agent } = await target.createTeam();
    await target.updateMembership(owner, agent, { active: false });

    await assert.rejects(pullPage(agent), { status: 403, code: 'membership_deactivated' });
  });
}

describe('in-memory server', () => defineContractTests(startInMemoryTarget));
describe('PostgreSQL server', () => defineContractTests(startPostgresTarget));

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createTestMember, createTestOwner, createTestTeam } from '../support/accounts.js';
import {
  buildAssignmentItem,
  buildCallItem,
  buildFollowUpItem,
  buildItem,
  buildLeadItem,
  buildLeadUpdateItem,
  buildMessageItem,
  buildSavedViewItem,
} from '../support/outboxItems.js';
import { applyItems, createLead, pullPage, pullRecords, sendItem } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
let team;
let foreignOwner;
let foreignIds;

/** Creates one record of each kind. `creator` creates the lead and the saved view. */
async function createRecords({ manager, creator, assignee }) {
  const [leadId, deletedLeadId, savedViewId] = await applyItems(server, creator, [
    buildLeadItem(),
    buildLeadItem(),
    buildSavedViewItem(),
  ]);
  const [targetLeadId, followUpId, categoryId, tagId, templateId] = await applyItems(
    server,
    manager,
    [
      buildLeadItem(),
      buildFollowUpItem(leadId),
      buildItem('category', 'upsert', { name: 'Home' }),
      buildItem('tag', 'upsert', { name: createTagName() }),
      buildItem('template', 'upsert', { title: 'Hello', body: 'Hi {name}' }),
      buildAssignmentItem(leadId, assignee),
      buildAssignmentItem(deletedLeadId, assignee),
      buildItem('lead', 'delete', { id: deletedLeadId }),
    ],
  );
  const { orgId, userId: managerId } = manager;
  return {
    orgId,
    managerId,
    leadId,
    deletedLeadId,
    targetLeadId,
    followUpId,
    categoryId,
    tagId,
    templateId,
    savedViewId,
  };
}

function createTagName() {
  return randomUUID().slice(0, 18);
}

before(async () => {
  server = await startTestServer();
  const { owner, manager, agent, otherAgent } = await createTestTeam(server);
  const unrelatedAgent = await createTestMember(server, owner);
  team = { owner, manager, creator: agent, assignee: otherAgent, unrelatedAgent };
  foreignOwner = await createTestOwner(server);
  foreignIds = await createRecords({
    manager: foreignOwner,
    creator: foreignOwner,
    assignee: foreignOwner,
  });
});
after(() => server.close());

const MANAGERS = ['owner', 'manager'];
const LEAD_DELETERS = [...MANAGERS, 'creator'];
const LEAD_VIEWERS = [...LEAD_DELETERS, 'assignee'];
const ALL_MEMBERS = [...LEAD_VIEWERS, 'unrelatedAgent'];

const OPERATIONS = [
  ['create a lead', ALL_MEMBERS, () => buildLeadItem()],
  ['edit a lead', LEAD_VIEWERS, ids => buildLeadUpdateItem(ids.leadId, { priority: 'hot' })],
  [
    'assign a lead',
    MANAGERS,
    ids => buildLeadUpdateItem(ids.leadId, { assigneeId: ids.managerId }),
  ],
  ['delete a lead', LEAD_DELETERS, ids => buildItem('lead', 'delete', { id: ids.leadId })],
  ['restore a lead', LEAD_DELETERS, ids => buildItem('lead', 'restore', { id: ids.deletedLeadId })],
  [
    'merge leads',
    MANAGERS,
    ids => buildItem('lead', 'merge', { id: ids.leadId, mergedIntoId: ids.targetLeadId }),
  ],
  ['schedule a follow-up', LEAD_VIEWERS, ids => buildFollowUpItem(ids.leadId)],
  [
    'complete a follow-up',
    LEAD_VIEWERS,
    ids => buildItem('followUp', 'upsert', { id: ids.followUpId, state: 'done' }),
  ],
  [
    'cancel a follow-up',
    LEAD_VIEWERS,
    ids => buildItem('followUp', 'delete', { id: ids.followUpId }),
  ],
  ['log a message', LEAD_VIEWERS, ids => buildMessageItem(ids.leadId)],
  ['log a call', LEAD_VIEWERS, ids => buildCallItem(ids.leadId)],
  ['create a category', MANAGERS, () => buildItem('category', 'upsert', { name: 'Shop' })],
  ['delete a category', MANAGERS, ids => buildItem('category', 'delete', { id: ids.categoryId })],
  ['create a tag', MANAGERS, () => buildItem('tag', 'upsert', { name: createTagName() })],
  ['delete a tag', MANAGERS, ids => buildItem('tag', 'delete', { id: ids.tagId })],
  [
    'edit a template',
    MANAGERS,
    ids => buildItem('template', 'upsert', { id: ids.templateId, body: 'Hello' }),
  ],
  ['delete a template', MANAGERS, ids => buildItem('template', 'delete', { id: ids.templateId })],
  ['create a saved view', ALL_MEMBERS, () => buildSavedViewItem()],
  ['edit a saved view', ['creator'], ids => buildSavedViewItem({ id: ids.savedViewId })],
  [
    'delete a saved view',
    ['creator'],
    ids => buildItem('savedView', 'delete', { id: ids.savedViewId }),
  ],
  [
    'rename the organization',
    MANAGERS,
    ids => buildItem('organization', 'upsert', { id: ids.orgId, name: 'Acme' }),
  ],
];

for (const [operation, allowedMembers, buildOperationItem] of OPERATIONS) {
  for (const member of ALL_MEMBERS) {
    const isAllowed = allowedMembers.includes(member);

    test(`${member} ${isAllowed ? 'can' : 'cannot'} ${operation}`, async () => {
      const item = buildOperationItem(await createRecords(team));

      const result = await sendItem(server, team[member], item);

      assert.equal(result.error?.code ?? result.status, isAllowed ? 'ok' : 'forbidden');
    });
  }
}

const FOREIGN_REFERENCES = [
  [
    'lead.categoryId',
    'invalid_reference',
    () => buildLeadItem({ categoryId: foreignIds.categoryId }),
  ],
  ['lead.tagIds', 'invalid_reference', () => buildLeadItem({ tagIds: [foreignIds.tagId] })],
  ['lead.assigneeId', 'invalid_reference', ids => buildAssignmentItem(ids.leadId, foreignOwner)],
  [
    'lead.mergedIntoId',
    'record_not_found',
    ids => buildItem('lead', 'merge', { id: ids.leadId, mergedIntoId: foreignIds.leadId }),
  ],
  [
    'the id of a merged lead',
    'record_not_found',
    ids => buildItem('lead', 'merge', { id: foreignIds.leadId, mergedIntoId: ids.leadId }),
  ],
  [
    'the id of an edited lead',
    'record_not_found',
    () =>
      buildLeadUpdateItem(
        foreignIds.leadId,
        { notes: 'Edited' },
        { previousValues: { notes: '' } },
      ),
  ],
  [
    'the id of a restored lead',
    'record_not_found',
    () => buildItem('lead', 'restore', { id: foreignIds.deletedLeadId }),
  ],
  ['followUp.leadId', 'record_not_found', () => buildFollowUpItem(foreignIds.leadId)],
  ['message.leadId', 'record_not_found', () => buildMessageItem(foreignIds.leadId)],
  ['activity.leadId', 'record_not_found', () => buildCallItem(foreignIds.leadId)],
  [
    'organization.id',
    'record_not_found',
    () => buildItem('organization', 'upsert', { id: foreignIds.orgId, name: 'Acme' }),
  ],
  ...['lead', 'followUp', 'category', 'tag', 'template', 'savedView'].map(entity => [
    `the id of a deleted ${entity}`,
    'record_not_found',
    () => buildItem(entity, 'delete', { id: foreignIds[`${entity}Id`] }),
  ]),
];

for (const [field, expectedCode, buildReferenceItem] of FOREIGN_REFERENCES) {
  test(`rejects another organization's id as ${field}`, async () => {
    const item = buildReferenceItem(await createRecords(team));

    const result = await sendItem(server, team.owner, item);

    assert.equal(result.error?.code, expectedCode);
  });
}

test("another organization's lead is unaffected by its id in id and distinctLeadIds", async () => {
  const firstPage = await pullPage(server, foreignOwner);

  await createLead(server, team.owner, {
    id: foreignIds.leadId,
    name: 'Ravi Iyer',
    distinctLeadIds: [foreignIds.targetLeadId],
  });

  assert.deepEqual(await pullPage(server, foreignOwner), firstPage);
});

test('ignores a forged createdBy and orgId', async () => {
  const agent = await createTestMember(server, team.owner);

  await createLead(server, agent, { createdBy: team.owner.userId, orgId: foreignIds.orgId });

  const [lead] = await pullRecords(server, agent, 'lead');
  assert.deepEqual([lead.createdBy, lead.orgId], [agent.userId, agent.orgId]);
});

test('ignores a forged userId', async () => {
  const agent = await createTestMember(server, team.owner);
  const leadId = await createLead(server, agent);

  await applyItems(server, agent, [buildMessageItem(leadId, { userId: team.owner.userId })]);

  const [message] = await pullRecords(server, agent, 'message');
  assert.equal(message.userId, agent.userId);
});

test("an agent cannot move a colleague's message to their own lead by reusing its id", async () => {
  const { leadId } = await createRecords(team);
  const [messageId] = await applyItems(server, team.assignee, [buildMessageItem(leadId)]);
  const agent = await createTestMember(server, team.owner);
  const ownLeadId = await createLead(server, agent);

  await sendItem(server, agent, buildMessageItem(ownLeadId, { id: messageId }));

  assert.deepEqual(await pullRecords(server, agent, 'message'), []);
});

test('a membership cannot be changed through the outbox', async () => {
  const item = buildItem('membership', 'upsert', { id: team.creator.membership.id, role: 'owner' });

  const result = await sendItem(server, team.creator, item);

  assert.equal(result.error.code, 'unsupported_operation');
});

import { v4 as createUuid } from 'uuid';
import { processOutboxItem } from '../sync/processOutboxItem.js';
import { createWorkingSet } from '../sync/workingSet.js';
import { buildOrganization, buildTeam, ORG_ID, OWNER_ID } from './recordFactories.js';

export const NOW = '2026-04-10T12:00:00.000Z';

/** Processes outbox items against records, in an organization with the team of buildTeam. */
export function createTestEngine(records = {}) {
  const allRecords = { organization: [buildOrganization()], membership: buildTeam(), ...records };
  const workingSet = createWorkingSet(
    Object.fromEntries(
      Object.entries(allRecords).map(([entity, rows]) => [
        entity,
        new Map(rows.map(row => [row.id, row])),
      ]),
    ),
  );

  function processItem(entity, payload, { userId = OWNER_ID, now = NOW, sentAt, ...item } = {}) {
    const actor = allRecords.membership.find(membership => membership.userId === userId);
    return processOutboxItem(
      workingSet,
      {
        id: createUuid(),
        entity,
        op: 'upsert',
        payload: { id: createUuid(), updatedAt: now, ...payload },
        ...item,
      },
      { orgId: ORG_ID, actor, now, sentAt, createId: () => createUuid() },
    );
  }

  return {
    ...workingSet,
    processItem,
    getOnlyRecord: entity => workingSet.listRecords(entity)[0],
    findActivity: kind =>
      workingSet.listRecords('activity').find(activity => activity.kind === kind),
  };
}

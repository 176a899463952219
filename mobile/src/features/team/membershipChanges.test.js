import { buildTeam } from '@leadlark/domain/testing/recordFactories';
import { listMembershipChanges } from './membershipChanges.js';

const [owner, manager, agent] = buildTeam();

test.each([
  ['the owner for a manager', owner, manager, ['Make agent', 'Deactivate']],
  ['a manager for an agent', manager, agent, ['Make manager', 'Deactivate']],
  ['the owner for a deactivated member', owner, { ...agent, active: false }, ['Reactivate']],
  ['the owner for a departed member', owner, { ...agent, departed: true }, []],
  ['the owner for themselves', owner, owner, []],
  ['a manager for the owner', manager, owner, []],
])('lists the changes available to %s', (title, actor, member, expectedLabels) => {
  expect(listMembershipChanges(actor, member).map(change => change.label)).toEqual(expectedLabels);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canChangeMember } from './permissions.js';

const CASES = [
  ['owner', 'manager', true],
  ['owner', 'agent', true],
  ['manager', 'owner', false],
  ['manager', 'manager', false],
  ['manager', 'agent', true],
  ['agent', 'agent', false],
];

for (const [actorRole, memberRole, expected] of CASES) {
  test(`role ${actorRole} ${expected ? 'may' : 'may not'} change a member with role ${memberRole}`, () => {
    assert.equal(
      canChangeMember({ userId: 'actor', role: actorRole }, { userId: 'member', role: memberRole }),
      expected,
    );
  });
}

test('the owner may not change their own membership', () => {
  const owner = { userId: 'actor', role: 'owner' };

  assert.equal(canChangeMember(owner, owner), false);
});

import { canChangeMember } from '@leadlark/domain/permissions';
import { ApiError } from '../apiError.js';
import { findMembershipById } from '../repositories/membershipRepository.js';
import { updateOwner } from '../repositories/organizationRepository.js';
import { revokeInviteCode } from './inviteService.js';
import { assertOwner } from './membershipAccess.js';
import { runMemberWrite, saveMembership } from './membershipWrites.js';

async function getMember({ client, orgId }, membershipId) {
  const member = await findMembershipById(client, { orgId, membershipId });
  if (!member || member.departed) {
    throw new ApiError(404, 'member_not_found', `No membership ${membershipId} in ${orgId}`);
  }
  return member;
}

export function changeMember(dependencies, requestMembership, { membershipId, role, active }) {
  return runMemberWrite(dependencies, requestMembership, async (write, actor) => {
    const member = await getMember(write, membershipId);
    if (!canChangeMember(actor, member)) {
      const message = `Role ${actor.role} cannot change membership ${member.id} (${member.role})`;
      throw new ApiError(403, 'forbidden', message);
    }
    if (member.active && active === false) {
      // The member may know the code, and could join again with another account.
      await revokeInviteCode(write);
      write.afterCommit(() => dependencies.realtime.disconnectMember(member));
    }
    return saveMembership(write, {
      ...member,
      role: role ?? member.role,
      active: active ?? member.active,
    });
  });
}

/** The previous owner becomes a manager. Returns the organization. */
export function transferOwnership(dependencies, requestMembership, membershipId) {
  return runMemberWrite(dependencies, requestMembership, async (write, actor) => {
    assertOwner(actor);
    const member = await getMember(write, membershipId);
    if (member.id === actor.id) {
      throw new ApiError(403, 'forbidden', 'membershipId must not be that of the owner');
    }
    if (!member.active) {
      throw new ApiError(409, 'member_inactive', `Membership ${member.id} is deactivated`);
    }
    await saveMembership(write, { ...actor, role: 'manager' });
    await saveMembership(write, { ...member, role: 'owner' });
    return updateOwner(write.client, {
      orgId: write.orgId,
      ownerId: member.userId,
      syncedAt: write.allocateSyncedAt(),
    });
  });
}

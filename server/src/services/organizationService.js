import { randomUUID } from 'node:crypto';
import { DEFAULT_TIME_ZONE } from '@leadlark/domain/constants';
import { canManageOrganization } from '@leadlark/domain/permissions';
import { DEFAULT_TEMPLATES } from '@leadlark/domain/templates';
import { ApiError } from '../apiError.js';
import { upsertMembership } from '../repositories/membershipRepository.js';
import {
  deleteOrganizationRow,
  findOrganizationById,
  insertOrganization,
  listUserOrganizations,
} from '../repositories/organizationRepository.js';
import { assertOwner } from './membershipAccess.js';
import { lockExistingUser, removeMember, runMemberWrite } from './membershipWrites.js';
import { runOrganizationWrite } from './organizationWrite.js';
import { saveRecords } from './workingSetService.js';

export function hideInviteCode(organization) {
  return { ...organization, inviteCode: null, inviteExpiresAt: null };
}

export async function listOrganizations({ pool }, userId) {
  const organizations = await listUserOrganizations(pool, userId);
  return organizations.map(organization =>
    canManageOrganization({ userId, role: organization.role })
      ? organization
      : hideInviteCode(organization),
  );
}

function buildDefaultTemplates({ orgId, now }) {
  return DEFAULT_TEMPLATES.map(({ title, body }) => ({
    id: randomUUID(),
    orgId,
    title,
    body,
    deleted: false,
    updatedAt: now,
    fieldUpdatedAt: {},
  }));
}

export function createOrganization(dependencies, userId, { name, timeZone }) {
  async function insertRows(write) {
    const user = await lockExistingUser(write, userId);
    const organization = await insertOrganization(write.client, {
      id: write.orgId,
      name,
      ownerId: userId,
      timeZone: timeZone ?? DEFAULT_TIME_ZONE,
      syncedAt: write.allocateSyncedAt(),
    });
    const membership = await upsertMembership(write.client, {
      orgId: write.orgId,
      user,
      role: 'owner',
      syncedAt: write.allocateSyncedAt(),
    });
    await saveRecords(write, { template: buildDefaultTemplates(write) });
    return { organization, membership };
  }

  return runOrganizationWrite(dependencies, randomUUID(), insertRows, { isNewOrganization: true });
}

export function leaveOrganization(dependencies, requestMembership) {
  return runMemberWrite(dependencies, requestMembership, async (write, actor) => {
    if (actor.role === 'owner') {
      const { id, name } = await findOrganizationById(write.client, write.orgId);
      throw new ApiError(409, 'ownership_transfer_required', 'The owner cannot leave', {
        organizations: [{ id, name }],
      });
    }
    await removeMember(dependencies, write, actor);
  });
}

export async function removeOrganization({ realtime }, write) {
  await deleteOrganizationRow(write.client, write.orgId);
  write.afterCommit(() => realtime.disconnectOrganization(write.orgId));
}

export function deleteOrganization(dependencies, requestMembership) {
  return runMemberWrite(dependencies, requestMembership, async (write, actor) => {
    assertOwner(actor);
    await removeOrganization(dependencies, write);
  });
}

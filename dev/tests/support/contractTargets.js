import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../api/createApiClient.js';
import { startTemporaryBackend } from '../../backend/startBackend.js';
import { createInMemoryServer } from '../../fakes/inMemoryServer.js';

export function startInMemoryTarget() {
  const server = createInMemoryServer();

  function createMember(orgId, role) {
    const membership = { id: randomUUID(), orgId, userId: randomUUID(), role, active: true };
    server.seedRecords({ membership: [membership] });
    return { orgId, userId: membership.userId, accessToken: membership.userId, membership };
  }

  return {
    api: createApiClient({ httpAdapter: server.httpAdapter }),
    createTeam() {
      const orgId = randomUUID();
      server.seedRecords({
        organization: [{ id: orgId, defaultCountry: 'IN', inviteCode: 'ABC234' }],
      });
      return { owner: createMember(orgId, 'owner'), agent: createMember(orgId, 'agent') };
    },
    updateMembership(_actor, { membership }, fields) {
      server.seedRecords({ membership: [{ ...membership, ...fields }] });
    },
    close() {},
  };
}

export async function startPostgresTarget() {
  const backend = await startTemporaryBackend();
  const api = createApiClient({ apiUrl: backend.apiUrl });

  return {
    api,
    async createTeam() {
      const owner = await api.createOwner();
      return { owner, agent: await api.createMember(owner) };
    },
    updateMembership: api.updateMembership,
    close: backend.close,
  };
}

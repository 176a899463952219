import { createApiClient } from '@leadlark/dev/api/createApiClient.js';
import { startBackend } from '@leadlark/dev/backend/startBackend.js';
import { createTemporaryDatabase } from '@leadlark/dev/database/createTemporaryDatabase.js';
import { runMaintenanceQuery } from '@leadlark/dev/database/maintenanceConnection.js';
import { startWithCleanup } from '@leadlark/dev/startWithCleanup.js';
import { createDatabaseSnapshot } from './databaseSnapshot.js';

async function createTeam(api) {
  const owner = await api.createOwner({ displayName: 'Asha' });
  return [
    owner,
    await api.createMember(owner, { displayName: 'Meera', role: 'manager' }),
    await api.createMember(owner, { displayName: 'Ravi' }),
    await api.createMember(owner, { displayName: 'Kiran' }),
  ];
}

/** Starts the real server with one team, whose owner is members[0]. It runs one seed at a time. */
export function startEnvironment() {
  return startWithCleanup(async defer => {
    const { name, url, drop } = await createTemporaryDatabase();
    defer(drop);
    // PostgreSQL itself does not crash in a simulation, so a commit need not wait for the disk.
    await runMaintenanceQuery(url, `ALTER DATABASE ${name} SET synchronous_commit = off`);
    const { apiUrl, pool, close } = await startBackend({ databaseUrl: url });
    defer(close);

    const api = createApiClient({ apiUrl });
    const members = await createTeam(api);
    return { api, apiUrl, pool, members, initialSnapshot: await createDatabaseSnapshot(pool) };
  });
}

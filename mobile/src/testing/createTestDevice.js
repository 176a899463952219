import {
  buildOrganization,
  buildTeam,
  ORG_ID,
  OWNER_ID,
} from '@leadlark/domain/testing/recordFactories';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { buildErrorResponse, createInMemoryServer } from '../../../dev/fakes/inMemoryServer.js';
import { createRuntime } from '../app/createRuntime.js';
import { signIn } from '../features/auth/signInThunks.js';
import { switchOrganization } from '../features/organizations/organizationThunks.js';
import { syncAllOrganizations } from '../sync/syncThunks.js';

export const TEST_PASSWORD = 'correct horse';

const runningRuntimes = new Set();

afterEach(async () => {
  await Promise.all(Array.from(runningRuntimes, runtime => runtime.stop()));
  runningRuntimes.clear();
});

/** The in-memory server has no accounts: each member is a user, and their id is both tokens. */
function registerAccountHandlers(server) {
  server.registerHandler('POST /auth/login', ({ body }) => {
    const member = server.getRecords('membership').find(({ email }) => email === body.email);
    if (!member || body.password !== TEST_PASSWORD) {
      return buildErrorResponse(401, 'invalid_credentials');
    }
    const { userId: id, email, displayName } = member;
    return { body: { accessToken: id, refreshToken: id, user: { id, email, displayName } } };
  });
  server.registerHandler('POST /auth/refresh', ({ body: { refreshToken } }) => ({
    body: { accessToken: refreshToken, refreshToken },
  }));
  server.registerHandler('POST /auth/logout', () => ({ status: 204 }));
  server.registerHandler('GET /organizations', ({ accessToken }) => {
    const organizations = server
      .getRecords('membership')
      .filter(member => member.userId === accessToken && member.active && !member.departed)
      .map(({ orgId, role }) => ({
        ...server.getRecords('organization').find(({ id }) => id === orgId),
        role,
      }));
    return { body: { organizations } };
  });
}

/** An in-memory server with one organization and its team. records replaces or adds entities. */
export function createTestServer(records, serverOptions) {
  const server = createInMemoryServer(serverOptions);
  server.seedRecords({ organization: [buildOrganization()], membership: buildTeam(), ...records });
  registerAccountHandlers(server);
  return server;
}

/**
 * Starts the app's runtime on a fake phone, signed in as userId and fully synced. A null userId leaves
 * it signed out. Pass another device's server to get a second device.
 */
export async function createTestDevice({
  records,
  server = createTestServer(records),
  userId = OWNER_ID,
} = {}) {
  const { services, controls } = createFakeServices({ server });
  const device = {
    server,
    services,
    controls,
    runtime: null,
    dispatch: action => device.runtime.store.dispatch(action),
    select: (selector, ...args) => selector(device.runtime.store.getState(), ...args),
    sync: () => device.dispatch(syncAllOrganizations()),
    async start() {
      device.runtime = createRuntime({ services, apiUrl: 'https://leadlark.test' });
      runningRuntimes.add(device.runtime);
      await device.runtime.start();
    },
    async terminate() {
      runningRuntimes.delete(device.runtime);
      await device.runtime.stop();
      controls.terminateApp();
    },
    async restart() {
      await device.terminate();
      controls.returnToApp();
      await device.start();
    },
    async signIn(memberUserId) {
      const { email } = server
        .getRecords('membership')
        .find(member => member.userId === memberUserId);
      await device.dispatch(signIn({ email, password: TEST_PASSWORD }));
      await device.dispatch(switchOrganization(ORG_ID));
      await device.sync();
    },
  };

  await device.start();
  if (userId) {
    await device.signIn(userId);
  }
  return device;
}

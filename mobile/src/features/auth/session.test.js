import {
  AGENT_ID,
  buildLead,
  buildMembership,
  buildOrganization,
  MANAGER_ID,
  ORG_ID,
} from '@leadlark/domain/testing/recordFactories';
import { createTestDevice, createTestServer } from '../../testing/createTestDevice.js';
import { listServerLeadNames, saveTestLead } from '../../testing/leadActions.js';
import { openReplica } from '../../storage/replica.js';
import { expireSession, signOut } from './signOutThunks.js';

const OTHER_ORG_ID = '00000000-0000-4000-8000-000000000002';

/** A manager of two organizations, offline, with one unsynced lead in each. */
async function createDeviceWithUnsyncedLeads() {
  const server = createTestServer({ lead: [buildLead({ name: 'Synced' })] });
  server.seedRecords({
    organization: [buildOrganization({ id: OTHER_ORG_ID, name: 'Other' })],
    membership: [buildMembership({ orgId: OTHER_ORG_ID, userId: MANAGER_ID, role: 'manager' })],
  });
  const device = await createTestDevice({ server, userId: MANAGER_ID });
  device.controls.setAirplaneMode(true);
  await saveTestLead(device, 'First', ORG_ID);
  await saveTestLead(device, 'Second', OTHER_ORG_ID);
  return device;
}

async function countStoredRows(device, orgId) {
  const replica = await openReplica(device.services.storage, { userId: MANAGER_ID, orgId });
  return {
    organizations: replica.cache.getRecords().organization.size,
    outbox: replica.outbox.getSnapshot().size,
  };
}

async function syncAfterMembershipChange(device, values) {
  const membership = device.server
    .getRecords('membership')
    .find(({ userId, orgId }) => userId === MANAGER_ID && orgId === ORG_ID);
  device.server.seedRecords({ membership: [{ ...membership, ...values }] });
  device.controls.setAirplaneMode(false);
  await device.sync();
}

test('sends the outboxes of all organizations on reconnection', async () => {
  const device = await createDeviceWithUnsyncedLeads();

  device.controls.setAirplaneMode(false);

  await device.sync();
  expect(listServerLeadNames(device.server)).toEqual(['Synced', 'First', 'Second']);
});

test('sign-out deletes the cache and the outbox', async () => {
  const device = await createDeviceWithUnsyncedLeads();

  await device.dispatch(signOut());

  expect(await countStoredRows(device, ORG_ID)).toEqual({ organizations: 0, outbox: 0 });
});

test('a sign-out that cannot delete the data stays signed out after a restart', async () => {
  const device = await createTestDevice();
  jest.spyOn(device.services.storage, 'openDatabase').mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  await expect(device.dispatch(signOut())).rejects.toThrow();

  await device.restart();

  expect(device.select(state => state.session.status)).toBe('signedOut');
});

describe('after an expired session', () => {
  async function signInAfterExpiry(userId) {
    const device = await createDeviceWithUnsyncedLeads();
    await device.dispatch(expireSession());
    device.controls.setAirplaneMode(false);
    await device.signIn(userId);
    return device;
  }

  test('the same user sends their outbox', async () => {
    const { server } = await signInAfterExpiry(MANAGER_ID);

    expect(listServerLeadNames(server)).toEqual(['Synced', 'First', 'Second']);
  });

  test('another user does not send that outbox', async () => {
    const { server } = await signInAfterExpiry(AGENT_ID);

    expect(listServerLeadNames(server)).toEqual(['Synced']);
  });
});

describe('deactivation', () => {
  test('signs out and reports the number of discarded changes', async () => {
    const device = await createDeviceWithUnsyncedLeads();

    await syncAfterMembershipChange(device, { active: false });

    expect(device.select(state => state.session)).toMatchObject({
      status: 'signedOut',
      notice: {
        reason: 'membership_deactivated',
        organizationName: 'Acme Solar',
        discardedCount: 1,
      },
    });
  });

  test("clears another organization's cache and keeps its outbox", async () => {
    const device = await createDeviceWithUnsyncedLeads();
    device.server.registerHandler('POST /sync/outbox', () => ({ status: 503 }));

    await syncAfterMembershipChange(device, { active: false });

    expect(await countStoredRows(device, OTHER_ORG_ID)).toEqual({ organizations: 0, outbox: 1 });
  });
});

test('leaving an organization removes it without signing out', async () => {
  const device = await createDeviceWithUnsyncedLeads();

  await syncAfterMembershipChange(device, { departed: true });

  expect(device.select(state => state.session)).toMatchObject({
    status: 'signedIn',
    activeOrgId: null,
    organizations: [{ id: OTHER_ORG_ID }],
  });
});

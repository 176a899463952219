import { signIn } from '@leadlark/mobile/src/features/auth/signInThunks.js';
import { switchOrganization } from '@leadlark/mobile/src/features/organizations/organizationThunks.js';
import { syncAllOrganizations } from '@leadlark/mobile/src/sync/syncThunks.js';

export function getSession(device) {
  return device.select(state => state.session);
}

/** Signs in and opens the member's organization, skipping whichever is already done. */
export async function openOrganization(device) {
  const { member } = device;
  if (getSession(device).status === 'signedOut') {
    await device.runThunk(signIn(member));
  }
  if (getSession(device).activeOrgId === null) {
    await device.runThunk(switchOrganization(member.orgId));
  }
}

export function syncDevice(device) {
  return device.runThunk(syncAllOrganizations());
}

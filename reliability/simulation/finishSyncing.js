import { discardOutboxEntries } from '@leadlark/mobile/src/sync/outboxThunks.js';
import { selectOutboxEntries } from '@leadlark/mobile/src/sync/recordSelectors.js';
import { getSession, openOrganization, syncDevice } from '../devices/deviceActions.js';
import { clearDeviceFaults } from './deviceEvents.js';
import { listRejectedEntries, resolveUnsyncedChanges } from './userActions.js';

const MAX_ROUND_COUNT = 10;

async function readSyncClock(pool) {
  const { rows } = await pool.query('SELECT synced_at::text FROM sync_clocks');
  return rows[0].synced_at;
}

async function syncAndResolve(simulation, device) {
  await syncDevice(device);
  if (getSession(device).activeOrgId === null) {
    await openOrganization(device);
  }
  await resolveUnsyncedChanges(simulation, device);
}

/** One user's Upload can let another's Retry succeed, so rounds repeat until one writes nothing. */
async function syncUntilUnchanged(simulation) {
  for (let roundCount = 0; roundCount < MAX_ROUND_COUNT; roundCount += 1) {
    const initialClock = await readSyncClock(simulation.pool);
    for (const device of simulation.devices) {
      await syncAndResolve(simulation, device);
    }
    if ((await readSyncClock(simulation.pool)) === initialClock) {
      return;
    }
  }
  throw new Error(`the devices are still writing after ${MAX_ROUND_COUNT} rounds`);
}

async function discardRejectedEntries(simulation, device) {
  const author = device.member.displayName;
  const entries = device.select(selectOutboxEntries);
  const rejectedIds = listRejectedEntries(device).map(entry => entry.id);
  if (rejectedIds.length > 0) {
    simulation.discardedEntries.push(...entries.map(entry => ({ ...entry, author })));
    await device.runThunk(discardOutboxEntries(rejectedIds));
  }
}

/** Ends every fault. The users then sync, upload, retry, and discard what is still rejected. */
export async function finishSyncing(simulation) {
  simulation.network.stopFaults();
  for (const device of simulation.devices) {
    device.crashAfterWrites(Infinity);
    await clearDeviceFaults(simulation, device);
  }
  await syncUntilUnchanged(simulation);
  for (const device of simulation.devices) {
    await discardRejectedEntries(simulation, device);
  }
}

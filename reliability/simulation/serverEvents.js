import { readServerRows } from '../checks/serverRows.js';
import { isWriteStored } from '../checks/writeChecks.js';
import { readDeviceStorage } from '../devices/storedRows.js';
import { createDatabaseSnapshot, restoreDatabaseSnapshot } from './databaseSnapshot.js';

const MANAGER_FIELDS = ['assigneeId', 'deleted', 'mergedIntoId'];

/** The owner promotes an agent or demotes a manager. */
export async function changeRole({ api, pool, members, random, demotedAuthors, trace }) {
  const [owner, ...colleagues] = members;
  const member = random.pickOne(colleagues);
  const { rows } = await pool.query('SELECT role FROM memberships WHERE id = $1', [
    member.membershipId,
  ]);
  const role = rows[0].role === 'agent' ? 'manager' : 'agent';
  const { accessToken } = await api.sendRequest(null, 'POST /auth/login', {
    body: { email: owner.email, password: owner.password },
  });
  await api.updateMembership({ ...owner, accessToken }, member, { role });
  if (role === 'agent') {
    demotedAuthors.add(member.displayName);
  }
  trace.push(`  ${member.displayName} has the role ${role}`);
}

export async function backUpDatabase(simulation) {
  const { pool } = simulation;
  simulation.backup = {
    snapshot: await createDatabaseSnapshot(pool),
    rows: await readServerRows(pool),
  };
}

/** A write must survive a restore if it is in an outbox, or is current and has a copy somewhere. */
async function listUnrecoverableWrites({ pool, devices, writes, backup }) {
  const serverRows = await readServerRows(pool);
  const storages = await Promise.all(devices.map(readDeviceStorage));
  const queuedItemIds = storages.flatMap(storage => storage.outboxEntries).map(entry => entry.id);
  const deviceRows = storages.map(storage => storage.rows);
  // Only the owner is certain to have a manager's permissions when they upload.
  const listCopies = ({ field }) =>
    MANAGER_FIELDS.includes(field) ? [backup.rows, deviceRows[0]] : [backup.rows, ...deviceRows];
  const isRecoverable = write =>
    queuedItemIds.includes(write.itemId) ||
    (isWriteStored(write, serverRows) &&
      listCopies(write).some(rows => isWriteStored(write, rows)));
  return writes.filter(write => !isRecoverable(write));
}

export async function restoreDatabase(simulation) {
  // A page that the old database has already sent decides what its device holds.
  for (const device of simulation.devices) {
    while (device.isPulling()) {
      await device.deliverResponses(1);
    }
  }
  simulation.unrecoverableWrites = await listUnrecoverableWrites(simulation);
  await restoreDatabaseSnapshot(simulation.pool, simulation.backup.snapshot);
  simulation.restoredAt = new Date().toISOString();
}

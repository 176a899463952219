import { checkDevice } from './deviceChecks.js';
import { checkDuplicateWrites, checkMessageTimes } from './historyChecks.js';
import { checkRejections } from './rejectionChecks.js';
import { readServerRows } from './serverRows.js';
import { checkLostWrites } from './writeChecks.js';

/** Returns `{ kind, message }` for each invariant that a finished simulation breaks. */
export async function listViolations(simulation) {
  const serverRows = await readServerRows(simulation.pool);
  const deviceViolations = await Promise.all(
    simulation.devices.map(device => checkDevice(device, serverRows)),
  );
  return [
    ...deviceViolations.flat(),
    ...checkLostWrites(simulation, serverRows),
    ...checkRejections(simulation, serverRows),
    ...checkDuplicateWrites(simulation, serverRows),
    ...checkMessageTimes(simulation, serverRows),
  ];
}

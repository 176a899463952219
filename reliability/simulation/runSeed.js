import FakeTimers from '@sinonjs/fake-timers';
import { listViolations } from '../checks/listViolations.js';
import { replaceGlobals } from '../devices/clock.js';
import { createDevice } from '../devices/createDevice.js';
import { restoreDatabaseSnapshot } from './databaseSnapshot.js';
import { finishSyncing } from './finishSyncing.js';
import { createNetwork } from './networkFaults.js';
import { createRandom } from './random.js';
import { planSteps, runStep } from './steps.js';

const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 2, -2, 24 * 40, -24 * 400].map(hourCount => hourCount * HOUR_MS);
/** Long enough that the access tokens expire during a seed. */
const STEP_DURATION_MS = 15_000;

function createSimulation(environment, seed) {
  const random = createRandom(seed);
  const network = createNetwork({ apiUrl: environment.apiUrl, random });
  const { sendRequest } = network;
  return {
    ...environment,
    random,
    network,
    devices: environment.members.map(member =>
      createDevice({ member, sendRequest, clockSkewMs: random.pickOne(CLOCK_SKEWS_MS) }),
    ),
    trace: [],
    writes: [],
    unrecoverableWrites: [],
    retriedItemIds: new Set(),
    discardedEntries: [],
    demotedAuthors: new Set(),
    backup: null,
    restoredAt: null,
  };
}

/** Simulates one team's work. Returns `{ violations, trace, writeCount }`. */
export async function runSeed(environment, seed) {
  await restoreDatabaseSnapshot(environment.pool, environment.initialSnapshot);
  const simulation = createSimulation(environment, seed);
  const { random, devices, trace, writes } = simulation;

  const serverClock = FakeTimers.createClock(new Date().setMilliseconds(0));
  const restoreDate = replaceGlobals(serverClock, ['Date']);
  try {
    for (const device of devices) {
      await device.restart();
    }
    for (const step of planSteps(random)) {
      serverClock.tick(STEP_DURATION_MS);
      await runStep(simulation, step);
    }
    await finishSyncing(simulation);
    return { violations: await listViolations(simulation), trace, writeCount: writes.length };
  } catch (error) {
    const violations = [{ kind: 'exception', message: error.stack }];
    return { violations, trace, writeCount: writes.length };
  } finally {
    restoreDate();
  }
}

import { getSession, openOrganization } from '../devices/deviceActions.js';
import {
  clearDeviceFaults,
  enterAirplaneMode,
  fillStorage,
  fireTimers,
  receiveSocketEvent,
  restartApp,
  scheduleCrash,
} from './deviceEvents.js';
import { backUpDatabase, changeRole, restoreDatabase } from './serverEvents.js';
import {
  ignoreUserVisibleError,
  resolveUnsyncedChanges,
  saveNewLead,
  saveRandomEdit,
} from './userActions.js';

const INITIAL_LEAD_COUNT = 4;
const RANDOM_STEP_COUNT = 80;
const USER_ACTIONS = [saveNewLead, saveRandomEdit, resolveUnsyncedChanges];

const WEIGHTED_STEPS = [
  [50, saveRandomEdit],
  [6, resolveUnsyncedChanges],
  [8, receiveSocketEvent],
  [6, fireTimers],
  [4, enterAirplaneMode],
  [1, fillStorage],
  [14, clearDeviceFaults],
  [1, restartApp],
  [7, scheduleCrash],
  [2, changeRole],
];

/** Returns the steps of one seed. Half of the seeds include a database restore. */
export function planSteps(random) {
  const steps = Array.from({ length: RANDOM_STEP_COUNT }, () =>
    random.pickWeighted(WEIGHTED_STEPS),
  );
  if (random.generateBoolean(0.5)) {
    const restoreIndex = random.generateInteger(RANDOM_STEP_COUNT / 4, RANDOM_STEP_COUNT);
    steps.splice(restoreIndex, 0, restoreDatabase);
    steps.splice(random.generateInteger(0, restoreIndex), 0, backUpDatabase);
  }
  return [...Array(INITIAL_LEAD_COUNT).fill(saveNewLead), ...steps];
}

/** Runs step on a random device. Only some responses arrive, so its sync overlaps later steps. */
export async function runStep(simulation, step) {
  const { random, devices, network, trace } = simulation;
  const device = random.pickOne(devices);
  trace.push(`${device.member.displayName}: ${step.name}`);

  await openOrganization(device).catch(ignoreUserVisibleError);
  if (getSession(device).activeOrgId !== null || !USER_ACTIONS.includes(step)) {
    await step(simulation, device);
  }
  await device.deliverResponses(random.generateInteger(0, 6));
  await network.deliverDelayedRequests();
}

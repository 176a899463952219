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

const INITIAL_LEAD_COUNT = 6;
const RANDOM_STEP_COUNT = 80;
const RESPONSE_COUNTS = [0, 1, 2, 10, 10];
const USER_ACTIONS = [saveNewLead, saveRandomEdit, resolveUnsyncedChanges];

const WEIGHTED_STEPS = [
  [50, saveRandomEdit],
  [6, resolveUnsyncedChanges],
  [12, receiveSocketEvent],
  [6, fireTimers],
  [3, enterAirplaneMode],
  [1, fillStorage],
  [14, clearDeviceFaults],
  [1, restartApp],
  [7, scheduleCrash],
];

/**
 * Returns the steps of one seed. Half of the seeds have role changes and, independently, half have a
 * database restore. Both cause a full pull, which would hide faults of the incremental pull.
 */
export function planSteps(random) {
  const weightedSteps = [...WEIGHTED_STEPS, [random.pickOne([0, 4]), changeRole]];
  const steps = Array.from({ length: RANDOM_STEP_COUNT }, () => random.pickWeighted(weightedSteps));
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
  await device.deliverResponses(random.pickOne(RESPONSE_COUNTS));
  await network.deliverDelayedRequests();
}

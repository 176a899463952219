import { createFakeServices } from '@leadlark/dev/fakes/createFakeServices.js';
import FakeTimers from '@sinonjs/fake-timers';
import { createAppProcess } from './appProcess.js';
import { runWithClock } from './clock.js';

const MAX_RESPONSE_COUNT = 2000;

/**
 * A fake phone that runs the app's real runtime one event at a time. A request reaches
 * sendRequest(config) at once; its response, and every timer, waits until the caller delivers it.
 */
export function createDevice({ member, sendRequest, clockSkewMs = 0 }) {
  const { services, controls } = createFakeServices({ server: { httpAdapter: sendRequest } });
  const wallClock = FakeTimers.createClock();
  let timers;
  let appProcess;
  let pendingDeliveries;

  async function restart() {
    controls.terminateApp();
    controls.returnToApp();
    timers = FakeTimers.createClock();
    appProcess = createAppProcess(services);
    pendingDeliveries = [];
    await runEvent(appProcess.runtime.start);
  }

  /** Runs callback in the app until the app waits for a response or a timer. */
  async function runEvent(callback) {
    wallClock.setSystemTime(Date.now() + clockSkewMs);
    await runWithClock({ ...timers, Date: wallClock.Date }, callback);
    for (const { config, resolve } of appProcess.requests.splice(0)) {
      const response = services.httpAdapter(config);
      await Promise.allSettled([response]);
      pendingDeliveries.push({ url: config.url, deliverResponse: () => resolve(response) });
    }
    if (appProcess.hasCrashed()) {
      await restart();
    }
  }

  async function deliverResponses(maxCount) {
    for (let count = 0; count < maxCount && pendingDeliveries.length > 0; count += 1) {
      await runEvent(pendingDeliveries.shift().deliverResponse);
    }
  }

  async function deliverAllResponses() {
    await deliverResponses(MAX_RESPONSE_COUNT);
    if (pendingDeliveries.length > 0) {
      throw new Error(`the app is still sending requests after ${MAX_RESPONSE_COUNT} responses`);
    }
  }

  /** Returns `{ status, error }`. status stays `pending` while thunk waits, and after a crash. */
  async function startThunk(thunk) {
    const outcome = { status: 'pending', error: null };
    await runEvent(() =>
      appProcess.runtime.store.dispatch(thunk).then(
        () => Object.assign(outcome, { status: 'fulfilled' }),
        error => Object.assign(outcome, { status: 'rejected', error }),
      ),
    );
    return outcome;
  }

  /** Runs thunk and the syncs that it starts to their end. Rejects when thunk does. */
  async function runThunk(thunk) {
    const outcome = await startThunk(thunk);
    await deliverAllResponses();
    if (outcome.error) {
      throw outcome.error;
    }
  }

  return {
    member,
    services,
    controls,
    restart,
    runEvent,
    deliverResponses,
    deliverAllResponses,
    startThunk,
    runThunk,
    isPulling: () => pendingDeliveries.some(({ url }) => url === '/sync'),
    fireTimers: () => runEvent(timers.runToLast),
    setAirplaneMode: isEnabled => runEvent(() => controls.setAirplaneMode(isEnabled)),
    crashAfterWrites: writeCount => appProcess.crashAfterWrites(writeCount),
    select: selector => selector(appProcess.runtime.store.getState(), member.orgId),
  };
}

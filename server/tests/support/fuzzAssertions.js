import assert from 'node:assert/strict';
import fc from 'fast-check';
import { readTableChecksums } from './databaseSnapshot.js';

/** A fixed seed keeps CI repeatable. Set FUZZ_SEED and FUZZ_RUNS to explore further. */
const FUZZ_PARAMETERS = {
  seed: Number(process.env.FUZZ_SEED ?? 20_270_107),
  numRuns: Number(process.env.FUZZ_RUNS ?? 60),
};

export function assertProperty(server, inputArbitrary, predicate) {
  // A 429 response would hide the code behind the rate limit.
  const resetRateLimits = () => server.pool.query('DELETE FROM rate_limits');
  const property = fc.asyncProperty(inputArbitrary, predicate).beforeEach(resetRateLimits);
  return fc.assert(property, FUZZ_PARAMETERS);
}

/** Asserts that sendRequest causes no 5xx status, and writes nothing if it is rejected. */
export async function assertRequestIsHandled(server, sendRequest) {
  const previousChecksums = await readTableChecksums(server.pool);
  const response = await sendRequest();

  assert.ok(response.status < 500, `status must be below 500, received ${response.status}`);
  if (response.status >= 400 || response.body.results?.[0]?.status === 'rejected') {
    assert.deepEqual(await readTableChecksums(server.pool), previousChecksums);
  }
  return response;
}

export function assertInputsAreHandled(server, inputArbitrary, sendInput) {
  return assertProperty(server, inputArbitrary, async input => {
    await assertRequestIsHandled(server, () => sendInput(input));
  });
}

import assert from 'node:assert/strict';

export function assertApiError(response, expectedStatus, expectedCode) {
  assert.deepEqual(
    { status: response.status, code: response.body.error?.code },
    { status: expectedStatus, code: expectedCode },
  );
}

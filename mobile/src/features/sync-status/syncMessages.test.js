import { describeEntryFailure, describeSyncState } from './syncMessages.js';

test('counts the downloaded records during a first sync', () => {
  const { message } = describeSyncState({
    syncStatus: { pulledRowCount: 4000, errorCode: null },
    isOnline: true,
    hasCompletedFirstSync: false,
  });

  expect(message).toBe('4,000 records so far. You can start working.');
});

test('adds the field message to a validation failure', () => {
  const lastError = { code: 'validation_failed', details: { name: 'Enter a name.' } };

  expect(describeEntryFailure({ lastError })).toBe(
    'Some of the details are not valid. Enter a name.',
  );
});

/** Refusals, and network and storage failures, are expected, and the screens report them. */
const EXPECTED_ERROR_NAMES = ['ApiError', 'OutboxItemError', 'StorageError'];

export function logUnexpectedError(error) {
  if (!EXPECTED_ERROR_NAMES.includes(error.name)) {
    console.error(error);
  }
}

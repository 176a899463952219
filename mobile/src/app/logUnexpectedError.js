/** Network and storage failures are expected on a phone, and the screens report them. */
const EXPECTED_ERROR_NAMES = ['ApiError', 'StorageError'];

/** For background work that is tried again later and has no screen to show its error on. */
export function logUnexpectedError(error) {
  if (!EXPECTED_ERROR_NAMES.includes(error.name)) {
    console.error(error);
  }
}

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE = {
  network_error: "Can't reach Leadlark. Check your connection and try again.",
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  session_expired: 'Your session has ended. Sign in again.',
  forbidden: 'Your role does not allow this.',
  validation_failed: 'Some of the details are not valid.',
  record_not_found: 'This no longer exists.',
  invalid_reference: 'It uses a category, tag or teammate that no longer exists.',
  invalid_status_change: 'A lost lead can only be reopened as Contacted.',
  assignee_inactive: 'That teammate is no longer active.',
  duplicate_name: 'That name is already in use.',
  lead_deleted: 'One of these leads has been deleted.',
  lead_not_restorable: 'This lead can no longer be restored.',
  storage_write_failed: "Couldn't save on this phone. Free up some storage space and try again.",
  storage_read_failed: "Couldn't read Leadlark's data on this phone. Nothing has been deleted.",
  storage_version_unsupported: 'This data was saved by a newer Leadlark. Update the app.',
};

/** Returns the user's words for an error with a code. messagesByCode adds a screen's own codes. */
export function getErrorMessage(error, messagesByCode = {}) {
  return messagesByCode[error.code] ?? MESSAGES_BY_CODE[error.code] ?? FALLBACK_MESSAGE;
}

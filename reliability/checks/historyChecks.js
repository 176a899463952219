function listRepeatedValues(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** An outbox item causes at most one Activity of each kind, and each record was saved by a user. */
export function checkDuplicateWrites({ writes }, { lead, followUp, message, activity }) {
  const listActivities = kind => activity.filter(row => row.kind === kind);
  const savedIds = new Set(writes.map(write => write.recordId));
  const descriptions = [
    ...listRepeatedValues(activity.map(row => `${row.kind} Activity of item ${row.outboxItemId}`)),
    ...listRepeatedValues(
      listActivities('message').map(row => `Activity of message ${row.detail.messageId}`),
    ),
    ...listActivities('lead_created')
      .slice(lead.length)
      .map(() => 'lead_created Activity'),
    ...[...lead, ...followUp, ...message, ...listActivities('call')]
      .filter(row => !savedIds.has(row.id))
      .map(row => `record ${row.id}`),
  ];
  return descriptions.map(description => ({
    kind: 'duplicate_write',
    message: `the server has an extra ${description}`,
  }));
}

/** Every skewed clock is off by more than a seed lasts, so an uncorrected time is out of range. */
export function checkMessageTimes({ writes }, serverRows) {
  const now = new Date().toISOString();
  const getSavedAt = row => writes.find(write => write.recordId === row.id)?.savedAt;
  return serverRows.message
    .filter(row => row.at < getSavedAt(row) || row.at > now)
    .map(row => ({
      kind: 'wrong_time',
      message: `message ${row.id} was saved at ${getSavedAt(row)} and is dated ${row.at}`,
    }));
}

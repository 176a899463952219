/**
 * Saves an Activity caused by item. The detail of each kind:
 *
 * - lead_created: { source }
 * - status_changed: { from, to, lostReason }
 * - assigned: { from, to }, as user ids or null
 * - call: { outcome, note }
 * - message: { messageId, direction, channel }
 * - followup_done: { followUpId, type }
 * - deleted, restored: {}
 * - merged: { name, phone } of the lead that was merged into this one
 * - enquiry: { name, email, message }
 * - conflict: { entity, reason, overwrittenValues, keptValues }
 */
export function saveActivity(workingSet, item, context, { id, leadId, kind, detail = {}, at }) {
  workingSet.saveRecord('activity', {
    id: id ?? context.createId(),
    orgId: context.orgId,
    leadId,
    userId: context.actor.userId,
    kind,
    detail,
    at: at ?? item.updatedAt,
    outboxItemId: item.id,
  });
}

/**
 * Saves a conflict Activity if overwrittenValues has entries, and returns the item's status.
 * reason is `concurrent_edit`, `record_deleted` or `lead_reassigned`.
 */
export function reportConflicts(workingSet, item, context, conflict) {
  const { leadId, overwrittenValues, keptRecord, reason = 'concurrent_edit' } = conflict;
  const fields = Object.keys(overwrittenValues);
  if (fields.length === 0) {
    return 'ok';
  }
  const keptValues = keptRecord
    ? Object.fromEntries(fields.map(field => [field, keptRecord[field]]))
    : {};
  saveActivity(workingSet, item, context, {
    leadId,
    kind: 'conflict',
    detail: { entity: item.entity, reason, overwrittenValues, keptValues },
  });
  return 'conflict';
}

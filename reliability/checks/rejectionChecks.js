import { isInConflictActivity } from './writeChecks.js';

/** A follow-up that arrives after its lead was deleted or reassigned exists only in an Activity. */
function isLateFollowUp({ entity, payload }, { writes }, serverRows) {
  return (
    entity === 'followUp' &&
    writes.some(
      write =>
        write.recordId === payload.id &&
        write.field === 'note' &&
        isInConflictActivity(write, serverRows),
    )
  );
}

/** The rejection of the earlier item, which creates the record, needs a cause of its own. */
function followsRejectedItem(item, { discardedEntries }) {
  return discardedEntries.find(entry => entry.item.payload.id === item.payload.id).item !== item;
}

function hasCause({ author, item, lastError }, simulation, serverRows) {
  // A restore can undo a promotion, an assignment or the merge that moved a follow-up.
  const wasRestored = simulation.restoredAt !== null;
  switch (lastError.code) {
    case 'lead_deleted':
    case 'lead_not_restorable':
      return true;
    case 'forbidden':
      return wasRestored || simulation.demotedAuthors.has(author);
    case 'invalid_reference':
      return wasRestored;
    case 'record_not_found':
      return isLateFollowUp(item, simulation, serverRows) || followsRejectedItem(item, simulation);
    default:
      return false;
  }
}

/** A rejection excuses a missing write, so each one needs a cause among the simulated events. */
export function checkRejections(simulation, serverRows) {
  return simulation.discardedEntries
    .filter(entry => entry.lastError !== null && !hasCause(entry, simulation, serverRows))
    .map(({ author, lastError, item }) => ({
      kind: 'unexpected_rejection',
      message: `${author} got ${lastError.code} for ${JSON.stringify(item)}`,
    }));
}

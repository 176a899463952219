// After a database restore, this device may hold the only copy of recent work. Its cache is copied
// aside before the reset; once the full pull is complete, what the server has is dropped again.
import { areFieldValuesEqual } from '@leadlark/domain/sync/fieldConflicts';
import { listWritableFields } from '@leadlark/domain/sync/validateOutboxItem';

function createCandidates(entity, records) {
  return records.map(record => ({
    id: `${entity}/${record.id}`,
    entity,
    record,
    isConfirmed: false,
  }));
}

/** A candidate from an earlier restore, or from an interrupted reset, may be the newer one. */
function isNewerThanSaved(candidate, savedCandidates) {
  const savedRecord = savedCandidates.get(candidate.id)?.record;
  return !savedRecord || candidate.record.updatedAt > savedRecord.updatedAt;
}

export async function saveRecoveryCandidates(replica) {
  const records = replica.cache.getRecords();
  const leads = Array.from(records.lead.values()).filter(lead => !lead.erased);
  const { messages, activities } = await replica.history.readByLeadIds(leads.map(({ id }) => id));
  const candidates = [
    ...createCandidates('lead', leads),
    ...createCandidates('followUp', Array.from(records.followUp.values())),
    ...createCandidates('message', messages),
    ...createCandidates(
      'activity',
      activities.filter(({ kind }) => kind === 'call'),
    ),
  ];
  await replica.recoveredRecords.update(savedCandidates => ({
    rows: candidates.filter(candidate => isNewerThanSaved(candidate, savedCandidates)),
  }));
}

/**
 * A newer serverRecord can still lack an edit of another field, so any difference counts. The server
 * resolves the upload field by field and keeps its newer values.
 */
function hasLostValues(entity, record, serverRecord) {
  if (!serverRecord) {
    return true;
  }
  if (serverRecord.deleted) {
    return !record.deleted && record.updatedAt > serverRecord.updatedAt;
  }
  if (record.deleted) {
    return record.updatedAt >= serverRecord.updatedAt;
  }
  return listWritableFields(entity).some(
    field => !areFieldValuesEqual(record[field], serverRecord[field]),
  );
}

/** Runs after every complete pull, because a colleague may upload the same records. */
export async function confirmRecoveredRecords(replica) {
  if (replica.recoveredRecords.getSnapshot().size === 0) {
    return;
  }
  const records = replica.cache.getRecords();
  const { messages, activities } = await replica.history.readByLeadIds(
    Array.from(records.lead.keys()),
  );
  const historyIds = new Set(messages.concat(activities).map(row => row.id));
  const isLost = ({ entity, record }) =>
    records[entity]
      ? hasLostValues(entity, record, records[entity].get(record.id))
      : !historyIds.has(record.id);

  await replica.recoveredRecords.update(savedCandidates => {
    const candidates = Array.from(savedCandidates.values());
    return {
      removedIds: candidates.filter(entry => !isLost(entry)).map(entry => entry.id),
      rows: candidates
        .filter(entry => !entry.isConfirmed && isLost(entry))
        .map(entry => ({ ...entry, isConfirmed: true })),
    };
  });
}

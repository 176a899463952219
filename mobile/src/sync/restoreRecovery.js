// After a database restore, this device may hold the only copy of recent work. Its cache is copied
// aside before the reset; once the full pull is complete, what the server has is dropped again.
import { isFieldLost, listLostFields } from './lostFields.js';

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
  const { messages, activities } = await replica.history.readAll();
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

function hasLostValues(entity, record, serverRecord) {
  if (!serverRecord) {
    return true;
  }
  if (serverRecord.erased) {
    return false;
  }
  return (
    Boolean(record.mergedIntoId && !serverRecord.mergedIntoId) ||
    isFieldLost(record, serverRecord, 'deleted') ||
    listLostFields(entity, record, serverRecord).length > 0
  );
}

/** Runs after every complete pull, because a colleague may upload the same records. */
export async function confirmRecoveredRecords(replica) {
  if (replica.recoveredRecords.getSnapshot().size === 0) {
    return;
  }
  const records = replica.cache.getRecords();
  const { messages, activities } = await replica.history.readAll();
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

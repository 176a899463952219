// Each action is a function of the simulation and the device on which its user acts.
import { retryOutboxEntries, saveChanges } from '@leadlark/mobile/src/sync/outboxThunks.js';
import {
  selectCurrentMember,
  selectOutboxEntries,
  selectRecords,
} from '@leadlark/mobile/src/sync/recordSelectors.js';
import { uploadRecoveredRecords } from '@leadlark/mobile/src/sync/recoveryThunks.js';
import { selectRecoveredRecords } from '@leadlark/mobile/src/sync/syncSelectors.js';
import { AGENT_EDITS, createLead, MANAGER_EDITS } from './userEdits.js';
import { logSavedChanges } from './writeLog.js';

const USER_VISIBLE_ERROR_NAMES = ['ApiError', 'OutboxItemError', 'StorageError'];

/** Rethrows error unless it is a failure that a screen explains to the user. */
export function ignoreUserVisibleError(error) {
  if (!USER_VISIBLE_ERROR_NAMES.includes(error.name)) {
    throw error;
  }
}

/** The order in which rows arrive is not part of a seed, so choices are made in id order. */
function sortById(recordsById) {
  return [...recordsById.values()].sort((first, second) => first.id.localeCompare(second.id));
}

async function saveEdit(simulation, device, buildChanges) {
  const records = device.select(selectRecords);
  const leads = sortById(records.lead);
  const changes = buildChanges({
    random: simulation.random,
    actor: device.select(selectCurrentMember),
    userIds: simulation.members.map(member => member.userId),
    leads: leads.filter(lead => !lead.deleted),
    trashedLeads: leads.filter(lead => lead.deleted && !lead.mergedIntoId),
    followUps: sortById(records.followUp).filter(followUp => followUp.state === 'scheduled'),
  });
  const { status, error } = await device.startThunk(saveChanges(changes));
  if (status === 'fulfilled') {
    logSavedChanges(simulation, device, { changes, records });
  } else if (error) {
    ignoreUserVisibleError(error);
  }
}

export function saveNewLead(simulation, device) {
  return saveEdit(simulation, device, createLead);
}

export function saveRandomEdit(simulation, device) {
  const edits = device.select(selectCurrentMember).role === 'agent' ? AGENT_EDITS : MANAGER_EDITS;
  return saveEdit(simulation, device, simulation.random.pickWeighted(edits));
}

export function listRejectedEntries(device) {
  return device.select(selectOutboxEntries).filter(entry => entry.lastError !== null);
}

/** Presses Upload on the Sync status screen, or else Retry. */
export async function resolveUnsyncedChanges(simulation, device) {
  const rejectedIds = listRejectedEntries(device).map(entry => entry.id);
  rejectedIds.forEach(id => simulation.retriedItemIds.add(id));
  if (device.select(selectRecoveredRecords).length > 0) {
    await device.runThunk(uploadRecoveredRecords()).catch(ignoreUserVisibleError);
  } else if (rejectedIds.length > 0) {
    await device.runThunk(retryOutboxEntries(rejectedIds)).catch(ignoreUserVisibleError);
  }
}

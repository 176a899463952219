import { withTransaction } from '../database/withTransaction.js';
import { isRowSkipped } from '../imports/duplicateRows.js';
import {
  countImportedLeadsByAssignee,
  deleteBatches,
  dequeueBatch,
  dequeueImportedLeads,
  insertImportedLeads,
} from '../repositories/importBatchRepository.js';
import { deleteExpiredUploads } from '../repositories/importUploadRepository.js';
import { enqueueJob } from '../repositories/jobRepository.js';
import {
  claimStalledImports,
  deleteExpiredImports,
  findImport,
  lockImport,
  updateImportProgress,
} from '../repositories/leadImportRepository.js';
import { sendAlerts } from './alertService.js';
import { markStoredDuplicates } from './importDuplicates.js';
import { createImportedLeads } from './importedLeadCreation.js';
import { runOrganizationWrite } from './organizationWrite.js';
import { createEditor } from './serverEdits.js';
import { loadWorkingSet, persistWorkingSet } from './workingSetService.js';

export const IMPORT_STEP_TASK = 'run_import_step';

const MAX_RESUME_COUNT = 10;

export function enqueueImportStep(client, { orgId, importId }) {
  return enqueueJob(client, IMPORT_STEP_TASK, { orgId, importId });
}

async function alertAssignees(dependencies, write, { id: importId, orgId, userId: importerId }) {
  const assignments = await countImportedLeadsByAssignee(write.client, { orgId, importId });
  const alerts = assignments
    .filter(({ userId }) => userId !== importerId)
    .map(({ userId, leadId, leadCount }) => ({
      kind: 'lead_assigned',
      userId,
      leadId,
      bulk: { id: importId, itemCount: leadCount },
    }));
  await sendAlerts(dependencies, write, alerts);
}

/** Returns the changed fields of leadImport. */
async function importNextBatch(dependencies, write, leadImport) {
  const { client, orgId } = write;
  const { id: importId, userId, settings } = leadImport;
  const batch = await dequeueBatch(client, { orgId, importId });
  if (!batch) {
    await alertAssignees(dependencies, write, leadImport);
    return { status: 'completed' };
  }

  const workingSet = await loadWorkingSet(write, { userId, items: [] });
  const checkedRows = await markStoredDuplicates(client, batch.rows, {
    orgId,
    actor: settings.actor,
    memberships: workingSet.listRecords('membership'),
  });
  const rows = checkedRows.filter(row => !isRowSkipped(row, settings));
  const distributedCount = createImportedLeads(write, workingSet, { leadImport, rows });

  // alertAssignees replaces the engine's alerts for single leads.
  await persistWorkingSet(dependencies, write, { ...workingSet, alerts: [] });
  await insertImportedLeads(client, {
    orgId,
    importId,
    batchIndex: batch.batchIndex,
    leadIds: [...workingSet.changes.lead.keys()],
    nextSyncedAt: write.peekSyncedAt(),
  });
  return {
    importedCount: leadImport.importedCount + rows.length,
    skippedCount: leadImport.skippedCount + batch.rows.length - rows.length,
    distributedCount,
  };
}

/** Returns the changed fields of leadImport. */
async function undoNextBatch(dependencies, write, leadImport) {
  const { id: importId, orgId, settings } = leadImport;
  const batch = await dequeueImportedLeads(write.client, { orgId, importId });
  if (!batch) {
    return { status: 'undone' };
  }

  const items = batch.unchangedLeadIds.map(id => ({
    entity: 'lead',
    op: 'delete',
    payload: { id },
  }));
  const workingSet = await loadWorkingSet(write, { userId: settings.actor.userId, items });
  const applyEdit = createEditor(write, workingSet, settings.actor);
  items.forEach(item => applyEdit(item));
  await persistWorkingSet(dependencies, write, workingSet);
  return {
    removedCount: leadImport.removedCount + items.length,
    keptCount: leadImport.keptCount + batch.leadIds.length - items.length,
  };
}

const STEPS_BY_STATUS = { running: importNextBatch, undoing: undoNextBatch };

/**
 * Processes one batch of an import or its undo. The batch, the progress and the next job commit
 * together, so a step that is interrupted or enqueued twice never applies a batch twice. Other
 * writes of the organization get the lock between steps.
 */
export async function runImportStep(dependencies, { orgId, importId }) {
  // The import is gone when its organization has been deleted.
  if (!(await findImport(dependencies.pool, { orgId, importId }))) {
    return;
  }
  await runOrganizationWrite(dependencies, orgId, async write => {
    const leadImport = await lockImport(write.client, { orgId, importId });
    const runStep = STEPS_BY_STATUS[leadImport?.status];
    if (!runStep) {
      return;
    }
    const updatedImport = { ...leadImport, ...(await runStep(dependencies, write, leadImport)) };
    await updateImportProgress(write.client, updatedImport);
    if (updatedImport.status === leadImport.status) {
      await enqueueImportStep(write.client, { orgId, importId });
    }
  });
}

/** Replaces the job of a killed process before its lock is released, because a user is waiting. */
export function resumeStalledImports({ pool }) {
  return withTransaction(pool, async client => {
    for (const stalledImport of await claimStalledImports(client, MAX_RESUME_COUNT)) {
      if (stalledImport.status === 'failed') {
        await deleteBatches(client, stalledImport);
      } else {
        await enqueueImportStep(client, stalledImport);
      }
    }
  });
}

export async function deleteExpiredImportData({ pool }) {
  await deleteExpiredUploads(pool);
  await deleteExpiredImports(pool);
}

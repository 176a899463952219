import { canManageOrganization } from '@leadlark/domain/permissions';
import { ApiError } from '../apiError.js';
import { withTransaction } from '../database/withTransaction.js';
import { insertBatches } from '../repositories/importBatchRepository.js';
import { deleteUpload, findUpload } from '../repositories/importUploadRepository.js';
import {
  findFailedRowsCsv,
  findImport,
  insertImport,
  listImports,
  lockImport,
  updateImportProgress,
} from '../repositories/leadImportRepository.js';
import { listReferenceRecords } from '../repositories/recordReadRepository.js';
import { enqueueImportStep } from './importJobService.js';
import { buildParserContext } from './importPreviewService.js';
import { assertActiveAssignees } from './leadDistribution.js';

function assertStartOptions(actor, { assigneeIds = [], tagIds }, referenceRecords) {
  if (!canManageOrganization(actor) && assigneeIds.some(userId => userId !== actor.userId)) {
    throw new ApiError(403, 'forbidden', "an agent's assigneeIds may contain only their own id");
  }
  assertActiveAssignees(referenceRecords.membership, assigneeIds);
  const unknownTagId = tagIds.find(id => !referenceRecords.tag.some(tag => tag.id === id));
  if (unknownTagId) {
    throw new ApiError(422, 'invalid_reference', `tagIds contains the unknown id ${unknownTagId}`);
  }
}

async function createImport({ pool, parseFile }, actor, { importId, fileName, content }, options) {
  const { orgId, userId, role } = actor;
  const referenceRecords = await listReferenceRecords(pool, orgId);
  assertStartOptions(actor, options, referenceRecords);
  const { batches, hasAssigneeColumn, ...summary } = await parseFile('prepareLeadFile', content, {
    options,
    context: buildParserContext(actor, referenceRecords),
  });
  const settings = {
    actor: { userId, role },
    // In a file with an assignee column, an empty cell means unassigned.
    assigneeIds: options.assigneeIds ?? (hasAssigneeColumn ? [] : [userId]),
    tagIds: options.tagIds,
    samePhoneAction: options.samePhoneAction,
    samePhoneExceptions: options.samePhoneExceptions,
  };

  await withTransaction(pool, async client => {
    if (await insertImport(client, { orgId, importId, userId, fileName, settings, ...summary })) {
      await insertBatches(client, { orgId, importId, batches });
      await deleteUpload(client, { orgId, userId, importId });
      await enqueueImportStep(client, { orgId, importId });
    }
  });
}

/** An agent has access to their own imports only. */
export async function getImport({ pool }, actor, importId) {
  const leadImport = await findImport(pool, { orgId: actor.orgId, importId });
  if (!leadImport || (leadImport.userId !== actor.userId && !canManageOrganization(actor))) {
    throw new ApiError(404, 'import_not_found', `Import ${importId} does not exist or has expired`);
  }
  return leadImport;
}

/** Idempotent: a repeated request returns the import that the first one started. */
export async function startImport(dependencies, actor, { importId, options }) {
  const upload = await findUpload(dependencies.pool, {
    orgId: actor.orgId,
    userId: actor.userId,
    importId,
  });
  if (upload) {
    await createImport(dependencies, actor, upload, options);
  }
  return getImport(dependencies, actor, importId);
}

export function listRecentImports({ pool }, actor) {
  const userId = canManageOrganization(actor) ? null : actor.userId;
  return listImports(pool, { orgId: actor.orgId, userId });
}

/** Returns the file in the form that the phone's share sheet takes. */
export async function getFailedRowsFile(dependencies, actor, importId) {
  const { orgId } = await getImport(dependencies, actor, importId);
  const csv = await findFailedRowsCsv(dependencies.pool, { orgId, importId });
  if (csv === null) {
    throw new ApiError(404, 'failed_rows_not_found', `Import ${importId} has no failed rows`);
  }
  return {
    fileName: 'leadlark-failed-rows.csv',
    mimeType: 'text/csv',
    base64: Buffer.from(csv).toString('base64'),
  };
}

/** Idempotent: an import that is undone or being undone is returned as it is. */
export async function undoImport(dependencies, actor, importId) {
  const { orgId } = await getImport(dependencies, actor, importId);
  await withTransaction(dependencies.pool, async client => {
    const leadImport = await lockImport(client, { orgId, importId });
    if (leadImport?.status === 'running') {
      throw new ApiError(409, 'import_running', `Import ${importId} has not finished`);
    }
    if (['completed', 'failed'].includes(leadImport?.status)) {
      const settings = {
        ...leadImport.settings,
        actor: { userId: actor.userId, role: actor.role },
      };
      await updateImportProgress(client, { ...leadImport, status: 'undoing', settings });
      await enqueueImportStep(client, { orgId, importId });
    }
  });
  return getImport(dependencies, actor, importId);
}

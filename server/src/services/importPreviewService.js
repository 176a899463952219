import { randomUUID } from 'node:crypto';
import { canManageOrganization } from '@leadlark/domain/permissions';
import { ApiError } from '../apiError.js';
import { MAX_LISTED_SAME_PHONE_COUNT } from '../imports/constants.js';
import { deleteUpload, findUpload, upsertUpload } from '../repositories/importUploadRepository.js';
import { listReferenceRecords } from '../repositories/recordReadRepository.js';
import { markStoredDuplicates } from './importDuplicates.js';

function listNames(records) {
  return records.filter(record => !record.deleted).map(record => record.name);
}

/** Returns what the parser needs to know about the organization. */
export function buildParserContext(actor, referenceRecords) {
  const [organization] = referenceRecords.organization;
  const isAssignable = member =>
    member.active && (canManageOrganization(actor) || member.userId === actor.userId);
  return {
    actor,
    country: organization.defaultCountry,
    timeZone: organization.timeZone,
    now: new Date().toISOString(),
    members: referenceRecords.membership.filter(isAssignable),
    tagNames: listNames(referenceRecords.tag),
    categoryNames: listNames(referenceRecords.category),
  };
}

async function getUpload(pool, { orgId, userId }, importId) {
  const upload = await findUpload(pool, { orgId, userId, importId });
  if (!upload) {
    throw new ApiError(404, 'import_not_found', `Upload ${importId} does not exist or has expired`);
  }
  return upload;
}

async function buildPreview({ pool, parseFile }, actor, { importId, fileName, content }, options) {
  const { orgId } = actor;
  const referenceRecords = await listReferenceRecords(pool, orgId);
  const context = buildParserContext(actor, referenceRecords);
  const { preview, identityRows } = await parseFile('previewLeadFile', content, {
    options,
    context,
  });

  const checkedRows = await markStoredDuplicates(pool, identityRows, {
    orgId,
    actor,
    memberships: referenceRecords.membership,
  });
  const duplicateRows = checkedRows.filter(row => row.duplicate);
  const samePhoneRows = duplicateRows.filter(row => row.duplicate.kind === 'same_phone');
  const duplicatesByRowNumber = new Map(duplicateRows.map(row => [row.rowNumber, row.duplicate]));

  return {
    importId,
    fileName,
    ...preview,
    rows: preview.rows.map(row => ({
      ...row,
      duplicate: duplicatesByRowNumber.get(row.rowNumber),
    })),
    newCount: checkedRows.length - duplicateRows.length,
    sameLeadCount: duplicateRows.length - samePhoneRows.length,
    samePhoneCount: samePhoneRows.length,
    samePhoneRows: samePhoneRows.slice(0, MAX_LISTED_SAME_PHONE_COUNT),
  };
}

/** Stores a readable file, so that the phone does not send it again after each changed option. */
export async function previewNewUpload(dependencies, actor, { fileName, content, options }) {
  const upload = { importId: randomUUID(), fileName, content };
  const preview = await buildPreview(dependencies, actor, upload, options);
  await upsertUpload(dependencies.pool, { orgId: actor.orgId, userId: actor.userId, ...upload });
  return preview;
}

export async function previewStoredUpload(dependencies, actor, { importId, options }) {
  const upload = await getUpload(dependencies.pool, actor, importId);
  return buildPreview(dependencies, actor, upload, options);
}

export function discardUpload({ pool }, { orgId, userId }, importId) {
  return deleteUpload(pool, { orgId, userId, importId });
}

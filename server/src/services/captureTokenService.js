import { MAX_CAPTURE_TOKEN_COUNT } from '@leadlark/domain/limits';
import { ApiError } from '../apiError.js';
import {
  deleteCaptureToken,
  insertCaptureToken,
  listOrganizationCaptureTokens,
  updateCaptureTokenAssignees,
} from '../repositories/captureTokenRepository.js';
import { listReferenceRecords } from '../repositories/recordReadRepository.js';
import { assertActiveAssignees } from './leadDistribution.js';
import { assertManager } from './membershipAccess.js';
import { runMemberWrite } from './membershipWrites.js';
import { generateToken } from './randomTokens.js';

function describeCaptureToken({ config }, captureToken) {
  const { href: url } = new URL(`/capture/${captureToken.token}`, config.publicUrl);
  const style = 'width:100%;max-width:480px;height:720px;border:0;border-radius:16px';
  const embedHtml = `<iframe src="${url}?embed" title="Enquiry form" style="${style}"></iframe>`;
  return { ...captureToken, url, embedHtml };
}

function createNotFoundError(id) {
  return new ApiError(404, 'capture_token_not_found', `Capture token ${id} does not exist`);
}

function runManagerWrite(dependencies, membership, callback) {
  return runMemberWrite(dependencies, membership, (write, actor) => {
    assertManager(actor);
    return callback(write);
  });
}

async function assertAssignees({ client, orgId }, assigneeIds) {
  const referenceRecords = await listReferenceRecords(client, orgId);
  assertActiveAssignees(referenceRecords.membership, assigneeIds);
}

export async function listCaptureTokens(dependencies, membership) {
  assertManager(membership);
  const captureTokens = await listOrganizationCaptureTokens(dependencies.pool, membership.orgId);
  return captureTokens.map(captureToken => describeCaptureToken(dependencies, captureToken));
}

export function createCaptureToken(dependencies, membership, { assigneeIds }) {
  return runManagerWrite(dependencies, membership, async write => {
    const { client, orgId } = write;
    await assertAssignees(write, assigneeIds);
    const existingTokens = await listOrganizationCaptureTokens(client, orgId);
    if (existingTokens.length >= MAX_CAPTURE_TOKEN_COUNT) {
      const message = `An organization may have at most ${MAX_CAPTURE_TOKEN_COUNT} capture tokens`;
      throw new ApiError(409, 'too_many_capture_tokens', message);
    }
    const captureToken = await insertCaptureToken(client, {
      orgId,
      token: generateToken(),
      assigneeIds,
    });
    return describeCaptureToken(dependencies, captureToken);
  });
}

export function updateCaptureToken(dependencies, membership, { id, assigneeIds }) {
  return runManagerWrite(dependencies, membership, async write => {
    const { client, orgId } = write;
    await assertAssignees(write, assigneeIds);
    const captureToken = await updateCaptureTokenAssignees(client, { orgId, id, assigneeIds });
    if (!captureToken) {
      throw createNotFoundError(id);
    }
    return describeCaptureToken(dependencies, captureToken);
  });
}

export function revokeCaptureToken(dependencies, membership, id) {
  return runManagerWrite(dependencies, membership, async ({ client, orgId }) => {
    if (!(await deleteCaptureToken(client, { orgId, id }))) {
      throw createNotFoundError(id);
    }
  });
}

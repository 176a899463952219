import { randomUUID } from 'node:crypto';
import { isLeadOpen } from '@leadlark/domain/leadStatus';
import { sanitizeText } from '@leadlark/domain/text';
import { ApiError } from '../apiError.js';
import {
  findCaptureToken,
  incrementCaptureLeadCount,
} from '../repositories/captureTokenRepository.js';
import { listLeadsByPhones } from '../repositories/leadPhoneRepository.js';
import { findOrganizationById } from '../repositories/organizationRepository.js';
import { chooseAssignee, isActiveUser } from './leadDistribution.js';
import { runOrganizationWrite } from './organizationWrite.js';
import { createEditor } from './serverEdits.js';
import { loadWorkingSet, persistWorkingSet } from './workingSetService.js';

/** No member creates a website lead. The role permits assigning it. */
const WEBSITE_ACTOR = { userId: null, role: 'manager' };

/** Returns `{ captureToken, organization }`, or throws for an unknown or revoked token. */
export async function getEnquiryForm(database, token) {
  const captureToken = await findCaptureToken(database, sanitizeText(token));
  const organization = captureToken && (await findOrganizationById(database, captureToken.orgId));
  if (!organization) {
    throw new ApiError(404, 'capture_token_not_found', 'The capture token is unknown or revoked');
  }
  return { captureToken, organization };
}

function addEnquiryToLead(write, workingSet, { lead, organization, enquiry }) {
  const { name, email, message } = enquiry;
  workingSet.saveRecord('activity', {
    id: randomUUID(),
    orgId: write.orgId,
    leadId: lead.id,
    userId: null,
    kind: 'enquiry',
    detail: { name, email, message },
    at: write.now,
    outboxItemId: null,
  });
  const hasActiveAssignee = isActiveUser(workingSet.listRecords('membership'), lead.assigneeId);
  const userId = hasActiveAssignee ? lead.assigneeId : organization.ownerId;
  workingSet.alerts.push({ kind: 'enquiry_received', userId, leadId: lead.id });
}

async function createWebsiteLead(write, workingSet, { captureToken, organization, enquiry }) {
  const { name, phone, email, message } = enquiry;
  const memberships = workingSet.listRecords('membership');
  const assigneeId =
    chooseAssignee(memberships, captureToken.assigneeIds, captureToken.leadCount) ??
    organization.ownerId;
  const applyEdit = createEditor(write, workingSet, WEBSITE_ACTOR);
  applyEdit({
    entity: 'lead',
    payload: { name, phone, email, notes: message, source: 'website', assigneeId },
  });
  await incrementCaptureLeadCount(write.client, captureToken);
}

/** Returns nothing, so that no response can depend on whether the phone number was known. */
export async function submitEnquiry(dependencies, { orgId, token }, enquiry) {
  await runOrganizationWrite(dependencies, orgId, async write => {
    // Read again under the lock, which makes the round-robin position and a revocation exact.
    const form = await getEnquiryForm(write.client, token);
    const workingSet = await loadWorkingSet(write, { userId: null, items: [] });
    const leads = await listLeadsByPhones(write.client, { orgId, phones: [enquiry.phone] });
    const lead = leads.find(isLeadOpen);
    if (lead) {
      addEnquiryToLead(write, workingSet, { ...form, lead, enquiry });
    } else {
      await createWebsiteLead(write, workingSet, { ...form, enquiry });
    }
    await persistWorkingSet(dependencies, write, workingSet);
  });
}

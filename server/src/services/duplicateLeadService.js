import { normalizePhoneNumber } from '@leadlark/domain/phoneNumbers';
import { ApiError } from '../apiError.js';
import { listPhoneMatches } from '../repositories/leadPhoneRepository.js';
import { findOrganizationById } from '../repositories/organizationRepository.js';

const MAX_MATCH_COUNT = 20;

/** Searches the whole organization, so a match holds only the lead's id and its assignee's name. */
export async function findDuplicateLeads({ pool }, orgId, phoneText) {
  const organization = await findOrganizationById(pool, orgId);
  const phone = normalizePhoneNumber(phoneText, organization?.defaultCountry);
  if (phone === null) {
    throw new ApiError(400, 'validation_failed', 'Invalid value for: phone', {
      fields: { phone: 'Enter a valid phone number.' },
    });
  }
  return listPhoneMatches(pool, { orgId, phone, limit: MAX_MATCH_COUNT });
}

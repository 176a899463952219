import { normalizePhoneNumber } from '@leadlark/domain/phoneNumbers';
import { ApiError } from '../apiError.js';
import { listLeadsWithPhone } from '../repositories/duplicateLeadRepository.js';
import { listRecordsByIds } from '../repositories/recordReadRepository.js';

const MAX_MATCH_COUNT = 20;

/** Searches the whole organization, so a match holds only the lead's id and its assignee's name. */
export async function findDuplicateLeads({ pool }, orgId, phoneText) {
  const [organization] = await listRecordsByIds(pool, {
    orgId,
    entity: 'organization',
    ids: [orgId],
  });
  const phone = normalizePhoneNumber(phoneText, organization?.defaultCountry);
  if (phone === null) {
    throw new ApiError(400, 'validation_failed', 'Invalid value for: phone', {
      fields: { phone: 'Enter a valid phone number.' },
    });
  }
  return listLeadsWithPhone(pool, { orgId, phone, limit: MAX_MATCH_COUNT });
}

import { TRASH_RETENTION_DAYS } from '@leadlark/domain/limits';
import { subHours } from 'date-fns/subHours';
import { listRecordsByIds } from '../repositories/recordReadRepository.js';
import {
  deleteLeadChildren,
  listExpiredLeadIds,
  listOrgIdsWithExpiredLeads,
} from '../repositories/trashRepository.js';
import { runOrganizationWrite } from './organizationWrite.js';
import { saveRecords } from './workingSetService.js';

const LEADS_PER_WRITE = 500;

/** assigneeId and createdBy remain, because they decide which agents pull the tombstone. */
function buildTombstone(lead) {
  return {
    ...lead,
    name: '',
    phone: '',
    email: null,
    notes: '',
    value: null,
    lostReason: null,
    categoryId: null,
    tagIds: [],
    distinctLeadIds: [],
    fieldUpdatedAt: {},
    erased: true,
  };
}

async function eraseLeadBatch(write, cutoff) {
  const { client, orgId } = write;
  const leadIds = await listExpiredLeadIds(client, { orgId, cutoff, limit: LEADS_PER_WRITE });
  const leads = await listRecordsByIds(client, { orgId, entity: 'lead', ids: leadIds });
  await deleteLeadChildren(client, { orgId, leadIds });
  await saveRecords(write, { lead: leads.map(buildTombstone) });
  return leads.length;
}

/** Erases the personal data and history of the leads whose time in the trash has ended. */
export async function eraseExpiredLeads(dependencies, now) {
  // isLeadRestorable counts 24-hour days, whereas subDays would follow the server's time zone.
  const cutoff = subHours(now, TRASH_RETENTION_DAYS * 24);
  for (const orgId of await listOrgIdsWithExpiredLeads(dependencies.pool, cutoff)) {
    let erasedCount = LEADS_PER_WRITE;
    while (erasedCount === LEADS_PER_WRITE) {
      erasedCount = await runOrganizationWrite(dependencies, orgId, write =>
        eraseLeadBatch(write, cutoff),
      );
    }
  }
}

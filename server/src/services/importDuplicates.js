import { canViewLead } from '@leadlark/domain/permissions';
import { createDuplicateIndex } from '../imports/duplicateRows.js';
import { listLeadsByPhones } from '../repositories/leadPhoneRepository.js';

function describeMatch({ kind, record: lead }, { actor, memberships }) {
  const assignee = memberships.find(membership => membership.userId === lead.assigneeId);
  return {
    kind,
    leadId: lead.id,
    name: canViewLead(actor, lead) ? lead.name : null,
    assigneeDisplayName: assignee?.displayName ?? null,
  };
}

/** Sets `duplicate` on the rows whose phone belongs to a stored lead. Every row must have a lead. */
export async function markStoredDuplicates(database, rows, { orgId, actor, memberships }) {
  const phones = rows.map(row => row.lead.phone);
  const storedLeads = createDuplicateIndex(await listLeadsByPhones(database, { orgId, phones }));
  return rows.map(row => {
    const match = storedLeads.findMatch(row.lead);
    const repeatsEarlierRow = row.duplicate?.kind === 'same_lead';
    return match && !repeatsEarlierRow
      ? { ...row, duplicate: describeMatch(match, { actor, memberships }) }
      : row;
  });
}

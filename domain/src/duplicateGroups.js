import { groupRecords } from './grouping.js';
import { compareTimestamps } from './timestamps.js';

/** Either lead's mark is enough, because a concurrent edit can overwrite the other one. */
function areLeadsDistinct(first, second) {
  return first.distinctLeadIds.includes(second.id) || second.distinctLeadIds.includes(first.id);
}

function findDuplicateOf(lead, leads) {
  return leads.find(otherLead => otherLead !== lead && !areLeadsDistinct(lead, otherLead));
}

function listUnresolvedLeads(leads) {
  return leads
    .filter(lead => findDuplicateOf(lead, leads))
    .sort((first, second) => compareTimestamps(first.createdAt, second.createdAt));
}

function buildGroup(leads) {
  const [oldestLead] = leads;
  return {
    phone: oldestLead.phone,
    leads,
    nextPair: [oldestLead, findDuplicateOf(oldestLead, leads)],
    latestCreatedAt: leads[leads.length - 1].createdAt,
  };
}

/**
 * Returns a group for each phone number that several leads share, the most recent first. Its `leads`,
 * oldest first, omit those that "Keep both" has separated from all the others. `nextPair` holds the
 * two leads to compare.
 */
export function findDuplicateGroups(leads) {
  return Array.from(groupRecords(leads, lead => lead.phone).values())
    .filter(samePhoneLeads => samePhoneLeads.length > 1)
    .map(listUnresolvedLeads)
    .filter(unresolvedLeads => unresolvedLeads.length > 1)
    .map(buildGroup)
    .sort((first, second) => compareTimestamps(second.latestCreatedAt, first.latestCreatedAt));
}

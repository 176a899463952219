import { groupRecords } from '../grouping.js';
import { isInInterval } from './periods.js';

/**
 * Creations and completed follow-ups are read from their records instead, because an Activity
 * remains after a merge changes createdAt or Undo reopens a follow-up.
 */
function isHandlingActivity({ kind, detail }) {
  return (
    kind === 'call' ||
    kind === 'status_changed' ||
    (kind === 'message' && detail.direction === 'out')
  );
}

function hasFigures(row) {
  return (
    row.handledLeads.length > 0 || row.convertedLeads.length > 0 || row.overdueFollowUps.length > 0
  );
}

function compareRows(first, second) {
  return (
    second.convertedLeads.length - first.convertedLeads.length ||
    second.doneFollowUps.length - first.doneFollowUps.length ||
    second.handledLeads.length - first.handledLeads.length
  );
}

function listDistinctLeads(createdLeads, childRecords, leadsById) {
  const leads = new Set(createdLeads);
  childRecords.forEach(record => leads.add(leadsById.get(record.leadId)));
  return Array.from(leads).filter(lead => lead !== undefined && !lead.deleted);
}

/**
 * Returns `[{ member, handledLeads, convertedLeads, doneFollowUps, overdueFollowUps }]`, ranked by
 * conversions, then follow-ups done, then leads handled. An inactive member without figures is
 * omitted. The second parameter is a result of summarizeConversion, and activities must be those of
 * its period.
 */
export function rankMembers(
  { members, leadsById, followUps, overdueFollowUps, activities },
  { period, createdLeads, convertedLeads },
) {
  const createdByUserId = groupRecords(createdLeads, lead => lead.createdBy);
  const convertedByUserId = groupRecords(convertedLeads, lead => lead.convertedBy);
  const overdueByUserId = groupRecords(overdueFollowUps, followUp => followUp.ownerId);
  const doneByUserId = groupRecords(
    followUps.filter(followUp => isInInterval(followUp.completedAt, period)),
    followUp => followUp.completedBy,
  );
  const activitiesByUserId = groupRecords(
    activities.filter(isHandlingActivity),
    activity => activity.userId,
  );

  function buildRow(member) {
    const getGroup = groupsByUserId => groupsByUserId.get(member.userId) ?? [];
    const doneFollowUps = getGroup(doneByUserId);
    const childRecords = doneFollowUps.concat(getGroup(activitiesByUserId));
    return {
      member,
      handledLeads: listDistinctLeads(getGroup(createdByUserId), childRecords, leadsById),
      convertedLeads: getGroup(convertedByUserId),
      doneFollowUps,
      overdueFollowUps: getGroup(overdueByUserId),
    };
  }

  return members
    .map(buildRow)
    .filter(row => (row.member.active && !row.member.departed) || hasFigures(row))
    .sort(compareRows);
}

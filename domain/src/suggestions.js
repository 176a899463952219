import { subHours } from 'date-fns/subHours';
import { LEAD_PRIORITIES } from './constants.js';
import { getFollowUpState, getMorningAfterDays, getTimeInOneHour } from './followUps.js';
import { compareTimestamps, getElapsedDays } from './timestamps.js';

export const DISMISSAL_DAYS = 3;

/** How long a lead may be idle before it gets a suggestion. Other statuses get none. */
const IDLE_HOURS_BY_STATUS = { new: 24, contacted: 72, qualified: 72, proposal: 48 };

function getIdleSince(lead) {
  return lead.status === 'new' ? lead.createdAt : (lead.lastContactAt ?? lead.createdAt);
}

export function getSuggestedDueAt(lead, now) {
  return lead.status === 'new' ? getTimeInOneHour(now) : getMorningAfterDays(now, 1);
}

/** dismissals is an array of `{ leadId, dismissedAt }`. */
export function listActiveDismissals(dismissals, now) {
  return dismissals.filter(({ dismissedAt }) => getElapsedDays(dismissedAt, now) < DISMISSAL_DAYS);
}

/** A missed follow-up is no longer scheduled, so it does not exclude its lead. */
function collectExcludedLeadIds({ followUps, dismissals, now }) {
  const leadIds = new Set(listActiveDismissals(dismissals, now).map(({ leadId }) => leadId));
  for (const followUp of followUps) {
    if (getFollowUpState(followUp, now) === 'scheduled') {
      leadIds.add(followUp.leadId);
    }
  }
  return leadIds;
}

function compareUrgency(first, second) {
  return (
    second.priorityRank - first.priorityRank || compareTimestamps(first.idleSince, second.idleSince)
  );
}

/**
 * Returns `{ lead, idleSince, priorityRank }` for each idle lead that is assigned to userId or to
 * nobody. The highest priority comes first, then the longest idle.
 */
export function listSuggestions({ leads, followUps, dismissals, userId, now }) {
  const excludedLeadIds = collectExcludedLeadIds({ followUps, dismissals, now });
  const cutoffsByStatus = new Map(
    Object.entries(IDLE_HOURS_BY_STATUS).map(([status, hours]) => [
      status,
      subHours(now, hours).toISOString(),
    ]),
  );

  function needsFollowUp(lead) {
    return (
      (lead.assigneeId === userId || lead.assigneeId === null) &&
      cutoffsByStatus.has(lead.status) &&
      getIdleSince(lead) <= cutoffsByStatus.get(lead.status) &&
      !excludedLeadIds.has(lead.id)
    );
  }

  return leads
    .filter(needsFollowUp)
    .map(lead => ({
      lead,
      idleSince: getIdleSince(lead),
      priorityRank: LEAD_PRIORITIES.indexOf(lead.priority),
    }))
    .sort(compareUrgency);
}

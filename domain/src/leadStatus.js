import { OPEN_LEAD_STATUSES } from './constants.js';

export function isLeadOpen(lead) {
  return OPEN_LEAD_STATUSES.includes(lead.status);
}

export function canChangeLeadStatus(fromStatus, toStatus) {
  return fromStatus !== 'lost' || toStatus === 'lost' || toStatus === 'contacted';
}

/** Returns lead with the new status and the fields that depend on it. */
export function changeLeadStatus(lead, status, changedAt) {
  const isConverted = status === 'converted';
  const isLost = status === 'lost';
  return {
    ...lead,
    status,
    convertedAt: isConverted ? changedAt : null,
    convertedBy: isConverted ? lead.assigneeId : null,
    lostAt: isLost ? changedAt : null,
    lostReason: isLost ? lead.lostReason : null,
  };
}

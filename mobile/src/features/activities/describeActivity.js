import {
  CALL_OUTCOME_LABELS,
  FOLLOW_UP_TYPE_LABELS,
  LEAD_SOURCE_LABELS,
  LEAD_STATUS_LABELS,
  MESSAGE_CHANNEL_LABELS,
} from '@leadlark/domain/labels';
import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import { getMemberName } from '../organizations/memberNames.js';
import { describeConflict } from './describeConflict.js';

function describeStatusChange({ from, to, lostReason }) {
  if (to === 'lost') {
    return { title: 'Marked as lost', text: lostReason };
  }
  if (from === 'lost') {
    return { title: `Reopened as ${LEAD_STATUS_LABELS[to]}` };
  }
  return { title: `Moved from ${LEAD_STATUS_LABELS[from]} to ${LEAD_STATUS_LABELS[to]}` };
}

function describeAssignment({ from, to }, { membersByUserId }) {
  return {
    title: to ? `Assigned to ${getMemberName(membersByUserId, to)}` : 'Left unassigned',
    text: from ? `Previously with ${getMemberName(membersByUserId, from)}` : undefined,
  };
}

function describeMessage({ direction, channel }) {
  const action = direction === 'in' ? 'Reply received' : 'Message sent';
  return { title: `${action} by ${MESSAGE_CHANNEL_LABELS[channel]}` };
}

/**
 * Returns `{ title, text?, conflictingFields? }` in the user's words. context is
 * `{ membersByUserId, categoriesById, tagsById, currency, now }`.
 */
export function describeActivity({ kind, detail }, context) {
  switch (kind) {
    case 'lead_created':
      return { title: 'Lead added', text: `Source: ${LEAD_SOURCE_LABELS[detail.source]}` };
    case 'status_changed':
      return describeStatusChange(detail);
    case 'assigned':
      return describeAssignment(detail, context);
    case 'call':
      return { title: `Call: ${CALL_OUTCOME_LABELS[detail.outcome]}`, text: detail.note };
    case 'message':
      return describeMessage(detail);
    case 'followup_done':
      return { title: `Follow-up done: ${FOLLOW_UP_TYPE_LABELS[detail.type]}` };
    case 'deleted':
      return { title: 'Lead deleted' };
    case 'restored':
      return { title: 'Lead restored' };
    case 'merged':
      return {
        title: 'Duplicate merged in',
        text: `${detail.name}, ${formatPhoneNumber(detail.phone)}`,
      };
    case 'enquiry':
      return {
        title: `New enquiry from ${detail.name}`,
        text: [detail.message, detail.email].filter(Boolean).join('\n'),
      };
    case 'conflict':
      return describeConflict(detail, context);
    default:
      // A newer server may send kinds that this version of the app does not know.
      return { title: 'Lead updated' };
  }
}

/** Only the website form creates activities without a user. */
export function getActorName({ userId }, membersByUserId) {
  return userId === null ? 'Website form' : getMemberName(membersByUserId, userId);
}

import { isFollowUpOverdue } from '@leadlark/domain/followUps';
import { LEAD_PRIORITY_LABELS, LEAD_STATUS_LABELS } from '@leadlark/domain/labels';
import { formatCompactMoney } from '@leadlark/domain/money';
import { useSelector } from 'react-redux';
import { formatRelativeDateTime } from '../../formatting/dates.js';
import { useNow } from '../../hooks/useNow.js';
import { selectNextFollowUpsByLeadId } from '../follow-ups/followUpSelectors.js';
import {
  selectCanManageTeam,
  selectCurrency,
  selectMembersByUserId,
} from '../organizations/organizationSelectors.js';

function selectAssigneeName(state, assigneeId) {
  if (!selectCanManageTeam(state)) {
    return null;
  }
  return selectMembersByUserId(state).get(assigneeId)?.displayName ?? 'Unassigned';
}

/** Returns the texts of a lead's card. A text that does not apply is null. */
export function useLeadSummary(lead) {
  const now = useNow();
  const currency = useSelector(selectCurrency);
  const followUp = useSelector(state => selectNextFollowUpsByLeadId(state).get(lead.id));
  const assigneeName = useSelector(state => selectAssigneeName(state, lead.assigneeId));

  const valueText = lead.value === null ? null : formatCompactMoney(lead.value, currency);
  const dueText = followUp ? formatRelativeDateTime(followUp.dueAt, now) : null;
  const isOverdue = followUp !== undefined && isFollowUpOverdue(followUp, now);
  const accessibilityText = [
    LEAD_STATUS_LABELS[lead.status],
    `${LEAD_PRIORITY_LABELS[lead.priority]} priority`,
    valueText,
    assigneeName,
    dueText && `${isOverdue ? 'overdue' : 'next'} follow-up ${dueText}`,
  ]
    .filter(Boolean)
    .join(', ');

  return { assigneeName, valueText, dueText, isOverdue, accessibilityText };
}

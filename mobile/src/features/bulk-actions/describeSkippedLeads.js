import { formatCount } from '../../formatting/text.js';

const SKIP_REASON_TEXTS = {
  unchanged: 'no change needed',
  invalid_status_change: 'a lost lead reopens only as Contacted',
  too_many_tags: 'too many tags',
  forbidden: 'you can delete only the leads that you added',
  changed_since: 'changed again in the meantime',
  assignee_inactive: 'the previous assignee is no longer active',
};

/** Returns one line for each reason, or '' if plan skips no lead. */
export function describeSkippedLeads(plan) {
  return Object.entries(plan.skippedCounts)
    .map(
      ([reason, count]) => `${formatCount(count, 'lead')} skipped: ${SKIP_REASON_TEXTS[reason]}.`,
    )
    .join('\n');
}

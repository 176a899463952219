import { OPEN_LEAD_STATUSES } from '@leadlark/domain/constants';
import { EMPTY_LEAD_FILTER } from '@leadlark/domain/leadFilter';

/** Converted and lost leads need no work, so most built-in views omit them. */
const OPEN_LEAD_FILTER = { ...EMPTY_LEAD_FILTER, statuses: OPEN_LEAD_STATUSES };

export const BUILT_IN_VIEWS = [
  {
    id: 'hot',
    name: 'Hot',
    filter: { ...OPEN_LEAD_FILTER, priorities: ['hot'] },
    sort: 'next_follow_up',
  },
  {
    id: 'unassigned',
    name: 'Unassigned',
    filter: { ...OPEN_LEAD_FILTER, assigneeIds: [null] },
    sort: 'created',
    isTeamView: true,
  },
  {
    id: 'never_contacted',
    name: 'Never contacted',
    filter: { ...OPEN_LEAD_FILTER, conditions: ['never_contacted'] },
    sort: 'created',
  },
  {
    id: 'no_follow_up',
    name: 'No follow-up',
    filter: { ...OPEN_LEAD_FILTER, conditions: ['no_follow_up'] },
    sort: 'priority',
  },
  {
    id: 'overdue',
    name: 'Overdue',
    filter: { ...EMPTY_LEAD_FILTER, conditions: ['overdue'] },
    sort: 'next_follow_up',
  },
];

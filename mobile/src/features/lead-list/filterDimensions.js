import { createSelector } from '@reduxjs/toolkit';
import {
  LEAD_PRIORITY_OPTIONS,
  LEAD_SOURCE_OPTIONS,
  LEAD_STATUS_OPTIONS,
  selectCategoryOptions,
  selectTagOptions,
} from '../leads/leadOptions.js';
import { selectCanManageTeam, selectMembers } from '../organizations/organizationSelectors.js';

const CONDITION_OPTIONS = [
  { value: 'overdue', label: 'Overdue', description: 'A follow-up is past its time' },
  { value: 'no_follow_up', label: 'No follow-up', description: 'Nothing is scheduled' },
  {
    value: 'never_contacted',
    label: 'Never contacted',
    description: 'No message, connected call or meeting yet',
  },
];

/** Includes deactivated members, who can still have leads. */
const selectAssigneeFilterOptions = createSelector([selectMembers], members => [
  { value: null, label: 'Unassigned' },
  ...members.map(({ userId, displayName, active }) => ({
    value: userId,
    label: displayName,
    description: active ? undefined : 'Deactivated',
  })),
]);

/** One entry for each filter chip. filterKey names a list in the filter. */
export const selectFilterDimensions = createSelector(
  [selectCategoryOptions, selectTagOptions, selectAssigneeFilterOptions, selectCanManageTeam],
  (categoryOptions, tagOptions, assigneeOptions, canManageTeam) =>
    [
      { filterKey: 'statuses', label: 'Status', options: LEAD_STATUS_OPTIONS },
      { filterKey: 'priorities', label: 'Priority', options: LEAD_PRIORITY_OPTIONS },
      canManageTeam && { filterKey: 'assigneeIds', label: 'Assignee', options: assigneeOptions },
      { filterKey: 'conditions', label: 'Follow-up', options: CONDITION_OPTIONS },
      { filterKey: 'categoryIds', label: 'Category', options: categoryOptions },
      { filterKey: 'tagIds', label: 'Tag', options: tagOptions },
      { filterKey: 'sources', label: 'Source', options: LEAD_SOURCE_OPTIONS },
    ].filter(Boolean),
);

export function listSelectedLabels({ filterKey, options }, filter) {
  return options.filter(({ value }) => filter[filterKey].includes(value)).map(({ label }) => label);
}

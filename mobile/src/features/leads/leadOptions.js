// Options for the design system's choice controls.
import { LEAD_PRIORITIES, LEAD_SOURCES, LEAD_STATUSES } from '@leadlark/domain/constants';
import {
  LEAD_PRIORITY_LABELS,
  LEAD_SOURCE_LABELS,
  LEAD_STATUS_LABELS,
  ROLE_LABELS,
} from '@leadlark/domain/labels';
import { canChangeLeadStatus } from '@leadlark/domain/leadStatus';
import { createSelector } from '@reduxjs/toolkit';
import { resolveToneName } from '../../design-system/tokens/tones.js';
import {
  selectActiveMembers,
  selectCategories,
  selectTags,
} from '../organizations/organizationSelectors.js';

export const LEAD_STATUS_TONES = {
  new: 'violet',
  contacted: 'amber',
  qualified: 'slate',
  proposal: 'cyan',
  converted: 'green',
  lost: 'red',
};

export const LEAD_PRIORITY_TONES = { low: 'slate', medium: 'blue', high: 'amber', hot: 'red' };

export const LEAD_STATUS_OPTIONS = LEAD_STATUSES.map(value => ({
  value,
  label: LEAD_STATUS_LABELS[value],
  tone: LEAD_STATUS_TONES[value],
}));

/** The status options, with those disabled that cannot follow currentStatus. */
export function getStatusOptions(currentStatus) {
  return LEAD_STATUS_OPTIONS.map(option => ({
    ...option,
    disabled: !canChangeLeadStatus(currentStatus, option.value),
  }));
}

export const LEAD_PRIORITY_OPTIONS = LEAD_PRIORITIES.map(value => ({
  value,
  label: LEAD_PRIORITY_LABELS[value],
  tone: LEAD_PRIORITY_TONES[value],
}));

export const LEAD_SOURCE_OPTIONS = LEAD_SOURCES.map(value => ({
  value,
  label: LEAD_SOURCE_LABELS[value],
}));

export const selectCategoryOptions = createSelector([selectCategories], categories =>
  categories.map(({ id, name, color }) => ({
    value: id,
    label: name,
    tone: resolveToneName(color),
  })),
);

export const selectTagOptions = createSelector([selectTags], tags =>
  tags.map(({ id, name }) => ({ value: id, label: name })),
);

export const selectMemberOptions = createSelector([selectActiveMembers], members =>
  members.map(({ userId, displayName, role }) => ({
    value: userId,
    label: displayName,
    description: ROLE_LABELS[role],
    avatarName: displayName,
  })),
);

export const selectAssigneeOptions = createSelector([selectMemberOptions], memberOptions => [
  ...memberOptions,
  { value: null, label: 'Unassigned' },
]);

import { DEFAULT_COUNTRY, DEFAULT_CURRENCY } from '@leadlark/domain/constants';
import { canManageOrganization } from '@leadlark/domain/permissions';
import { createSelector } from '@reduxjs/toolkit';
import { sortByText } from '../../formatting/text.js';
import {
  selectCurrentMember,
  selectListedOrganization,
  selectOrgId,
  selectRecords,
} from '../../sync/recordSelectors.js';

/** Mounted screens evaluate their selectors once more while an organization closes. */
const NO_ORGANIZATION = {
  id: null,
  name: '',
  defaultCountry: DEFAULT_COUNTRY,
  currency: DEFAULT_CURRENCY,
};

export function selectOrganization(state, orgId) {
  return (
    selectRecords(state, orgId).organization.get(selectOrgId(state, orgId)) ??
    selectListedOrganization(state, orgId) ??
    NO_ORGANIZATION
  );
}

export function selectCurrency(state) {
  return selectOrganization(state).currency;
}

export function selectCanManage(state) {
  return canManageOrganization(selectCurrentMember(state));
}

/** Includes departed members, whose names the history still shows. */
export const selectMembersByUserId = createSelector(
  [state => selectRecords(state).membership],
  memberships => new Map(Array.from(memberships.values(), member => [member.userId, member])),
);

/** Active and deactivated members, by name. */
export const selectMembers = createSelector([selectMembersByUserId], membersByUserId =>
  sortByText(
    Array.from(membersByUserId.values()).filter(member => !member.departed),
    'displayName',
  ),
);

export const selectActiveMembers = createSelector([selectMembers], members =>
  members.filter(member => member.active),
);

export function selectIsSolo(state) {
  return selectCurrentMember(state).role === 'owner' && selectMembers(state).length <= 1;
}

/** Whether to show the team items: assignees, the Team screen, the member table and the feed. */
export function selectCanManageTeam(state) {
  return selectCanManage(state) && !selectIsSolo(state);
}

function createSettingListSelector(entity, sortField) {
  return createSelector([state => selectRecords(state)[entity]], recordsById =>
    sortByText(
      Array.from(recordsById.values()).filter(record => !record.deleted),
      sortField,
    ),
  );
}

export const selectCategories = createSettingListSelector('category', 'name');
export const selectTags = createSettingListSelector('tag', 'name');
export const selectTemplates = createSettingListSelector('template', 'title');
export const selectSavedViews = createSettingListSelector('savedView', 'name');

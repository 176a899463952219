import { selectCurrentMember } from '../../sync/recordSelectors.js';
import { selectCanManageTeam } from '../organizations/organizationSelectors.js';

/**
 * Returns who gets the rows that name no assignee. chosenIds is null until the user chooses. In a
 * team's file with an assignee column, an empty cell means unassigned.
 */
export function selectImportAssigneeIds(state, { chosenIds, mapping }) {
  const ownIds = [selectCurrentMember(state).userId];
  if (!selectCanManageTeam(state)) {
    return ownIds;
  }
  return chosenIds ?? (mapping.assignee === null ? ownIds : []);
}

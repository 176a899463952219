import { planUndo } from '@leadlark/domain/bulkPlans';
import { selectRecords } from '../../sync/recordSelectors.js';
import { selectMembersByUserId } from '../organizations/organizationSelectors.js';

export function selectUndoPlan(state, plan) {
  return planUndo(plan, {
    records: selectRecords(state),
    membersByUserId: selectMembersByUserId(state),
  });
}

import { getFollowUpState } from '../followUps.js';
import { listGroupsBySize } from '../grouping.js';
import { isInInterval } from './periods.js';
import { calculatePercentage } from './statistics.js';

/** Whether followUp is missed now, or had become missed by the time it was completed. */
function wasMissed({ dueAt, completedAt }, now) {
  return getFollowUpState({ state: 'scheduled', dueAt }, completedAt ?? now) === 'missed';
}

/**
 * Returns `{ onTimeFollowUps, lateFollowUps, onTimeRate }` for the follow-ups due in interval. A
 * cancelled follow-up, or one that can still be completed on time, is in neither list.
 */
export function summarizePunctuality(followUps, interval, now) {
  const onTimeFollowUps = [];
  const lateFollowUps = [];
  followUps.forEach(followUp => {
    if (followUp.state === 'cancelled' || !isInInterval(followUp.dueAt, interval)) {
      return;
    }
    if (wasMissed(followUp, now)) {
      lateFollowUps.push(followUp);
    } else if (followUp.state === 'done') {
      onTimeFollowUps.push(followUp);
    }
  });
  const totalCount = onTimeFollowUps.length + lateFollowUps.length;
  const onTimeRate = calculatePercentage(onTimeFollowUps.length, totalCount);
  return { onTimeFollowUps, lateFollowUps, onTimeRate };
}

/** Returns `[{ ownerId, followUps }]`, the largest group first. */
export function groupByOwner(followUps) {
  return listGroupsBySize(followUps, followUp => followUp.ownerId).map(group => ({
    ownerId: group[0].ownerId,
    followUps: group,
  }));
}

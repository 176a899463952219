import { sortByDueAt } from '@leadlark/domain/calendar';
import { isFollowUpOverdue } from '@leadlark/domain/followUps';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../../sync/recordSelectors.js';

export function selectFollowUpsById(state, orgId) {
  return selectRecords(state, orgId).followUp;
}

/** Maps a lead's id to its earliest follow-up that is neither done nor cancelled. */
export const selectNextFollowUpsByLeadId = createSelector([selectFollowUpsById], followUpsById => {
  const nextFollowUps = new Map();
  followUpsById.forEach(followUp => {
    if (followUp.state !== 'scheduled') {
      return;
    }
    const nextFollowUp = nextFollowUps.get(followUp.leadId);
    if (!nextFollowUp || followUp.dueAt < nextFollowUp.dueAt) {
      nextFollowUps.set(followUp.leadId, followUp);
    }
  });
  return nextFollowUps;
});

const selectOwnOpenFollowUps = createSelector(
  [state => selectFollowUpsById(state), state => state.session.user?.id],
  (followUpsById, userId) =>
    Array.from(followUpsById.values()).filter(
      followUp => followUp.state === 'scheduled' && followUp.ownerId === userId,
    ),
);

export const selectOwnOverdueCount = createSelector(
  [selectOwnOpenFollowUps, (state, now) => now],
  (followUps, now) => followUps.filter(followUp => isFollowUpOverdue(followUp, now)).length,
);

/** Returns `{ open, closed }`: the open follow-ups earliest first, and the others latest first. */
export const selectLeadFollowUps = createSelector(
  [state => selectFollowUpsById(state), (state, leadId) => leadId],
  (followUpsById, leadId) => {
    const followUps = sortByDueAt(
      Array.from(followUpsById.values()).filter(followUp => followUp.leadId === leadId),
    );
    return {
      open: followUps.filter(followUp => followUp.state === 'scheduled'),
      closed: followUps.filter(followUp => followUp.state !== 'scheduled').reverse(),
    };
  },
);

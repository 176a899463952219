import { getMorningAfterDays } from '@leadlark/domain/followUps';
import { compareTimestamps } from '@leadlark/domain/timestamps';
import { createSelector } from '@reduxjs/toolkit';
import { isFuture } from 'date-fns/isFuture';
import { useSelector } from 'react-redux';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { selectLeads } from '../../leads/leadSelectors.js';

const NO_OPTIONS = [];

const selectRecentLeadOptions = createSelector([state => selectLeads(state)], leads =>
  [...leads]
    .sort((first, second) => compareTimestamps(second.updatedAt, first.updatedAt))
    .map(({ id, name, phone }) => ({
      value: id,
      label: name,
      description: phone,
      avatarName: name,
    })),
);

/** Asks for a lead, then opens the follow-up form with the morning of day if that is still ahead. */
export function AddFollowUpSheet({ visible, day, onClose, onOpenForm }) {
  const options = useSelector(state => (visible ? selectRecentLeadOptions(state) : NO_OPTIONS));

  function chooseLead(leadId) {
    const morning = getMorningAfterDays(day, 0);
    onOpenForm({ leadId, dueAt: isFuture(morning) ? morning : null });
  }

  return (
    <ChoiceSheet
      visible={visible}
      onClose={onClose}
      title="Follow up with"
      options={options}
      onChange={chooseLead}
      searchLabel="Search by name or phone"
      emptyMessage="Add a lead on the Leads tab first"
    />
  );
}

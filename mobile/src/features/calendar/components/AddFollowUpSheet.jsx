import { getMorningAfterDays } from '@leadlark/domain/followUps';
import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import { useNavigation } from '@react-navigation/native';
import { isFuture } from 'date-fns/isFuture';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListBottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { OptionRow } from '../../../design-system/components/OptionRow.jsx';
import { SearchField } from '../../../design-system/components/SearchField.jsx';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectMatchingLeads } from '../calendarSelectors.js';

const NO_LEADS = [];

/** Asks for a lead, then opens the follow-up form with the morning of day if that is still ahead. */
export function AddFollowUpSheet({ visible, day, onClose, onOpenForm }) {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const leads = useSelector(state => (visible ? selectMatchingLeads(state, query) : NO_LEADS));
  const canSearch = leads.length > 0 || query !== '';

  function closeSheet() {
    setQuery('');
    onClose();
  }

  function addLead() {
    closeSheet();
    navigation.navigate(ROUTES.leadForm);
  }

  function chooseLead(leadId) {
    const morning = getMorningAfterDays(day, 0);
    closeSheet();
    onOpenForm({ leadId, dueAt: isFuture(morning) ? morning : null });
  }

  function renderLead({ item: { id, name, phone } }) {
    const option = { label: name, description: formatPhoneNumber(phone), avatarName: name };
    return <OptionRow option={option} selected={false} onPress={() => chooseLead(id)} />;
  }

  const emptyState = canSearch ? (
    <EmptyState compact title="No matching leads" />
  ) : (
    <EmptyState
      compact
      icon={UserPlus}
      title="A follow-up needs a lead"
      action={{ label: 'Add a lead', onPress: addLead }}
    />
  );

  return (
    <ListBottomSheet
      visible={visible}
      onClose={closeSheet}
      title="Follow up with"
      fullHeight={canSearch}
      toolbar={
        canSearch && (
          <SearchField label="Search by name or phone" value={query} onChangeText={setQuery} />
        )
      }
      listProps={{ data: leads, renderItem: renderLead, ListEmptyComponent: emptyState }}
    />
  );
}

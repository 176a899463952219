import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { SearchField } from '../../../design-system/components/SearchField.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { formatCount } from '../../../formatting/text.js';
import { selectActiveMembersByRole, selectInactiveMembers } from '../teamSelectors.js';
import { MemberRow } from './MemberRow.jsx';

const MIN_SEARCHABLE_MEMBER_COUNT = 11;

export function MemberList({ onSelect }) {
  const activeMembers = useSelector(selectActiveMembersByRole);
  const inactiveMembers = useSelector(selectInactiveMembers);
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const isSearchable =
    query !== '' || activeMembers.length + inactiveMembers.length >= MIN_SEARCHABLE_MEMBER_COUNT;

  function renderMatchingRows(members) {
    return members
      .filter(({ displayName, email }) =>
        [displayName, email].join(' ').toLowerCase().includes(searchText),
      )
      .map(member => (
        <MemberRow key={member.userId} member={member} onPress={() => onSelect(member)} />
      ));
  }

  const activeRows = renderMatchingRows(activeMembers);
  const inactiveRows = renderMatchingRows(inactiveMembers);

  return (
    <>
      {isSearchable && <SearchField label="Search members" value={query} onChangeText={setQuery} />}
      {activeRows.length > 0 && (
        <SettingsGroup
          title={formatCount(activeRows.length, 'member')}
          footer="Agents see only their own leads. Managers see and assign all leads, and manage agents."
        >
          {activeRows}
        </SettingsGroup>
      )}
      {inactiveRows.length > 0 && <SettingsGroup title="No access">{inactiveRows}</SettingsGroup>}
      {activeRows.length + inactiveRows.length === 0 && (
        <EmptyState compact title="No matches" message="Try another name or email address." />
      )}
    </>
  );
}

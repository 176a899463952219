import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { formatCount } from '../../../formatting/text.js';
import { useNow } from '../../../hooks/useNow.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { SyncedRecordList } from '../../sync-status/components/SyncedRecordList.jsx';
import { DuplicateGroupCard } from '../components/DuplicateGroupCard.jsx';
import { selectDuplicateGroups } from '../duplicateSelectors.js';

export function DuplicateListScreen({ navigation }) {
  const now = useNow();
  const groups = useSelector(selectDuplicateGroups);

  function renderGroup(group) {
    const leadIds = group.nextPair.map(lead => lead.id);
    return (
      <DuplicateGroupCard
        group={group}
        now={now}
        onCompare={() => navigation.navigate(ROUTES.leadMerge, { leadIds })}
      />
    );
  }

  return (
    <ManagerScreen
      title="Duplicates"
      subtitle={groups.length > 0 && formatCount(groups.length, 'shared phone number')}
    >
      <SyncedRecordList
        records={groups}
        getKey={group => group.phone}
        renderRecord={renderGroup}
        emptyState={
          <EmptyState
            icon={CopyCheck}
            tone="green"
            title="No duplicates"
            message="Leads that share a phone number appear here, so that you can merge them."
          />
        }
      />
    </ManagerScreen>
  );
}

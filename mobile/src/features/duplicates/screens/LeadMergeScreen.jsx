import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import { shallowEqual, useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { selectLeadsById } from '../../leads/leadSelectors.js';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { LeadComparison } from '../components/LeadComparison.jsx';
import { markLeadsDistinct, mergeLeads, unmarkLeadsDistinct } from '../duplicateThunks.js';

const MERGE_ERROR_MESSAGES = {
  assignee_inactive: 'That assignee is no longer active. Choose the other one.',
};

export function LeadMergeScreen({ navigation, route }) {
  const dispatchWithToast = useDispatchWithToast();
  const leads = useSelector(
    state => route.params.leadIds.map(leadId => selectLeadsById(state).get(leadId)),
    shallowEqual,
  );
  const areLeadsAvailable = leads.every(lead => lead && !lead.deleted);

  async function resolveDuplicate(thunk, toastOptions) {
    if (await dispatchWithToast(thunk, toastOptions)) {
      navigation.goBack();
    }
  }

  function handleMerge(plan) {
    return resolveDuplicate(mergeLeads(plan), {
      successMessage: 'Leads merged',
      errorMessages: MERGE_ERROR_MESSAGES,
    });
  }

  function handleKeepBoth() {
    return resolveDuplicate(markLeadsDistinct(leads), {
      successMessage: 'Kept as two leads',
      toastAction: { label: 'Undo', onPress: () => dispatchWithToast(unmarkLeadsDistinct(leads)) },
    });
  }

  return (
    <ManagerScreen
      title="Compare leads"
      subtitle={areLeadsAvailable && formatPhoneNumber(leads[0].phone)}
    >
      {areLeadsAvailable ? (
        <LeadComparison leads={leads} onMerge={handleMerge} onKeepBoth={handleKeepBoth} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={CopyCheck}
            tone="green"
            title="No longer duplicates"
            message="One of these leads has been merged or deleted."
          />
        </ScreenScrollView>
      )}
    </ManagerScreen>
  );
}

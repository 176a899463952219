import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { useThunkResult } from '../../../hooks/useThunkResult.js';
import { selectIsSyncFailing } from '../../../sync/syncSelectors.js';
import { syncOrganization } from '../../../sync/syncThunks.js';
import { selectLeadsById } from '../leadSelectors.js';

const EXPLANATIONS = {
  deleted: { icon: Trash, message: 'This lead has been deleted.' },
  notSynced: {
    icon: WifiOff,
    message: 'This lead is not on this phone. If it is yours, it will open once Leadlark can sync.',
  },
  outOfScope: {
    icon: Lock,
    message: 'This lead belongs to someone else or no longer exists.',
  },
};

function selectReason(state, leadId) {
  const lead = selectLeadsById(state).get(leadId);
  if (lead) {
    return lead.mergedIntoId ? 'outOfScope' : 'deleted';
  }
  return selectIsSyncFailing(state) ? 'notSynced' : 'outOfScope';
}

/** Replaces a screen whose lead is absent. An alert can precede its lead, so this syncs first. */
export function UnavailableLead({ leadId }) {
  const navigation = useNavigation();
  const reason = useSelector(state => selectReason(state, leadId));
  const { isLoading } = useThunkResult(syncOrganization);

  /** The screen below is often about the same lead, and would repeat this message. */
  function closeLeadScreens() {
    const { routes, index } = navigation.getState();
    navigation.pop(index - routes.findLastIndex(route => route.params?.leadId !== leadId));
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Lead" onBack={closeLeadScreens} />
      <ScreenScrollView>
        {isLoading && reason !== 'deleted' ? (
          <LoadingSkeleton rowCount={4} />
        ) : (
          <EmptyState
            title="Not available"
            tone="slate"
            action={{ label: 'Go back', onPress: closeLeadScreens }}
            {...EXPLANATIONS[reason]}
          />
        )}
      </ScreenScrollView>
    </ScreenContainer>
  );
}

import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { selectLeadsById } from '../../leads/leadSelectors.js';
import { FollowUpForm } from '../components/FollowUpForm.jsx';
import { selectFollowUpsById } from '../followUpSelectors.js';

export function FollowUpFormScreen({ navigation, route }) {
  const { leadId, followUpId, dueAt } = route.params;
  const lead = useSelector(state => selectLeadsById(state).get(leadId));
  const followUp = useSelector(state => selectFollowUpsById(state).get(followUpId));

  return (
    <ScreenContainer>
      <ScreenHeader
        title={followUpId ? 'Edit follow-up' : 'New follow-up'}
        onBack={navigation.goBack}
      />
      {lead && !lead.deleted ? (
        <FollowUpForm
          lead={lead}
          followUp={followUp}
          initialDueAt={dueAt}
          onSaved={navigation.goBack}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={CalendarX}
            title="Not available"
            message="This lead has been deleted or reassigned."
          />
        </ScreenScrollView>
      )}
    </ScreenContainer>
  );
}

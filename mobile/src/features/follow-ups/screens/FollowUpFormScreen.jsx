import { useSelector } from 'react-redux';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { UnavailableLead } from '../../leads/components/UnavailableLead.jsx';
import { selectAvailableLead } from '../../leads/leadSelectors.js';
import { FollowUpForm } from '../components/FollowUpForm.jsx';
import { selectFollowUpsById } from '../followUpSelectors.js';

export function FollowUpFormScreen({ navigation, route }) {
  const { leadId, followUpId, dueAt } = route.params;
  const lead = useSelector(state => selectAvailableLead(state, leadId));
  const followUp = useSelector(state => selectFollowUpsById(state).get(followUpId));

  if (!lead) {
    return <UnavailableLead leadId={leadId} />;
  }
  return (
    <ScreenContainer>
      <ScreenHeader
        title={followUpId ? 'Edit follow-up' : 'New follow-up'}
        onBack={navigation.goBack}
      />
      <FollowUpForm
        lead={lead}
        followUp={followUp}
        initialDueAt={dueAt}
        onSaved={navigation.goBack}
      />
    </ScreenContainer>
  );
}

import Users from 'lucide-react-native/icons/users';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { formatCount } from '../../../formatting/text.js';
import { LeadList } from '../components/LeadList.jsx';
import { selectLeadSubset } from '../leadListSelectors.js';

/** Lists given leads, such as those behind a figure on the dashboard. */
export function LeadSubsetScreen({ navigation, route }) {
  const { title, subtitle, leadIds } = route.params;
  const leads = useSelector(state => selectLeadSubset(state, leadIds));

  return (
    <ScreenContainer>
      <ScreenHeader
        title={title}
        subtitle={[formatCount(leads.length, 'lead'), subtitle].filter(Boolean).join(' · ')}
        onBack={navigation.goBack}
      />
      {leads.length > 0 ? (
        <LeadList leads={leads} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={Users}
            title="No leads here"
            message="Leads that were deleted or that you can no longer see are left out."
            action={{ label: 'Go back', variant: 'tinted', onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      )}
    </ScreenContainer>
  );
}

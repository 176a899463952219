import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { SyncBanner } from '../../sync-status/components/SyncBanner.jsx';
import { ContactButtons } from '../components/ContactButtons.jsx';
import { LeadHeaderActions } from '../components/LeadHeaderActions.jsx';
import { LeadIdentity } from '../components/LeadIdentity.jsx';
import { LeadStatusCard } from '../components/LeadStatusCard.jsx';
import { LeadTabList } from '../components/LeadTabList.jsx';
import { UnavailableLead } from '../components/UnavailableLead.jsx';
import { selectAvailableLead } from '../leadSelectors.js';

/** The scroll offset at which the name under the avatar has left the screen. */
const NAME_SCROLL_OFFSET = 104;

export function LeadDetailScreen({ navigation, route }) {
  const { leadId } = route.params;
  const lead = useSelector(state => selectAvailableLead(state, leadId));

  // A link or a notification can change leadId while this screen is open, so the keys reset its state.
  return lead ? (
    <LeadDetail key={lead.id} lead={lead} onBack={navigation.goBack} />
  ) : (
    <UnavailableLead key={leadId} leadId={leadId} />
  );
}

function LeadDetail({ lead, onBack }) {
  const [isNameHidden, setIsNameHidden] = useState(false);

  const summary = (
    <View style={styles.summary}>
      <LeadIdentity lead={lead} />
      <SyncBanner recordId={lead.id} />
      <ContactButtons lead={lead} />
      <LeadStatusCard lead={lead} />
    </View>
  );

  return (
    <ScreenContainer>
      <ScreenHeader
        title={isNameHidden ? lead.name : undefined}
        onBack={onBack}
        actions={<LeadHeaderActions lead={lead} />}
      />
      <LeadTabList
        lead={lead}
        header={summary}
        onScrollOffsetChange={offset => setIsNameHidden(offset > NAME_SCROLL_OFFSET)}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});

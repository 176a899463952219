import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { LeadFollowUpList } from '../../follow-ups/components/LeadFollowUpList.jsx';
import { LeadDetails } from './LeadDetails.jsx';
import { LeadNotes } from './LeadNotes.jsx';

export function LeadOverview({ lead }) {
  return (
    <View style={styles.overview}>
      <LeadFollowUpList lead={lead} />
      <LeadNotes lead={lead} />
      <View style={styles.section}>
        <SectionHeader title="Details" />
        <LeadDetails lead={lead} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.xl, padding: spacing.screen },
  section: { gap: spacing.sm },
});

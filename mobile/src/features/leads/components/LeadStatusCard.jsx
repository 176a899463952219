import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { saveLead } from '../leadThunks.js';
import { MarkLeadLostSheet } from './MarkLeadLostSheet.jsx';
import { StatusStepper } from './StatusStepper.jsx';

export function LeadStatusCard({ lead }) {
  const dispatchWithToast = useDispatchWithToast();
  const [isLostSheetOpen, setIsLostSheetOpen] = useState(false);
  const isLost = lead.status === 'lost';

  function changeStatus(status) {
    dispatchWithToast(saveLead(lead.id, { status }));
  }

  const action = isLost
    ? { label: 'Reopen', onPress: () => changeStatus('contacted') }
    : { label: 'Mark as lost', tone: 'slate', onPress: () => setIsLostSheetOpen(true) };

  return (
    <Card style={styles.card}>
      <SectionHeader title="Status" action={action} />
      {isLost ? (
        <Banner tone="red" title="Lost" message={lead.lostReason} />
      ) : (
        <StatusStepper status={lead.status} onChange={changeStatus} />
      )}
      <MarkLeadLostSheet
        leadId={lead.id}
        visible={isLostSheetOpen}
        onClose={() => setIsLostSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { retryOutboxEntries } from '../../../sync/outboxThunks.js';
import { uploadRecoveredRecords } from '../../../sync/recoveryThunks.js';
import { describeEntryFailure } from '../syncMessages.js';
import { OutboxItemCard, RecoveredRecordCard } from './ChangeCard.jsx';
import { OrganizationSyncCard } from './OrganizationSyncCard.jsx';

function DecisionButtons({ sendAction, discardAction }) {
  return (
    <View style={styles.buttons}>
      <Button variant="tinted" size="small" style={styles.button} {...sendAction} />
      <Button variant="outlined" size="small" style={styles.button} {...discardAction} />
    </View>
  );
}

function FailedEntryButtons({ orgId, entries, onDiscard }) {
  const dispatchWithToast = useDispatchWithToast();
  const entryIds = entries.map(entry => entry.id);
  const isSingle = entries.length === 1;

  return (
    <DecisionButtons
      sendAction={{
        label: isSingle ? 'Retry' : 'Retry all',
        icon: RefreshCw,
        onPress: () => dispatchWithToast(retryOutboxEntries(entryIds, orgId)),
      }}
      discardAction={{
        label: isSingle ? 'Discard' : 'Discard all',
        onPress: () => onDiscard({ orgId, entryIds }),
      }}
    />
  );
}

function RecoveredHeader({ orgId, recordCount, onDiscard }) {
  const dispatchWithToast = useDispatchWithToast();

  return (
    <View style={styles.header}>
      <SectionHeader title="Missing from the server" count={recordCount} tone="amber" />
      <ThemedText color="textSecondary">
        The server was restored from an older backup, and this phone may have the only copy of these
        records. Upload them to bring them back for everyone.
      </ThemedText>
      <DecisionButtons
        sendAction={{
          label: 'Upload',
          icon: CloudUpload,
          variant: 'primary',
          onPress: () => dispatchWithToast(uploadRecoveredRecords(orgId)),
        }}
        discardAction={{ label: 'Discard', onPress: () => onDiscard(orgId) }}
      />
    </View>
  );
}

/** Renders one row of buildSyncStatusRows. */
export function SyncStatusRow({ row, onDiscardEntries, onDiscardRecovered }) {
  const { type, orgId, change, changes } = row;

  switch (type) {
    case 'recoveredHeader':
      return (
        <RecoveredHeader
          orgId={orgId}
          recordCount={changes.length}
          onDiscard={onDiscardRecovered}
        />
      );
    case 'recoveredRecord':
      return <RecoveredRecordCard orgId={orgId} recoveredRecord={change} />;
    case 'failedHeader':
      return (
        <View style={styles.header}>
          <SectionHeader title="Not synced" count={changes.length} tone="red" />
          {changes.length > 1 && (
            <FailedEntryButtons orgId={orgId} entries={changes} onDiscard={onDiscardEntries} />
          )}
        </View>
      );
    case 'failedEntry':
      return (
        <OutboxItemCard orgId={orgId} item={change.item} tone="red">
          <ThemedText color="error">{describeEntryFailure(change)}</ThemedText>
          <FailedEntryButtons orgId={orgId} entries={[change]} onDiscard={onDiscardEntries} />
        </OutboxItemCard>
      );
    case 'pendingHeader':
      return <SectionHeader title="Waiting to sync" count={changes.length} style={styles.header} />;
    case 'pendingEntry':
      return <OutboxItemCard orgId={orgId} item={change.item} tone="slate" />;
    default:
      return <OrganizationSyncCard orgId={orgId} />;
  }
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 110 },
});

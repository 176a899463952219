import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { Button } from '../../../design-system/components/Button.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenFooter } from '../../../design-system/components/ScreenFooter.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { syncAllOrganizations } from '../../../sync/syncThunks.js';
import { DiscardEntriesSheet, DiscardRecoveredSheet } from '../components/DiscardSheets.jsx';
import { SyncStatusRow } from '../components/SyncStatusRow.jsx';
import { selectSyncStatusRows } from '../syncStatusSelectors.js';

/** The active organization comes first. */
function selectRowsPerOrganization(state) {
  const { activeOrgId, organizations } = state.session;
  const otherOrgIds = organizations.map(({ id }) => id).filter(id => id !== activeOrgId);
  return [activeOrgId, ...otherOrgIds].map(orgId => selectSyncStatusRows(state, orgId));
}

export function SyncStatusScreen({ navigation }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsDeviceOnline);
  const rowsPerOrganization = useSelector(selectRowsPerOrganization, shallowEqual);
  const rows = useMemo(() => rowsPerOrganization.flat(), [rowsPerOrganization]);
  const [entriesToDiscard, setEntriesToDiscard] = useState(null);
  const [recoveryOrgIdToDiscard, setRecoveryOrgIdToDiscard] = useState(null);

  function renderRow({ item: row }) {
    return (
      <View style={styles.row}>
        <SyncStatusRow
          row={row}
          onDiscardEntries={setEntriesToDiscard}
          onDiscardRecovered={setRecoveryOrgIdToDiscard}
        />
      </View>
    );
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Sync status" onBack={navigation.goBack} />
      <FlashList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>
        <Button
          label="Sync now"
          icon={RefreshCw}
          variant="tinted"
          disabled={!isOnline}
          onPress={() => dispatch(syncAllOrganizations())}
        />
      </ScreenFooter>
      <DiscardEntriesSheet selection={entriesToDiscard} onClose={() => setEntriesToDiscard(null)} />
      <DiscardRecoveredSheet
        orgId={recoveryOrgIdToDiscard}
        onClose={() => setRecoveryOrgIdToDiscard(null)}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.sm },
});

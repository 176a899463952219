import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useNow } from '../../../hooks/useNow.js';
import {
  selectHasCompletedFirstSync,
  selectSyncStatus,
  selectUnsyncedCount,
} from '../../../sync/syncSelectors.js';
import { selectOrganization } from '../../organizations/organizationSelectors.js';
import { describeSyncState } from '../syncMessages.js';

export function OrganizationSyncCard({ orgId }) {
  const { name } = useSelector(state => selectOrganization(state, orgId));
  const { tone, label, message } = describeSyncState({
    syncStatus: useSelector(state => selectSyncStatus(state, orgId)),
    isOnline: useSelector(selectIsDeviceOnline),
    hasCompletedFirstSync: useSelector(state => selectHasCompletedFirstSync(state, orgId)),
    unsyncedCount: useSelector(state => selectUnsyncedCount(state, orgId)),
    now: useNow(),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} size={48} />
        <View style={styles.texts}>
          <ThemedText role="heading" variant="subheading" numberOfLines={2}>
            {name}
          </ThemedText>
          <Badge label={label} tone={tone} />
        </View>
      </View>
      <ThemedText color="textSecondary">{message}</ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { selectSyncMarks } from '../../../sync/syncSelectors.js';

/** Shows whether a record has unsynced changes. A lead's mark includes its follow-ups and messages. */
export function SyncMark({ recordId }) {
  const { colors } = useTheme();
  const mark = useSelector(state => selectSyncMarks(state).get(recordId));

  if (!mark) {
    return null;
  }
  if (mark === 'failed') {
    return <Badge label="Not synced" tone="red" icon={CloudAlert} />;
  }
  return (
    <View accessible role="img" aria-label="Waiting to sync">
      <CloudUpload size={16} color={colors.textTertiary} />
    </View>
  );
}

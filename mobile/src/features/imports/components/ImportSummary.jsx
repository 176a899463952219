import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { Card } from '../../../design-system/components/Card.jsx';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { ProgressBar } from '../../../design-system/components/ProgressBar.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import {
  calculateImportProgress,
  describeImportProgress,
  describeImportStatus,
  isImportActive,
} from '../importStatus.js';
import { IMPORT_STATUS_ICONS } from '../importStatusIcons.js';
import { CountRow } from './CountRow.jsx';

const BACKGROUND_MESSAGE = 'This carries on if you leave the screen or close the app.';
const MESSAGES_BY_STATUS = {
  running: BACKGROUND_MESSAGE,
  undoing: BACKGROUND_MESSAGE,
  failed: 'Leadlark could not finish. Import the file again to add the rest, or undo this part.',
};

export function ImportSummary({ leadImport }) {
  const { status, importedCount, skippedCount, failedCount, removedCount, keptCount } = leadImport;
  const isUndo = status === 'undoing' || status === 'undone';

  return (
    <>
      <EmptyState
        title={describeImportStatus(leadImport)}
        message={MESSAGES_BY_STATUS[status]}
        style={styles.heading}
        {...IMPORT_STATUS_ICONS[status]}
      />
      {isImportActive(leadImport) && (
        <Card style={styles.progressCard}>
          <ThemedText variant="bodyBold">{describeImportProgress(leadImport)}</ThemedText>
          <ProgressBar label="Import progress" progress={calculateImportProgress(leadImport)} />
        </Card>
      )}
      {isUndo ? (
        <SettingsGroup>
          <CountRow icon={Trash} tone="slate" label="Moved to Trash" count={removedCount} />
          <CountRow
            icon={UserCheck}
            tone="green"
            label="Kept"
            description="Changed or contacted since the import"
            count={keptCount}
          />
        </SettingsGroup>
      ) : (
        <SettingsGroup>
          <CountRow icon={UserPlus} tone="green" label="Added" count={importedCount} />
          <CountRow icon={UserCheck} tone="slate" label="Duplicates skipped" count={skippedCount} />
          <CountRow
            icon={CircleAlert}
            tone={failedCount > 0 ? 'red' : 'slate'}
            label="Failed"
            count={failedCount}
          />
        </SettingsGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 0, paddingVertical: spacing.md },
  progressCard: { gap: spacing.sm },
});

import { IMPORT_RETENTION_DAYS } from '@leadlark/domain/limits';
import { useSelector } from 'react-redux';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { formatRelativeDateTime } from '../../../formatting/dates.js';
import { formatCount } from '../../../formatting/text.js';
import { useNow } from '../../../hooks/useNow.js';
import { useServerData } from '../../../hooks/useServerData.js';
import { getMemberName } from '../../organizations/memberNames.js';
import {
  selectCanManageTeam,
  selectMembersByUserId,
} from '../../organizations/organizationSelectors.js';
import { ServerDataFallback } from '../../sync-status/components/ServerDataFallback.jsx';
import { describeImportProgress, describeImportStatus, isImportActive } from '../importStatus.js';
import { IMPORT_STATUS_ICONS } from '../importStatusIcons.js';
import { fetchRecentImports } from '../leadImportThunks.js';

function hasActiveImport(leadImports) {
  return leadImports.some(isImportActive);
}

function describeOutcome(leadImport) {
  const statusText = describeImportStatus(leadImport);
  if (isImportActive(leadImport)) {
    return `${statusText} · ${describeImportProgress(leadImport)}`;
  }
  if (leadImport.status === 'completed' && leadImport.failedCount > 0) {
    return `${statusText} · ${formatCount(leadImport.failedCount, 'row')} failed`;
  }
  return statusText;
}

export function RecentImports({ onOpen }) {
  const now = useNow();
  const membersByUserId = useSelector(selectMembersByUserId);
  const showsImporter = useSelector(selectCanManageTeam);
  const { data: leadImports, error, reload } = useServerData(fetchRecentImports, hasActiveImport);

  function describeOrigin({ createdAt, userId }) {
    const timeText = formatRelativeDateTime(createdAt, now);
    return showsImporter ? `${timeText} · ${getMemberName(membersByUserId, userId)}` : timeText;
  }

  if (!leadImports) {
    return (
      <ServerDataFallback
        compact
        title="Couldn't load recent imports"
        error={error}
        onRetry={reload}
      />
    );
  }
  if (leadImports.length === 0) {
    return null;
  }
  return (
    <SettingsGroup
      title="Recent imports"
      footer={`An import can be undone for ${IMPORT_RETENTION_DAYS} days.`}
    >
      {leadImports.map(leadImport => (
        <SettingsRow
          key={leadImport.id}
          label={leadImport.fileName}
          description={`${describeOutcome(leadImport)}\n${describeOrigin(leadImport)}`}
          onPress={() => onOpen(leadImport.id)}
          {...IMPORT_STATUS_ICONS[leadImport.status]}
        />
      ))}
    </SettingsGroup>
  );
}

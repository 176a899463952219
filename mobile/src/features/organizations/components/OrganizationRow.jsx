import { ROLE_LABELS } from '@leadlark/domain/labels';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { formatCount } from '../../../formatting/text.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { selectUnsyncedCount } from '../../../sync/syncSelectors.js';
import { selectOrganization } from '../organizationSelectors.js';

export function OrganizationRow({ orgId, ...rowProps }) {
  const { name } = useSelector(state => selectOrganization(state, orgId));
  const { role } = useSelector(state => selectCurrentMember(state, orgId));
  const unsyncedCount = useSelector(state => selectUnsyncedCount(state, orgId));
  const unsyncedText =
    unsyncedCount > 0 ? ` · ${formatCount(unsyncedCount, 'unsynced change')}` : '';

  return (
    <SettingsRow
      label={name}
      description={`${ROLE_LABELS[role]}${unsyncedText}`}
      leading={<Avatar name={name} />}
      {...rowProps}
    />
  );
}

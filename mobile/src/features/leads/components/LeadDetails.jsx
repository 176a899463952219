import { buildEmailUrl } from '@leadlark/domain/contactLinks';
import { LEAD_SOURCE_LABELS } from '@leadlark/domain/labels';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../../app/RuntimeContext.js';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { showToast } from '../../../design-system/toast.js';
import { resolveToneName } from '../../../design-system/tokens/tones.js';
import { formatRelativeDateTime } from '../../../formatting/dates.js';
import { useNow } from '../../../hooks/useNow.js';
import { useTextActions } from '../../../hooks/useTextActions.js';
import { selectRecords } from '../../../sync/recordSelectors.js';
import { selectIsSolo } from '../../organizations/organizationSelectors.js';
import { getLeadCategory, getLeadTags } from '../leadSelectors.js';
import { DetailRow } from './DetailRow.jsx';
import { LeadAssigneeRow } from './LeadAssigneeRow.jsx';

export function LeadDetails({ lead }) {
  const now = useNow();
  const isSolo = useSelector(selectIsSolo);
  const category = useSelector(state => getLeadCategory(lead, selectRecords(state).category));
  const tagsById = useSelector(state => selectRecords(state).tag);
  const tags = getLeadTags(lead, tagsById);
  const formatTimestamp = timestamp => formatRelativeDateTime(timestamp, now);

  return (
    <SettingsGroup>
      {!isSolo && <LeadAssigneeRow lead={lead} />}
      {lead.email && <EmailRow email={lead.email} />}
      <DetailRow label="Source" text={LEAD_SOURCE_LABELS[lead.source]} />
      {category && (
        <DetailRow label="Category">
          <Badge label={category.name} tone={resolveToneName(category.color)} />
        </DetailRow>
      )}
      {tags.length > 0 && (
        <DetailRow label="Tags">
          {tags.map(tag => (
            <Badge key={tag.id} label={tag.name} />
          ))}
        </DetailRow>
      )}
      <DetailRow
        label="Last contact"
        text={lead.lastContactAt ? formatTimestamp(lead.lastContactAt) : 'None yet'}
      />
      {lead.convertedAt && <DetailRow label="Converted" text={formatTimestamp(lead.convertedAt)} />}
      <DetailRow label="Added" text={formatTimestamp(lead.createdAt)} />
    </SettingsGroup>
  );
}

function EmailRow({ email }) {
  const { linking } = useRuntime().services;
  const { copyText } = useTextActions();
  const copyAddress = () => copyText(email, 'Address copied');

  async function openMailApp() {
    try {
      await linking.openUrl(buildEmailUrl(email));
    } catch {
      const action = { label: 'Copy address', onPress: copyAddress };
      showToast({ type: 'info', message: "Couldn't open an email app.", action });
    }
  }

  return (
    <ScalePressable aria-label={`Email ${email}`} onPress={openMailApp} onLongPress={copyAddress}>
      <DetailRow label="Email" text={email} isLink />
    </ScalePressable>
  );
}

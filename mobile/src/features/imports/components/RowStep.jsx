import { formatMoney } from '@leadlark/domain/money';
import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { formatDate } from '../../../formatting/dates.js';
import { formatCount, formatInteger } from '../../../formatting/text.js';
import { useNow } from '../../../hooks/useNow.js';
import { LeadSummaryRow } from '../../leads/components/LeadSummaryRow.jsx';
import { selectCurrency } from '../../organizations/organizationSelectors.js';
import { countImportedSamePhoneRows } from '../importOptions.js';
import { listPreviewNotices } from '../previewText.js';
import { RowErrorSheet } from './RowErrorSheet.jsx';
import { SamePhoneSheet } from './SamePhoneSheet.jsx';

const SAMPLE_LEAD_COUNT = 5;

function SampleLeadRow({ lead }) {
  const now = useNow();
  const currency = useSelector(selectCurrency);
  const details = [
    lead.value !== null && formatMoney(lead.value, currency),
    lead.createdAt && `Created ${formatDate(lead.createdAt, now)}`,
    lead.nextFollowUpAt && `Follow-up ${formatDate(lead.nextFollowUpAt, now)}`,
  ];
  const lines = [formatPhoneNumber(lead.phone), details.filter(Boolean).join(' · ')];

  return <LeadSummaryRow lead={lead} description={lines.filter(Boolean).join('\n')} />;
}

export function RowStep({ preview, decision, onChangeDecision }) {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const chosenCount = countImportedSamePhoneRows(preview, decision);
  const decisionText =
    chosenCount === 0
      ? 'Skipped unless you tick them.'
      : `Importing ${formatInteger(chosenCount)}.`;
  const notices = listPreviewNotices(preview);
  const sampleRows = preview.rows
    .filter(row => row.lead && !row.duplicate)
    .slice(0, SAMPLE_LEAD_COUNT);

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={UserPlus}
          tone="green"
          label={formatCount(preview.newCount, 'new lead')}
        />
        {preview.samePhoneCount > 0 && (
          <SettingsRow
            icon={Copy}
            tone="amber"
            label={formatCount(preview.samePhoneCount, 'possible duplicate')}
            description={`Same number, different name. ${decisionText}`}
            onPress={() => setOpenSheet('samePhone')}
          />
        )}
        {preview.sameLeadCount > 0 && (
          <SettingsRow
            icon={UserCheck}
            tone="slate"
            label={formatCount(preview.sameLeadCount, 'exact duplicate')}
            description="Same name and number. Always skipped."
          />
        )}
        {preview.errorCount > 0 && (
          <SettingsRow
            icon={CircleAlert}
            tone="red"
            label={`${formatCount(preview.errorCount, 'row')} can't be imported`}
            description="See which rows, and why."
            onPress={() => setOpenSheet('errors')}
          />
        )}
      </SettingsGroup>
      {notices.length > 0 && (
        <SettingsGroup title="Good to know">
          {notices.map(notice => (
            <SettingsRow key={notice.label} {...notice} />
          ))}
        </SettingsGroup>
      )}
      {sampleRows.length > 0 && (
        <SettingsGroup title="How the first leads will look">
          {sampleRows.map(row => (
            <SampleLeadRow key={row.rowNumber} lead={row.lead} />
          ))}
        </SettingsGroup>
      )}
      <SamePhoneSheet
        visible={openSheet === 'samePhone'}
        onClose={closeSheet}
        preview={preview}
        decision={decision}
        onChange={onChangeDecision}
      />
      <RowErrorSheet visible={openSheet === 'errors'} onClose={closeSheet} preview={preview} />
    </>
  );
}

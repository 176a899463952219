import { MAX_UPLOAD_MEGABYTES } from '@leadlark/domain/limits';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';

export function SupportedFiles() {
  return (
    <SettingsGroup
      title="Files that work"
      footer={`Up to ${MAX_UPLOAD_MEGABYTES} MB. Each lead needs a name and a phone number.`}
    >
      <SettingsRow
        icon={FileSpreadsheet}
        tone="green"
        label="Excel or Google Sheets"
        description="Saved as .xlsx, with columns in any order"
      />
      <SettingsRow
        icon={FileText}
        tone="blue"
        label="CSV or TSV"
        description="From another CRM or Facebook lead ads"
      />
      <SettingsRow
        icon={Users}
        tone="amber"
        label="Contacts"
        description="A .vcf file from your contacts app"
      />
    </SettingsGroup>
  );
}

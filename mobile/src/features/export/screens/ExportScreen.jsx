import { isInInterval } from '@leadlark/domain/reports/periods';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { RadioGroup } from '../../../design-system/components/RadioGroup.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { formatCount } from '../../../formatting/text.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectHasCompletedFirstSync } from '../../../sync/syncSelectors.js';
import { DateRangeField } from '../components/DateRangeField.jsx';
import { ExportButton } from '../components/ExportButton.jsx';
import { createDefaultDateRange, resolveDateRange } from '../dateRanges.js';
import { selectExportScopes } from '../exportSelectors.js';

const SCOPE_ICONS = { selected: ListChecks, all: Users, filtered: ListFilter };

const FILE_FORMAT_OPTIONS = [
  {
    value: 'xlsx',
    label: 'Excel (XLSX)',
    description: 'For Excel, Google Sheets and Numbers',
    icon: FileSpreadsheet,
    tone: 'green',
  },
  {
    value: 'csv',
    label: 'CSV',
    description: 'For importing into other apps',
    icon: FileText,
    tone: 'blue',
  },
];

function buildScopeOption({ value, label, leads }) {
  return { value, label, description: formatCount(leads.length, 'lead'), icon: SCOPE_ICONS[value] };
}

function describeEmptyResult(scope) {
  if (scope.leads.length > 0) {
    return 'None were created on these dates. Choose other dates.';
  }
  return scope.value === 'all' ? 'Add or import a lead first.' : 'Choose All leads instead.';
}

export function ExportScreen({ navigation, route }) {
  const now = useNow();
  const leadIds = route.params?.leadIds;
  const hasCompletedFirstSync = useSelector(selectHasCompletedFirstSync);
  const scopes = useSelector(state => selectExportScopes(state, { leadIds, now }));
  const [scopeValue, setScopeValue] = useState(null);
  const [dateRange, setDateRange] = useState(() => createDefaultDateRange(now));
  const [fileFormat, setFileFormat] = useState('xlsx');

  const scope = scopes.find(({ value }) => value === scopeValue) ?? scopes[0];
  const interval = resolveDateRange(dateRange, now);
  const isRangeReversed = interval !== null && interval.end <= interval.start;
  const leads = scope.leads.filter(lead => !interval || isInInterval(lead.createdAt, interval));

  const footer =
    leads.length > 0 ? (
      <ExportButton leads={leads} fileFormat={fileFormat} />
    ) : (
      <Banner tone="amber" title="No leads to export" message={describeEmptyResult(scope)} />
    );

  return (
    <ScreenContainer>
      <ScreenHeader title="Export" onBack={navigation.goBack} />
      <FormContainer footer={footer}>
        {!hasCompletedFirstSync && (
          <Banner
            tone="amber"
            message="Some leads have not downloaded yet, so the file may be incomplete."
          />
        )}
        <RadioGroup
          label="Leads"
          hint={
            scopes.length === 1
              ? 'To export fewer, search, filter or select on the Leads tab first.'
              : undefined
          }
          options={scopes.map(buildScopeOption)}
          value={scope.value}
          onChange={setScopeValue}
        />
        <DateRangeField
          value={dateRange}
          error={isRangeReversed ? 'Choose a day on or after the From date.' : undefined}
          onChange={setDateRange}
        />
        <RadioGroup
          label="Format"
          options={FILE_FORMAT_OPTIONS}
          value={fileFormat}
          onChange={setFileFormat}
        />
      </FormContainer>
    </ScreenContainer>
  );
}

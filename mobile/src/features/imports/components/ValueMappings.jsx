import { useSelector } from 'react-redux';
import { formatCount } from '../../../formatting/text.js';
import {
  LEAD_PRIORITY_OPTIONS,
  LEAD_SOURCE_OPTIONS,
  LEAD_STATUS_OPTIONS,
  selectMemberOptions,
} from '../../leads/leadOptions.js';
import { selectCanManageTeam } from '../../organizations/organizationSelectors.js';
import { IMPORT_FIELD_LABELS, listValueMappings, setValueMapping } from '../importOptions.js';
import { MappingGroup } from './MappingGroup.jsx';

const INITIAL_VALUE_COUNT = 8;
const UNMATCHED_OPTION = { value: null, label: 'No match', badgeTone: 'amber' };

const FALLBACK_TEXTS = {
  status: 'the status New',
  source: 'the source you choose in step 3',
  priority: 'Medium priority',
  assignee: 'the assignee you choose in step 3',
};

export function ValueMappings({ preview, options, onChange }) {
  const canManageTeam = useSelector(selectCanManageTeam);
  const memberOptions = useSelector(selectMemberOptions);
  const choicesByField = {
    status: LEAD_STATUS_OPTIONS,
    source: LEAD_SOURCE_OPTIONS,
    priority: LEAD_PRIORITY_OPTIONS,
    ...(canManageTeam && { assignee: memberOptions }),
  };

  function renderField(field) {
    const entries = listValueMappings(preview, options, field).map(({ text, rowCount, value }) => ({
      key: text,
      label: text,
      description: formatCount(rowCount, 'row'),
      value,
    }));
    const hasUnmatchedEntry = entries.some(entry => entry.value === null);
    const fallbackText = `With no match, a lead gets ${FALLBACK_TEXTS[field]} and the text goes into its notes.`;
    return (
      <MappingGroup
        key={field}
        title={`${IMPORT_FIELD_LABELS[field]} values`}
        footer={hasUnmatchedEntry ? fallbackText : undefined}
        entries={entries}
        options={[...choicesByField[field], UNMATCHED_OPTION]}
        initialRowCount={INITIAL_VALUE_COUNT}
        onChange={(text, value) => onChange(setValueMapping(options, { field, text, value }))}
      />
    );
  }

  return Object.keys(choicesByField)
    .filter(field => preview.valueMappings[field].length > 0)
    .map(renderField);
}

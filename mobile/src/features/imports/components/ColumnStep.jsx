import { SelectField } from '../../../design-system/components/SelectField.jsx';
import {
  getColumnTarget,
  IGNORED_TARGET,
  IMPORT_FIELD_LABELS,
  setColumnTarget,
  setDateOrder,
  UNMAPPED_TARGET,
} from '../importOptions.js';
import { DateOrderField } from './DateOrderField.jsx';
import { MappingGroup } from './MappingGroup.jsx';
import { ValueMappings } from './ValueMappings.jsx';

const INITIAL_COLUMN_COUNT = 30;
const MAX_SAMPLE_TEXT_LENGTH = 48;

const TARGET_OPTIONS = [
  { value: UNMAPPED_TARGET, label: 'Add to notes', badgeTone: 'blue' },
  { value: IGNORED_TARGET, label: 'Leave out', badgeTone: 'slate' },
  ...Object.entries(IMPORT_FIELD_LABELS).map(([value, label]) => ({ value, label })),
];

function describeSamples(samples) {
  const characters = Array.from(samples.slice(0, 2).join(' · ').replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_SAMPLE_TEXT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_SAMPLE_TEXT_LENGTH).join('') + ellipsis;
}

function ColumnMappings({ preview, options, onChange }) {
  const entries = preview.columns
    .filter(column => column.samples.length > 0)
    .map(({ index, header, samples }) => ({
      key: index,
      label: header || `Column ${index + 1}`,
      description: describeSamples(samples),
      value: getColumnTarget(preview, options, index),
    }));

  return (
    <MappingGroup
      title="Columns in your file"
      entries={entries}
      options={TARGET_OPTIONS}
      initialRowCount={INITIAL_COLUMN_COUNT}
      onChange={(columnIndex, target) =>
        onChange(setColumnTarget(preview, options, { columnIndex, target }))
      }
    />
  );
}

function DateOrders({ preview, options, onChange }) {
  return Object.entries(preview.dateOrders)
    .filter(([, { isAmbiguous }]) => isAmbiguous)
    .map(([field, { order }]) => (
      <DateOrderField
        key={field}
        label={IMPORT_FIELD_LABELS[field]}
        value={options.dateOrders?.[field] ?? order}
        onChange={nextOrder => onChange(setDateOrder(options, field, nextOrder))}
      />
    ));
}

export function ColumnStep({ onChangeSheet, ...mappingProps }) {
  const { preview, options } = mappingProps;
  const sheetName = options.sheetName ?? preview.sheetName;

  return (
    <>
      {preview.sheetNames.length > 1 && (
        <SelectField
          label="Sheet"
          options={preview.sheetNames.map(name => ({ value: name, label: name }))}
          value={sheetName}
          onChange={name => name !== sheetName && onChangeSheet(name)}
        />
      )}
      {sheetName === preview.sheetName && (
        <>
          <ColumnMappings {...mappingProps} />
          <DateOrders {...mappingProps} />
          <ValueMappings {...mappingProps} />
        </>
      )}
    </>
  );
}

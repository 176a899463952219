import { FieldContainer } from '../../../design-system/components/FieldContainer.jsx';
import { SegmentedControl } from '../../../design-system/components/SegmentedControl.jsx';

const DATE_ORDER_OPTIONS = [
  { value: 'day_first', label: 'Day first' },
  { value: 'month_first', label: 'Month first' },
];

const EXAMPLE_DATES = { day_first: '3 April', month_first: '4 March' };

export function DateOrderField({ label, value, onChange }) {
  return (
    <FieldContainer label={label} hint={`03/04 is read as ${EXAMPLE_DATES[value]}.`}>
      <SegmentedControl
        label={label}
        options={DATE_ORDER_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </FieldContainer>
  );
}

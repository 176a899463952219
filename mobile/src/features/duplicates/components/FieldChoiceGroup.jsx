import { LEAD_FIELD_LABELS } from '@leadlark/domain/labels';
import { canCombineNotes, COMBINED_CHOICE } from '@leadlark/domain/leadMergePlan';
import { useSelector } from 'react-redux';
import { RadioGroup } from '../../../design-system/components/RadioGroup.jsx';
import { selectActivityContext } from '../../activities/activitySelectors.js';
import { formatFieldValue } from '../../activities/describeConflict.js';

/** A label is truncated, so the notes go in the description, where the user can read all of them. */
function listNotesOptions(leads) {
  const options = leads.map(({ name, notes }, index) => ({
    value: index,
    label: notes ? `From ${name}` : 'Empty',
    description: notes,
  }));
  const combinedOption = { value: COMBINED_CHOICE, label: 'Combine both notes' };
  return canCombineNotes(leads) ? [combinedOption, ...options] : options;
}

function listOptions(leads, field, context) {
  if (field === 'notes') {
    return listNotesOptions(leads);
  }
  return leads.map((lead, index) => ({
    value: index,
    label: formatFieldValue(field, lead[field], context),
  }));
}

export function FieldChoiceGroup({ leads, field, choice, onChange }) {
  const context = useSelector(selectActivityContext);

  return (
    <RadioGroup
      label={LEAD_FIELD_LABELS[field]}
      options={listOptions(leads, field, context)}
      value={choice}
      onChange={onChange}
    />
  );
}

import { LEAD_FIELD_LABELS } from '@leadlark/domain/labels';
import { canCombineNotes, COMBINED_CHOICE } from '@leadlark/domain/leadMergePlan';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { OptionRow } from '../../../design-system/components/OptionRow.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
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
    <View role="radiogroup" aria-label={LEAD_FIELD_LABELS[field]}>
      <SettingsGroup title={LEAD_FIELD_LABELS[field]}>
        {listOptions(leads, field, context).map(option => (
          <OptionRow
            key={option.value}
            option={option}
            selected={option.value === choice}
            onPress={() => onChange(option.value)}
          />
        ))}
      </SettingsGroup>
    </View>
  );
}

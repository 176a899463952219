import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Checkbox } from '../../../design-system/components/Checkbox.jsx';
import { selectCanCompleteFollowUp, selectCanMarkContacted } from '../contactLogging.js';

/** Offers the options of saveContact that apply to contact. Calls onChange(optionName, isChecked). */
export function ContactOptions({
  contact,
  hasReachedLead = true,
  shouldMarkContacted,
  shouldCompleteFollowUp,
  onChange,
}) {
  const canCompleteFollowUp = useSelector(state => selectCanCompleteFollowUp(state, contact));
  const canMarkContacted = useSelector(
    state => hasReachedLead && selectCanMarkContacted(state, contact),
  );

  if (!canCompleteFollowUp && !canMarkContacted) {
    return null;
  }
  return (
    <View>
      {canCompleteFollowUp && (
        <Checkbox
          label="Mark this follow-up done"
          checked={shouldCompleteFollowUp}
          onChange={isChecked => onChange('shouldCompleteFollowUp', isChecked)}
        />
      )}
      {canMarkContacted && (
        <Checkbox
          label="Mark as contacted"
          checked={shouldMarkContacted}
          onChange={isChecked => onChange('shouldMarkContacted', isChecked)}
        />
      )}
    </View>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ListBottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { FieldButton } from '../../../design-system/components/FieldButton.jsx';
import { FieldContainer } from '../../../design-system/components/FieldContainer.jsx';
import { OptionRow } from '../../../design-system/components/OptionRow.jsx';
import { SegmentedControl } from '../../../design-system/components/SegmentedControl.jsx';
import { toggleValue } from '../../../design-system/selection.js';
import { selectMemberOptions } from '../../leads/leadOptions.js';

const UNASSIGNED_OPTION = { value: null, label: 'Unassigned', icon: UserX, tone: 'slate' };

/**
 * Chooses one active member, or several who share the leads. value is an array of user ids. The sheet
 * stays open if onChange resolves to false.
 */
export function AssigneesField({
  label,
  hint,
  distributionLabel,
  allowsUnassigned = false,
  disabled,
  value,
  onChange,
}) {
  const memberOptions = useSelector(selectMemberOptions);
  const [isOpen, setIsOpen] = useState(false);
  const [isDistributed, setIsDistributed] = useState(false);
  const [draftIds, setDraftIds] = useState([]);
  const selectedOptions = memberOptions.filter(option => value.includes(option.value));
  const isComplete = isDistributed ? draftIds.length > 1 : allowsUnassigned || draftIds.length > 0;

  function openSheet() {
    setDraftIds(selectedOptions.map(option => option.value));
    setIsDistributed(selectedOptions.length > 1);
    setIsOpen(true);
  }

  function changeMode(shouldDistribute) {
    setIsDistributed(shouldDistribute);
    setDraftIds(shouldDistribute ? draftIds : draftIds.slice(0, 1));
  }

  function selectMember(userId) {
    if (isDistributed) {
      setDraftIds(toggleValue(draftIds, userId));
    } else {
      setDraftIds(userId === null ? [] : [userId]);
    }
  }

  async function saveDraft() {
    if ((await onChange(draftIds)) !== false) {
      setIsOpen(false);
    }
  }

  function renderOption({ item: option }) {
    return (
      <OptionRow
        option={option}
        multiple={isDistributed}
        selected={option.value === null ? draftIds.length === 0 : draftIds.includes(option.value)}
        onPress={() => selectMember(option.value)}
      />
    );
  }

  return (
    <FieldContainer label={label} hint={hint}>
      <FieldButton
        label={label}
        valueText={selectedOptions.map(option => option.label).join(', ')}
        placeholder={UNASSIGNED_OPTION.label}
        trailingIcon={ChevronDown}
        disabled={disabled}
        onPress={openSheet}
      />
      <ListBottomSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        toolbar={
          <SegmentedControl
            label="Assignment"
            options={[
              { value: false, label: 'One person' },
              { value: true, label: distributionLabel },
            ]}
            value={isDistributed}
            onChange={changeMode}
          />
        }
        footer={
          <Button
            label={isDistributed && !isComplete ? 'Choose at least two' : 'Save'}
            size="large"
            disabled={!isComplete}
            onPress={saveDraft}
          />
        }
        listProps={{
          data:
            allowsUnassigned && !isDistributed
              ? [...memberOptions, UNASSIGNED_OPTION]
              : memberOptions,
          keyExtractor: option => String(option.value),
          renderItem: renderOption,
        }}
      />
    </FieldContainer>
  );
}

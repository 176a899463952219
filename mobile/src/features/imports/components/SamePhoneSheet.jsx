import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import { StyleSheet } from 'react-native';
import { ListBottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { OptionRow } from '../../../design-system/components/OptionRow.jsx';
import { SegmentedControl } from '../../../design-system/components/SegmentedControl.jsx';
import { toggleValue } from '../../../design-system/selection.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { isSamePhoneRowImported } from '../importOptions.js';
import { describeDuplicate } from '../previewText.js';

const ACTION_OPTIONS = [
  { value: 'skip', label: 'Skip all' },
  { value: 'import', label: 'Import all' },
];

export function SamePhoneSheet({ preview, decision, onChange, visible, onClose }) {
  const { samePhoneRows, samePhoneCount } = preview;
  const { samePhoneAction, samePhoneExceptions } = decision;
  const remainderText =
    samePhoneCount > samePhoneRows.length
      ? ` Rows after the first ${samePhoneRows.length} are ${samePhoneAction === 'skip' ? 'skipped' : 'imported'}.`
      : '';

  function toggleRow(rowNumber) {
    onChange({ samePhoneAction, samePhoneExceptions: toggleValue(samePhoneExceptions, rowNumber) });
  }

  function renderRow({ item: { rowNumber, lead, duplicate } }) {
    const description = `Row ${rowNumber} · ${formatPhoneNumber(lead.phone)}\n${describeDuplicate(duplicate)}`;
    return (
      <OptionRow
        multiple
        option={{ label: lead.name, description }}
        selected={isSamePhoneRowImported(decision, rowNumber)}
        onPress={() => toggleRow(rowNumber)}
      />
    );
  }

  return (
    <ListBottomSheet
      visible={visible}
      onClose={onClose}
      title="Possible duplicates"
      subtitle={`Tick the ones to import.${remainderText}`}
      toolbar={
        <SegmentedControl
          label="All possible duplicates"
          style={styles.actions}
          options={ACTION_OPTIONS}
          value={samePhoneExceptions.length === 0 ? samePhoneAction : null}
          onChange={action => onChange({ samePhoneAction: action, samePhoneExceptions: [] })}
        />
      }
      footer={<Button label="Done" size="large" onPress={onClose} />}
      listProps={{
        data: samePhoneRows,
        keyExtractor: row => String(row.rowNumber),
        renderItem: renderRow,
      }}
    />
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm },
});

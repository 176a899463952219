import { ListBottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';

function renderRow({ item: { rowNumber, error } }) {
  return <SettingsRow label={`Row ${rowNumber}`} description={error.message} />;
}

export function RowErrorSheet({ preview: { errorRows, errorCount }, visible, onClose }) {
  const limitText =
    errorCount > errorRows.length ? `These are the first ${errorRows.length}. ` : '';

  return (
    <ListBottomSheet
      visible={visible}
      onClose={onClose}
      title="Can't be imported"
      subtitle={`${limitText}After the import, you get a file of these rows to fix.`}
      listProps={{
        data: errorRows,
        keyExtractor: row => String(row.rowNumber),
        renderItem: renderRow,
      }}
    />
  );
}

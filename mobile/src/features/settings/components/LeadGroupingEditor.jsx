import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { formatCount } from '../../../formatting/text.js';
import { SyncMark } from '../../sync-status/components/SyncMark.jsx';
import { saveSetting } from '../settingThunks.js';
import { DeleteSettingSheet } from './DeleteSettingSheet.jsx';
import { SettingList } from './SettingList.jsx';

function describeDeletion(entity, leadCount) {
  return leadCount === 0
    ? `No leads use this ${entity}.`
    : `It will be removed from ${formatCount(leadCount, 'lead')}. No lead is deleted.`;
}

/**
 * Lists, adds, edits and deletes the records that group leads: entity is category or tag. Form
 * receives `record` (null for a new one), `records`, `draftKey` and `onSubmit`.
 */
export function LeadGroupingEditor({
  entity,
  records,
  leadCountsById,
  icon,
  getTone,
  Form,
  ...listProps
}) {
  const dispatch = useDispatch();
  const [editedRecord, setEditedRecord] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const getLeadCount = record => leadCountsById.get(record.id) ?? 0;

  function openForm(record) {
    setEditedRecord(record);
    setOpenSheet('form');
  }

  async function saveRecord(values) {
    await dispatch(saveSetting(entity, values, editedRecord));
    closeSheet();
  }

  function renderRecord(record) {
    return (
      <Card padded={false}>
        <SettingsRow
          label={record.name}
          description={formatCount(getLeadCount(record), 'lead')}
          icon={icon}
          tone={getTone?.(record)}
          badge={<SyncMark recordId={record.id} />}
          onPress={() => openForm(record)}
        />
      </Card>
    );
  }

  return (
    <>
      <SettingList
        records={records}
        renderRecord={renderRecord}
        icon={icon}
        addLabel={`Add ${entity}`}
        onAdd={() => openForm(null)}
        {...listProps}
      />
      <BottomSheet
        visible={openSheet === 'form'}
        onClose={closeSheet}
        title={editedRecord ? `Edit ${entity}` : `New ${entity}`}
      >
        <Form
          record={editedRecord}
          records={records}
          draftKey={`${entity}/${editedRecord?.id ?? 'new'}`}
          onSubmit={saveRecord}
        />
        {editedRecord && (
          <Button
            label={`Delete ${entity}`}
            variant="text"
            tone="red"
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </BottomSheet>
      {editedRecord && (
        <DeleteSettingSheet
          visible={openSheet === 'delete'}
          onClose={closeSheet}
          entity={entity}
          recordId={editedRecord.id}
          name={editedRecord.name}
          message={describeDeletion(entity, getLeadCount(editedRecord))}
          onDeleted={closeSheet}
        />
      )}
    </>
  );
}

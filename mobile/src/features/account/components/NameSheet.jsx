import { profileSchema } from '@leadlark/domain/schemas/accountSchemas';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { SingleFieldForm } from '../../../forms/SingleFieldForm.jsx';
import { changeDisplayName } from '../accountThunks.js';

export function NameSheet({ displayName, visible, onClose }) {
  const dispatch = useDispatch();

  async function saveName(values) {
    await dispatch(changeDisplayName(values));
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Edit name"
      subtitle="Teammates see it, and templates sign with it."
    >
      <SingleFieldForm
        schema={profileSchema}
        fieldProps={{
          name: 'displayName',
          label: 'Your name',
          autoCapitalize: 'words',
          autoComplete: 'name',
        }}
        defaultValue={displayName}
        draftKey="displayName"
        submitLabel="Save"
        onSubmit={saveName}
      />
    </BottomSheet>
  );
}

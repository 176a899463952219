import { organizationSchema } from '@leadlark/domain/schemas/organizationSchemas';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { SingleFieldForm } from '../../../forms/SingleFieldForm.jsx';
import { createOrganization } from '../organizationThunks.js';

export function CreateOrganizationSheet({ visible, onClose }) {
  const dispatch = useDispatch();

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Create organization"
      subtitle="Use your business name, or your own if you work alone."
    >
      <SingleFieldForm
        schema={organizationSchema}
        fieldProps={{
          name: 'name',
          label: 'Organization name',
          autoCapitalize: 'words',
          autoFocus: true,
        }}
        submitLabel="Create"
        onSubmit={values => dispatch(createOrganization(values))}
      />
    </BottomSheet>
  );
}

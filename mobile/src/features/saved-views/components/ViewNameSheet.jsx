import { savedViewSchema } from '@leadlark/domain/schemas/recordSchemas';
import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { showToast } from '../../../design-system/toast.js';
import { SingleFieldForm } from '../../../forms/SingleFieldForm.jsx';
import { buildUniqueNameSchema } from '../../../forms/uniqueNameSchema.js';
import { selectSavedViews } from '../../organizations/organizationSelectors.js';
import { selectBuiltInViews } from '../savedViewSelectors.js';
import { renameSavedView, saveCurrentView } from '../savedViewThunks.js';

/** Renames view or, without it, saves the list's filter and sort as a new view. */
export function ViewNameSheet({ view, visible, onClose }) {
  const dispatch = useDispatch();
  const builtInViews = useSelector(selectBuiltInViews);
  const savedViews = useSelector(selectSavedViews);
  const schema = buildUniqueNameSchema(
    savedViewSchema.pick(['name']),
    [...builtInViews, ...savedViews],
    view,
  );

  async function saveName({ name }) {
    await dispatch(view ? renameSavedView(view.id, name) : saveCurrentView({ name }));
    onClose();
    showToast({ message: view ? 'View renamed' : 'View saved' });
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={view ? 'Rename view' : 'New view'}
      subtitle="Only you see it, on all your devices."
    >
      <SingleFieldForm
        schema={schema}
        draftKey={`savedView/${view?.id ?? 'new'}`}
        fieldProps={{
          name: 'name',
          label: 'View name',
          placeholder: 'Hot referrals',
          autoFocus: true,
        }}
        defaultValue={view?.name}
        submitLabel="Save view"
        onSubmit={saveName}
      />
    </BottomSheet>
  );
}

import { MAX_TAG_NAME_LENGTH } from '@leadlark/domain/limits';
import { tagSchema } from '@leadlark/domain/schemas/recordSchemas';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { SelectField } from '../../../design-system/components/SelectField.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { usePendingAction } from '../../../design-system/hooks/usePendingAction.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { selectCanManage } from '../../organizations/organizationSelectors.js';
import { selectTagOptions } from '../leadOptions.js';
import { createTag } from '../leadThunks.js';

export function LeadTagsField({ control }) {
  const dispatchWithToast = useDispatchWithToast();
  const canManage = useSelector(selectCanManage);
  const options = useSelector(selectTagOptions);
  const { field, fieldState } = useController({ control, name: 'tagIds' });

  const [addNewTag] = usePendingAction(async ({ query, clearQuery }) => {
    const tagId = createUuid();
    if (await dispatchWithToast(createTag(tagId, query))) {
      field.onChange([...field.value, tagId]);
      clearQuery();
    }
  });

  function renderCreateRow({ query, clearQuery }) {
    const isExistingName = options.some(({ label }) => label.toLowerCase() === query.toLowerCase());
    if (query === '' || isExistingName) {
      return null;
    }
    const isValid = tagSchema.isValidSync({ name: query });
    return (
      <SettingsRow
        icon={Plus}
        label={`Create tag “${query}”`}
        description={isValid ? undefined : `Use at most ${MAX_TAG_NAME_LENGTH} characters.`}
        disabled={!isValid}
        showChevron={false}
        onPress={() => addNewTag({ query, clearQuery })}
      />
    );
  }

  if (!canManage && options.length === 0) {
    return null;
  }
  const creationProps = canManage && {
    searchable: true,
    searchLabel: 'Find or create a tag',
    emptyMessage: 'Type a name to create your first tag',
    renderListHeader: renderCreateRow,
  };
  return (
    <SelectField
      label="Tags"
      placeholder="No tags"
      multiple
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...creationProps}
    />
  );
}

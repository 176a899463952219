import { categorySchema } from '@leadlark/domain/schemas/recordSchemas';
import { Button } from '../../../design-system/components/Button.jsx';
import { FormChipGroup, FormTextField } from '../../../design-system/components/FormFields.jsx';
import { resolveToneName, TONE_NAMES } from '../../../design-system/tokens/tones.js';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { buildUniqueNameSchema } from '../../../forms/uniqueNameSchema.js';
import { useSheetForm } from '../../../forms/useSheetForm.js';

const COLOR_OPTIONS = TONE_NAMES.map(tone => ({
  value: tone,
  label: tone[0].toUpperCase() + tone.slice(1),
  tone,
}));

function findUnusedColor(categories) {
  return TONE_NAMES.find(tone => categories.every(({ color }) => color !== tone)) ?? TONE_NAMES[0];
}

export function CategoryForm({ record: category, records: categories, draftKey, onSubmit }) {
  const { control, submit, isSubmitting } = useSheetForm({
    draftKey,
    schema: buildUniqueNameSchema(categorySchema, categories, category),
    defaultValues: category
      ? { name: category.name, color: resolveToneName(category.color) }
      : { name: '', color: findUnusedColor(categories) },
    onSubmit,
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Category name"
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <FormChipGroup control={control} name="color" label="Colour" options={COLOR_OPTIONS} />
      <SubmitErrorBanner control={control} />
      <Button label="Save" size="large" loading={isSubmitting} onPress={submit} />
    </>
  );
}

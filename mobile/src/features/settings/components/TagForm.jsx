import { tagSchema } from '@leadlark/domain/schemas/recordSchemas';
import { SingleFieldForm } from '../../../forms/SingleFieldForm.jsx';
import { buildUniqueNameSchema } from '../../../forms/uniqueNameSchema.js';

export function TagForm({ record: tag, records: tags, draftKey, onSubmit }) {
  return (
    <SingleFieldForm
      schema={buildUniqueNameSchema(tagSchema, tags, tag)}
      fieldProps={{ name: 'name', label: 'Tag name', autoCapitalize: 'sentences' }}
      defaultValue={tag?.name}
      draftKey={draftKey}
      submitLabel="Save"
      onSubmit={onSubmit}
    />
  );
}

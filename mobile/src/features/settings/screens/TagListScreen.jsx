import { tagSchema } from '@leadlark/domain/schemas/recordSchemas';
import Tag from 'lucide-react-native/icons/tag';
import { useSelector } from 'react-redux';
import { SingleFieldForm } from '../../../forms/SingleFieldForm.jsx';
import { buildUniqueNameSchema } from '../../../forms/uniqueNameSchema.js';
import { selectLeadCountsByTagId } from '../../leads/leadCountSelectors.js';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { selectTags } from '../../organizations/organizationSelectors.js';
import { LeadGroupingEditor } from '../components/LeadGroupingEditor.jsx';

function TagForm({ record: tag, records: tags, onSubmit }) {
  return (
    <SingleFieldForm
      schema={buildUniqueNameSchema(tagSchema, tags, tag)}
      fieldProps={{ name: 'name', label: 'Tag name', autoCapitalize: 'sentences' }}
      defaultValue={tag?.name}
      submitLabel="Save"
      onSubmit={onSubmit}
    />
  );
}

export function TagListScreen() {
  const tags = useSelector(selectTags);
  const leadCountsById = useSelector(selectLeadCountsByTagId);

  return (
    <ManagerScreen title="Tags">
      <LeadGroupingEditor
        entity="tag"
        records={tags}
        leadCountsById={leadCountsById}
        icon={Tag}
        Form={TagForm}
        emptyTitle="No tags yet"
        explanation="A lead can have several tags. Search and filter by them in Leads."
      />
    </ManagerScreen>
  );
}

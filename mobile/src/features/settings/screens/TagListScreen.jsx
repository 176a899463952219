import Tag from 'lucide-react-native/icons/tag';
import { useSelector } from 'react-redux';
import { selectLeadCountsByTagId } from '../../leads/leadCountSelectors.js';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { selectTags } from '../../organizations/organizationSelectors.js';
import { LeadGroupingEditor } from '../components/LeadGroupingEditor.jsx';
import { TagForm } from '../components/TagForm.jsx';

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

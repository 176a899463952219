import Folder from 'lucide-react-native/icons/folder';
import { useSelector } from 'react-redux';
import { resolveToneName } from '../../../design-system/tokens/tones.js';
import { selectLeadCountsByCategoryId } from '../../leads/leadCountSelectors.js';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { selectCategories } from '../../organizations/organizationSelectors.js';
import { CategoryForm } from '../components/CategoryForm.jsx';
import { LeadGroupingEditor } from '../components/LeadGroupingEditor.jsx';

export function CategoryListScreen() {
  const categories = useSelector(selectCategories);
  const leadCountsById = useSelector(selectLeadCountsByCategoryId);

  return (
    <ManagerScreen title="Categories">
      <LeadGroupingEditor
        entity="category"
        records={categories}
        leadCountsById={leadCountsById}
        icon={Folder}
        getTone={category => resolveToneName(category.color)}
        Form={CategoryForm}
        emptyTitle="No categories yet"
        explanation="A lead has one category, such as the product or service it asked about."
      />
    </ManagerScreen>
  );
}

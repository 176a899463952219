import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { useSelector } from 'react-redux';
import { ActionMenuSheet } from '../../../design-system/components/ActionMenuSheet.jsx';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectCanManage } from '../../organizations/organizationSelectors.js';

export function LeadListMenu({ canSelect, onStartSelection, ...sheetProps }) {
  const navigation = useNavigation();
  const canManage = useSelector(selectCanManage);
  const actions = [
    canSelect && {
      label: 'Select leads',
      description: 'Change many at once',
      icon: ListChecks,
      onPress: onStartSelection,
    },
    {
      label: 'Import leads',
      description: 'From a spreadsheet or a contacts file',
      icon: FileUp,
      tone: 'green',
      onPress: () => navigation.navigate(ROUTES.leadImport),
    },
    {
      label: 'Export',
      description: 'To a file that Excel opens',
      icon: FileDown,
      tone: 'blue',
      onPress: () => navigation.navigate(ROUTES.export),
    },
    canManage && {
      label: 'Duplicates',
      description: 'Leads that share a phone number',
      icon: Copy,
      tone: 'amber',
      onPress: () => navigation.navigate(ROUTES.duplicateList),
    },
    {
      label: 'Trash',
      description: 'Restore deleted leads',
      icon: Trash,
      tone: 'slate',
      onPress: () => navigation.navigate(ROUTES.trash),
    },
  ];

  return <ActionMenuSheet title="Manage leads" actions={actions.filter(Boolean)} {...sheetProps} />;
}

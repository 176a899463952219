import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import FileDown from 'lucide-react-native/icons/file-down';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ActionMenuSheet } from '../../../design-system/components/ActionMenuSheet.jsx';
import { formatCount } from '../../../formatting/text.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectCanManageTeam } from '../../organizations/organizationSelectors.js';
import { useSaveBulkPlan } from '../useSaveBulkPlan.js';
import { BulkActionBar } from './BulkActionBar.jsx';
import { BulkAssignmentSheet } from './BulkAssignmentSheet.jsx';
import { BulkDeletionSheet } from './BulkDeletionSheet.jsx';
import {
  BulkCategorySheet,
  BulkPrioritySheet,
  BulkTagAdditionSheet,
  BulkTagRemovalSheet,
} from './BulkFieldSheets.jsx';
import { BulkFollowUpSheet } from './BulkFollowUpSheet.jsx';
import { BulkStatusSheet } from './BulkStatusSheet.jsx';

/** Stays mounted outside selection mode, so that the last sheet can finish closing. */
export function BulkActions({ selection }) {
  const navigation = useNavigation();
  const canAssign = useSelector(selectCanManageTeam);
  const [openSheetName, setOpenSheetName] = useState(null);
  const [savePlan, isSaving] = useSaveBulkPlan(() => {
    setOpenSheetName(null);
    selection.endSelection();
  });
  const leads = selection.selectedLeads;

  const createOpener = sheetName => () => setOpenSheetName(sheetName);
  const closeSheet = () => setOpenSheetName(null);
  const getSheetProps = sheetName => ({
    visible: openSheetName === sheetName,
    onClose: closeSheet,
    leads,
    onSave: savePlan,
  });

  function exportLeads() {
    navigation.navigate(ROUTES.export, { leadIds: leads.map(lead => lead.id) });
  }

  const barActions = [
    canAssign && { label: 'Assign', icon: UserCheck, onPress: createOpener('assignment') },
    { label: 'Set status', icon: CircleDot, onPress: createOpener('status') },
    { label: 'Schedule', icon: CalendarPlus, onPress: createOpener('followUp') },
    { label: 'More', icon: Ellipsis, onPress: createOpener('menu') },
  ].filter(Boolean);
  const menuActions = [
    { label: 'Set priority', icon: Flag, tone: 'amber', onPress: createOpener('priority') },
    { label: 'Set category', icon: Folder, tone: 'cyan', onPress: createOpener('category') },
    { label: 'Add tags', icon: Tag, onPress: createOpener('tagAddition') },
    { label: 'Remove tags', icon: Eraser, tone: 'slate', onPress: createOpener('tagRemoval') },
    { label: 'Export', icon: FileDown, tone: 'blue', onPress: exportLeads },
    { label: 'Delete', icon: Trash, destructive: true, onPress: createOpener('deletion') },
  ];

  return (
    <>
      {selection.isSelecting && (
        <BulkActionBar actions={barActions} disabled={leads.length === 0 || isSaving} />
      )}
      <ActionMenuSheet
        visible={openSheetName === 'menu'}
        onClose={closeSheet}
        title={formatCount(leads.length, 'selected lead')}
        actions={menuActions}
      />
      <BulkAssignmentSheet {...getSheetProps('assignment')} />
      <BulkStatusSheet {...getSheetProps('status')} />
      <BulkFollowUpSheet {...getSheetProps('followUp')} />
      <BulkPrioritySheet {...getSheetProps('priority')} />
      <BulkCategorySheet {...getSheetProps('category')} />
      <BulkTagAdditionSheet {...getSheetProps('tagAddition')} />
      <BulkTagRemovalSheet {...getSheetProps('tagRemoval')} />
      <BulkDeletionSheet {...getSheetProps('deletion')} />
    </>
  );
}

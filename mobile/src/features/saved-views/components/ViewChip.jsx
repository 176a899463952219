import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionMenuSheet } from '../../../design-system/components/ActionMenuSheet.jsx';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Chip } from '../../../design-system/components/Chip.jsx';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { viewApplied } from '../../lead-list/leadListSlice.js';
import { selectActiveView } from '../savedViewSelectors.js';
import { deleteSavedView, saveCurrentView } from '../savedViewThunks.js';
import { ViewNameSheet } from './ViewNameSheet.jsx';
import { ViewPicker } from './ViewPicker.jsx';

const NO_SHEET = { name: null, view: null };

/** Shows the active view, and opens the sheets that apply and manage views. */
export function ViewChip() {
  const dispatch = useDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const activeView = useSelector(selectActiveView);
  const [sheet, setSheet] = useState(NO_SHEET);
  const openSheet = (name, view = null) => setSheet({ name, view });
  const closeSheet = () => setSheet(NO_SHEET);

  function applyView(view) {
    closeSheet();
    dispatch(viewApplied(view));
  }

  function updateView(view) {
    closeSheet();
    dispatchWithToast(saveCurrentView(view), { successMessage: 'View updated' });
  }

  async function deleteView() {
    await dispatchWithToast(deleteSavedView(sheet.view.id), { successMessage: 'View deleted' });
    closeSheet();
  }

  const menuActions = [
    { label: 'Rename', icon: Pencil, onPress: () => openSheet('name', sheet.view) },
    {
      label: 'Update',
      description: 'Replace with the current filters and sort',
      icon: RefreshCw,
      tone: 'green',
      onPress: () => updateView(sheet.view),
    },
    {
      label: 'Delete',
      icon: Trash,
      destructive: true,
      onPress: () => openSheet('deletion', sheet.view),
    },
  ];

  return (
    <>
      <Chip
        label={activeView?.name ?? 'Views'}
        aria-label="Views"
        aria-valuetext={activeView?.name ?? ''}
        icon={Bookmark}
        selected={activeView !== null}
        onPress={() => openSheet('picker')}
      />
      <BottomSheet
        visible={sheet.name === 'picker'}
        onClose={closeSheet}
        title="Views"
        padded={false}
      >
        <ViewPicker
          onApply={applyView}
          onCreate={() => openSheet('name')}
          onUpdate={updateView}
          onOpenMenu={view => openSheet('menu', view)}
        />
      </BottomSheet>
      <ActionMenuSheet
        visible={sheet.name === 'menu'}
        onClose={closeSheet}
        title={sheet.view?.name}
        actions={menuActions}
      />
      <ViewNameSheet visible={sheet.name === 'name'} onClose={closeSheet} view={sheet.view} />
      <ConfirmationSheet
        destructive
        visible={sheet.name === 'deletion'}
        onClose={closeSheet}
        title={`Delete “${sheet.view?.name}”?`}
        message="Only the view is deleted. Its leads stay."
        confirmLabel="Delete view"
        onConfirm={deleteView}
      />
    </>
  );
}

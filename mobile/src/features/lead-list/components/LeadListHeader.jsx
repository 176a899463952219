import { DEFAULT_LEAD_SORT } from '@leadlark/domain/leadSort';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LayoutList from 'lucide-react-native/icons/layout-list';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { formatCount, formatInteger } from '../../../formatting/text.js';
import { selectOrganization } from '../../organizations/organizationSelectors.js';
import { selectHasActiveFilter, selectIsBoardLayout, selectSort } from '../leadListSelectors.js';
import { layoutChanged, sortChanged } from '../leadListSlice.js';
import { LeadListMenu } from './LeadListMenu.jsx';

const SORT_OPTIONS = [
  { value: 'created', label: 'Created', description: 'Newest first' },
  { value: 'next_follow_up', label: 'Next follow-up', description: 'Overdue and soonest first' },
  { value: 'priority', label: 'Priority', description: 'Hot first' },
];

export function LeadListHeader({ leadCount, resultCount, onStartSelection }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const organizationName = useSelector(state => selectOrganization(state).name);
  const hasActiveFilter = useSelector(selectHasActiveFilter);
  const isBoardLayout = useSelector(selectIsBoardLayout);
  const sort = useSelector(selectSort);
  const isDefaultSort = sort === DEFAULT_LEAD_SORT;
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  function formatSubtitle() {
    if (leadCount === 0) {
      return organizationName;
    }
    const totalText = formatCount(leadCount, 'lead');
    return hasActiveFilter
      ? `${formatInteger(resultCount)} of ${totalText}`
      : `${totalText} · ${organizationName}`;
  }

  const actions = (
    <>
      {leadCount > 0 && (
        <>
          <IconButton
            icon={isBoardLayout ? LayoutList : SquareKanban}
            label={isBoardLayout ? 'Show list' : 'Show board'}
            variant="outlined"
            onPress={() => dispatch(layoutChanged(isBoardLayout ? 'list' : 'board'))}
          />
          <IconButton
            icon={ArrowUpDown}
            label="Sort"
            variant={isDefaultSort ? 'outlined' : 'tinted'}
            style={!isDefaultSort && { borderColor: colors.textAccent }}
            onPress={() => setOpenSheetName('sort')}
          />
        </>
      )}
      <IconButton
        icon={EllipsisVertical}
        label="Manage leads"
        variant="outlined"
        onPress={() => setOpenSheetName('menu')}
      />
    </>
  );

  return (
    <>
      <ScreenHeader title="Leads" subtitle={formatSubtitle()} actions={actions} />
      <ChoiceSheet
        visible={openSheetName === 'sort'}
        onClose={closeSheet}
        title="Sort by"
        options={SORT_OPTIONS}
        value={sort}
        onChange={value => dispatch(sortChanged(value))}
      />
      <LeadListMenu
        visible={openSheetName === 'menu'}
        onClose={closeSheet}
        canSelect={resultCount > 0}
        onStartSelection={onStartSelection}
      />
    </>
  );
}

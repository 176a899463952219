import { useSelector } from 'react-redux';
import { ActionMenuSheet } from '../../../design-system/components/ActionMenuSheet.jsx';
import { selectAvailableLead } from '../../leads/leadSelectors.js';
import { buildActionMenu, buildNextFollowUpMenu } from '../followUpMenus.js';
import { selectFollowUpsById } from '../followUpSelectors.js';

const MENU_BUILDERS = { menu: buildActionMenu, next: buildNextFollowUpMenu };

/** sheet and actions come from useFollowUpActions. */
export function FollowUpSheets({ sheet, actions, now }) {
  const followUp = useSelector(state => selectFollowUpsById(state).get(sheet?.followUpId));
  const lead = useSelector(state => selectAvailableLead(state, followUp?.leadId));
  const isVisible = lead !== null;
  const menuProps = isVisible
    ? MENU_BUILDERS[sheet.name]({ followUp, lead, actions, now })
    : { actions: [] };

  return <ActionMenuSheet visible={isVisible} onClose={actions.closeSheet} {...menuProps} />;
}

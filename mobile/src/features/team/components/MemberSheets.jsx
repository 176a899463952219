import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ActionMenuSheet } from '../../../design-system/components/ActionMenuSheet.jsx';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { BulkAssignmentSheet } from '../../bulk-actions/components/BulkAssignmentSheet.jsx';
import { useSaveBulkPlan } from '../../bulk-actions/useSaveBulkPlan.js';
import { useOnlineRowProps } from '../../sync-status/useOnlineRowProps.js';
import { DEACTIVATION, listMembershipChanges } from '../membershipChanges.js';
import { selectAssignedLeads } from '../teamSelectors.js';
import { updateMembership } from '../teamThunks.js';

function MemberMenuSheet({ member, leads, onReassign, onSelectChange, ...sheetProps }) {
  const navigation = useNavigation();
  const actor = useSelector(selectCurrentMember);
  const onlineRowProps = useOnlineRowProps();

  function openLeads() {
    navigation.navigate(ROUTES.leadSubset, {
      title: member.displayName,
      leadIds: leads.map(lead => lead.id),
    });
  }

  const leadActions = [
    { label: 'View leads', icon: List, onPress: openLeads },
    { label: 'Reassign leads', icon: ArrowRightLeft, onPress: onReassign },
  ];
  const changeActions = listMembershipChanges(actor, member).map(change => ({
    label: change.label,
    icon: change.icon,
    destructive: change.isDestructive,
    onPress: () => onSelectChange(change),
    ...onlineRowProps,
  }));

  return (
    <ActionMenuSheet
      title={member.displayName}
      subtitle={member.email}
      actions={leads.length > 0 ? [...leadActions, ...changeActions] : changeActions}
      {...sheetProps}
    />
  );
}

/** openSheet is `menu`, `reassignment` or null. */
export function MemberSheets({ member, openSheet, setOpenSheet }) {
  const dispatchWithToast = useDispatchWithToast();
  const leads = useSelector(state => selectAssignedLeads(state, member.userId));
  const [change, setChange] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const [savePlan] = useSaveBulkPlan(closeSheet);
  const isAssignable = member.active && !member.departed;

  async function applyChange() {
    const { values, successMessage } = change;
    if (!(await dispatchWithToast(updateMembership(member.id, values), { successMessage }))) {
      return;
    }
    setChange(null);
    if (change === DEACTIVATION && leads.length > 0) {
      setOpenSheet('reassignment');
    }
  }

  return (
    <>
      <MemberMenuSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        member={member}
        leads={leads}
        onReassign={() => setOpenSheet('reassignment')}
        onSelectChange={setChange}
      />
      <ConfirmationSheet
        visible={change !== null}
        onClose={() => setChange(null)}
        title={change?.question}
        subtitle={member.displayName}
        message={change?.consequence}
        confirmLabel={change?.label}
        destructive={change?.isDestructive}
        onConfirm={applyChange}
      />
      <BulkAssignmentSheet
        visible={openSheet === 'reassignment'}
        onClose={closeSheet}
        leads={leads}
        onSave={(plan, options) => savePlan(plan, { ...options, isUndoable: isAssignable })}
      />
    </>
  );
}

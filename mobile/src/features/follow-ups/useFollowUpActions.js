import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { createDoubleTapGuard } from '../../design-system/doubleTapGuard.js';
import { formatRelativeDateTime } from '../../formatting/dates.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { ROUTES } from '../../navigation/routeNames.js';
import { useCallLead } from '../calls/useCallLead.js';
import { selectAvailableLead } from '../leads/leadSelectors.js';
import { selectNextFollowUpsByLeadId } from './followUpSelectors.js';
import {
  cancelFollowUp,
  completeFollowUp,
  reopenFollowUp,
  rescheduleFollowUp,
  scheduleFollowUp,
} from './followUpThunks.js';

function selectNeedsNextFollowUp(state, leadId) {
  const isLost = selectAvailableLead(state, leadId)?.status === 'lost';
  return !isLost && !selectNextFollowUpsByLeadId(state).has(leadId);
}

/** Returns the `actions` of FollowUpCard, and the `sheet` that FollowUpSheets shows for them. */
export function useFollowUpActions() {
  const navigation = useNavigation();
  const store = useStore();
  const dispatchWithToast = useDispatchWithToast();
  const callLead = useCallLead();
  const [sheet, setSheet] = useState(null);
  const [runSingleTap] = useState(createDoubleTapGuard);

  const actions = useMemo(() => {
    function dispatchWithUndo(thunk, undoThunk, successMessage) {
      function undoChange() {
        setSheet(null);
        dispatchWithToast(undoThunk);
      }
      const toastAction = { label: 'Undo', onPress: undoChange };
      return dispatchWithToast(thunk, { successMessage, toastAction });
    }

    return {
      scheduleFollowUp(values) {
        const id = createUuid();
        return dispatchWithUndo(
          scheduleFollowUp({ id, ...values }),
          cancelFollowUp(id),
          `Scheduled: ${formatRelativeDateTime(values.dueAt, new Date())}`,
        );
      },
      async completeFollowUp({ id, leadId }) {
        const isSaved = await dispatchWithUndo(
          completeFollowUp(id),
          reopenFollowUp(id),
          'Follow-up done',
        );
        if (isSaved && selectNeedsNextFollowUp(store.getState(), leadId)) {
          setSheet({ name: 'next', followUpId: id });
        }
      },
      snoozeFollowUp(followUp, preset) {
        const now = new Date().toISOString();
        const dueAt = preset.getDueAt(now);
        return dispatchWithUndo(
          rescheduleFollowUp(followUp.id, dueAt),
          rescheduleFollowUp(followUp.id, followUp.dueAt),
          `Snoozed: ${formatRelativeDateTime(dueAt, now)}`,
        );
      },
      cancelFollowUp: ({ id }) =>
        dispatchWithUndo(cancelFollowUp(id), reopenFollowUp(id), 'Follow-up cancelled'),
      reopenFollowUp: ({ id }) =>
        dispatchWithToast(reopenFollowUp(id), { successMessage: 'Follow-up reopened' }),
      callLead: (lead, followUp) => callLead(lead, { followUpId: followUp.id }),
      composeWhatsApp: (lead, followUp) =>
        navigation.navigate(ROUTES.composeMessage, {
          leadId: lead.id,
          channel: 'whatsapp',
          followUpId: followUp.id,
        }),
      openLead: lead => navigation.navigate(ROUTES.leadDetail, { leadId: lead.id }),
      openForm: params => navigation.navigate(ROUTES.followUpForm, params),
      openMenu: ({ id }) => setSheet({ name: 'menu', followUpId: id }),
      closeSheet: () => setSheet(null),
      runSingleTap,
    };
  }, [callLead, dispatchWithToast, navigation, runSingleTap, store]);

  return { actions, sheet };
}

import { useSelector } from 'react-redux';
import { formatRelativeDateTime } from '../../../formatting/dates.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { useNow } from '../../../hooks/useNow.js';
import { CallOutcomeSheet } from '../../calls/components/CallOutcomeSheet.jsx';
import { selectOrganization } from '../../organizations/organizationSelectors.js';
import { removePendingContact } from '../pendingContacts.js';
import { usePendingContact } from '../usePendingContact.js';
import { SentConfirmationSheet } from './SentConfirmationSheet.jsx';

function selectSubtitle(state, { orgId, leadName, startedAt }, now) {
  const otherOrganizationName =
    orgId === state.session.activeOrgId ? null : selectOrganization(state, orgId).name;
  return [leadName, otherOrganizationName, formatRelativeDateTime(startedAt, now)]
    .filter(Boolean)
    .join(' · ');
}

/** Asks about a call or a message when the user returns from the dialer, WhatsApp or the SMS app. */
export function PendingContactPrompt() {
  const dispatchWithToast = useDispatchWithToast();
  const now = useNow();
  const { contact, postponeContacts } = usePendingContact();
  const subtitle = useSelector(state => contact && selectSubtitle(state, contact, now));
  const sheetProps = {
    subtitle,
    onClose: postponeContacts,
    onDiscard: () => dispatchWithToast(removePendingContact(contact)),
  };

  return (
    <>
      <SentConfirmationSheet
        contact={contact?.kind === 'message' ? contact : null}
        {...sheetProps}
      />
      <CallOutcomeSheet contact={contact?.kind === 'call' ? contact : null} {...sheetProps} />
    </>
  );
}

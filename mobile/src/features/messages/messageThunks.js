import { buildSmsUrl, buildWhatsAppUrl } from '@leadlark/domain/contactLinks';
import { navigationRequested } from '../../navigation/navigationSlice.js';
import { ROUTES } from '../../navigation/routeNames.js';
import { saveChanges } from '../../sync/outboxThunks.js';
import { saveContact } from './contactLogging.js';
import { removePendingContact, startContact } from './pendingContacts.js';

/** Opens the channel's app with body, and resolves to whether it opened. */
export function startMessage({ lead, channel, body, followUpId, platform }) {
  const url =
    channel === 'sms'
      ? buildSmsUrl(lead.phone, body, platform)
      : buildWhatsAppUrl(lead.phone, body);
  return startContact({ kind: 'message', lead, url, channel, body, followUpId });
}

/** options are those of saveContact. */
export function confirmPendingMessage(contact, options) {
  return async dispatch => {
    const { id, leadId, channel, body, startedAt } = contact;
    const values = { leadId, direction: 'out', channel, body, at: startedAt };
    await dispatch(saveContact(contact, [{ entity: 'message', id, values }], options));
    await dispatch(removePendingContact(contact));
  };
}

export function editPendingMessage(contact) {
  return async dispatch => {
    const { orgId, leadId, channel, body, followUpId } = contact;
    const params = { leadId, channel, body, followUpId };
    await dispatch(removePendingContact(contact));
    dispatch(navigationRequested({ name: ROUTES.composeMessage, params, orgId }));
  };
}

/** values holds leadId, channel, body and at. */
export function logReply(messageId, values) {
  return saveChanges([
    { entity: 'message', id: messageId, values: { ...values, direction: 'in' } },
  ]);
}
